"""Password hashing, off the event loop."""

import asyncio
import base64
import hashlib
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import bcrypt

from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.rate_limits import RateLimit, count_attempt, reset_attempts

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


async def verify_password(
    context: Context, email: str, password: str, password_hash: str | None
) -> None:
    """Raise unless `password` matches. Takes the same time when `password_hash` is None."""
    await count_attempt(context, PASSWORD_ATTEMPTS, email)
    if password_hash is None:
        await hash_password(context, password)
    elif await asyncio.get_running_loop().run_in_executor(
        hashing_executor, bcrypt.checkpw, digest_password(password), password_hash.encode()
    ):
        await reset_attempts(context, PASSWORD_ATTEMPTS, email)
        return
    raise ForbiddenError("invalid_credentials", "The email or password is incorrect")
