"""Creates and revokes sessions."""

from datetime import datetime

from sqlalchemy import ColumnElement, delete, select

from rostrum.accounts.authentication import Caller
from rostrum.accounts.models import AuthSession
from rostrum.accounts.passwords import hash_password, verify_password
from rostrum.accounts.schemas import LoginRequest, PasswordUpdate, SessionRead
from rostrum.accounts.tokens import TokenClaims, encode_token
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.members.presentation import load_private_profile
from rostrum.realtime import topics
from rostrum.realtime.protocol import CloseCode
from rostrum.realtime.publishing import close_sockets, publish_invalidation


async def find_profile_by_email(context: Context, email: str) -> Profile | None:
    return await context.session.scalar(select(Profile).where(Profile.email == email))


async def create_session(
    context: Context,
    profile: Profile,
    device_name: str,
    password_reset_until: datetime | None = None,
) -> SessionRead:
    auth_session = AuthSession(
        profile_id=profile.id, device_name=device_name, password_reset_until=password_reset_until
    )
    context.session.add(auth_session)
    await context.session.flush()
    await publish_invalidation(context, [topics.get_profile_topic(profile.id)], "devices")
    return SessionRead(
        token=encode_token(context.settings, TokenClaims(auth_session.id, profile.id)),
        profile=await load_private_profile(context, profile),
    )


async def log_in(context: Context, request: LoginRequest, device_name: str) -> SessionRead:
    profile = await find_profile_by_email(context, request.email)
    password_hash = profile.password_hash if profile else None
    await verify_password(context, request.email, request.password, password_hash)
    assert profile is not None
    return await create_session(context, profile, device_name)


async def revoke_sessions(context: Context, *conditions: ColumnElement[bool]) -> None:
    session_ids = await context.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    session_topics = [topics.get_session_topic(session_id) for session_id in session_ids]
    await close_sockets(context, session_topics, CloseCode.UNAUTHORIZED)


async def log_out(context: Context, caller: Caller) -> None:
    await revoke_sessions(context, AuthSession.id == caller.session_id)
    await publish_invalidation(context, [topics.get_profile_topic(caller.profile.id)], "devices")


async def change_password(context: Context, caller: Caller, update: PasswordUpdate) -> None:
    """Set the password and sign out every other device."""
    profile = caller.profile
    auth_session = await context.session.get_one(AuthSession, caller.session_id)
    reset_until = auth_session.password_reset_until
    is_reset = reset_until is not None and get_current_time() < reset_until
    if profile.password_hash and not is_reset:
        current_password = update.current_password or ""
        await verify_password(context, profile.email, current_password, profile.password_hash)
    profile.password_hash = await hash_password(context, update.new_password)
    auth_session.password_reset_until = None
    await revoke_sessions(
        context, AuthSession.profile_id == profile.id, AuthSession.id != caller.session_id
    )
    await publish_invalidation(context, [topics.get_profile_topic(profile.id)], "me", "devices")
