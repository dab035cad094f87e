"""Password hashing, off the event loop."""

import asyncio
import base64
import hashlib
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import bcrypt

from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.members.models import Profile
from rostrum.rate_limits import RateLimit, count_attempt, require_remaining_attempt, reset_attempts

PASSWORD_ATTEMPTS = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))

hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="bcrypt")


def digest_password(password: str) -> bytes:
    """bcrypt reads at most 72 bytes, so it receives a digest of the whole password."""
    return base64.b64encode(hashlib.sha256(password.encode()).digest())


async def hash_password(context: Context, password: str) -> str:
    await context.release_connection()
    salt = bcrypt.gensalt(context.settings.bcrypt_rounds)
    password_hash = await asyncio.get_running_loop().run_in_executor(
        hashing_executor, bcrypt.hashpw, digest_password(password), salt
    )
    return password_hash.decode()


async def compare_password(context: Context, password: str, password_hash: str | None) -> bool:
    """Takes the same time when `password_hash` is None."""
    if password_hash is None:
        await hash_password(context, password)
        return False
    await context.release_connection()
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, bcrypt.checkpw, digest_password(password), password_hash.encode()
    )


async def check_password(
    context: Context, email: str, password: str, password_hash: str | None
) -> bool:
    """Return whether `password` matches. Only mismatches count towards the limit of `email`."""
    await require_remaining_attempt(context, PASSWORD_ATTEMPTS, email)
    if not await compare_password(context, password, password_hash):
        await count_attempt(context, PASSWORD_ATTEMPTS, email)
        return False
    # Concurrent mismatches may have reached the limit during the comparison.
    await require_remaining_attempt(context, PASSWORD_ATTEMPTS, email)
    await reset_attempts(context, PASSWORD_ATTEMPTS, email)
    return True


async def require_own_password(context: Context, profile: Profile, password: str | None) -> None:
    if not await check_password(context, profile.email, password or "", profile.password_hash):
        raise ForbiddenError("incorrect_password", "The password is incorrect")
