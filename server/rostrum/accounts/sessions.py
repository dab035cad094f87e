"""Creates and revokes sessions."""

from datetime import datetime

from sqlalchemy import ColumnElement, delete, select, update

from rostrum.accounts.authentication import Caller
from rostrum.accounts.models import AuthSession
from rostrum.accounts.passwords import check_password, hash_password, require_own_password
from rostrum.accounts.schemas import LoginRequest, PasswordUpdate, SessionRead
from rostrum.accounts.tokens import TokenClaims, encode_token
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ForbiddenError, UnauthorizedError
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


async def lock_unchanged_password(context: Context, profile: Profile) -> bool:
    """Return whether the loaded password hash is still current, and keep it so until the commit."""
    profile_id = await context.session.scalar(
        select(Profile.id)
        .where(Profile.id == profile.id, Profile.password_hash == profile.password_hash)
        .with_for_update(read=True)
    )
    return profile_id is not None


async def log_in(context: Context, request: LoginRequest, device_name: str) -> SessionRead:
    profile = await find_profile_by_email(context, request.email)
    password_hash = profile.password_hash if profile else None
    is_match = await check_password(context, request.email, request.password, password_hash)
    # A password change during the comparison could not revoke a session that did not exist yet.
    if not (profile and is_match and await lock_unchanged_password(context, profile)):
        raise ForbiddenError("invalid_credentials", "The email or password is incorrect")
    return await create_session(context, profile, device_name)


async def revoke_sessions(context: Context, *conditions: ColumnElement[bool]) -> None:
    session_ids = await context.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    session_topics = [topics.get_session_topic(session_id) for session_id in session_ids]
    await close_sockets(context, session_topics, CloseCode.UNAUTHORIZED)


async def revoke_other_sessions(context: Context, caller: Caller) -> None:
    await revoke_sessions(
        context, AuthSession.profile_id == caller.profile.id, AuthSession.id != caller.session_id
    )


async def log_out(context: Context, caller: Caller) -> None:
    await revoke_sessions(context, AuthSession.id == caller.session_id)
    await publish_invalidation(context, [topics.get_profile_topic(caller.profile.id)], "devices")


async def authorize_password_change(
    context: Context, caller: Caller, current_password: str | None
) -> None:
    reset_until = await context.session.scalar(
        select(AuthSession.password_reset_until).where(AuthSession.id == caller.session_id)
    )
    if not caller.profile.password_hash or (reset_until and get_current_time() < reset_until):
        return
    if reset_until and current_password is None:
        raise ForbiddenError("reset_expired", f"The password reset expired at {reset_until}")
    await require_own_password(context, caller.profile, current_password)


async def change_password(context: Context, caller: Caller, request: PasswordUpdate) -> None:
    """Set the password and sign out every other device."""
    profile = caller.profile
    await authorize_password_change(context, caller, request.current_password)
    password_hash = await hash_password(context, request.new_password)
    # The profile's row lock orders concurrent changes, and the first revokes the second's session.
    await context.session.execute(
        update(Profile).where(Profile.id == profile.id).values(password_hash=password_hash)
    )
    session_id = await context.session.scalar(
        update(AuthSession)
        .where(AuthSession.id == caller.session_id)
        .values(password_reset_until=None)
        .returning(AuthSession.id)
    )
    if session_id is None:
        raise UnauthorizedError("unauthorized", "The session was revoked")
    await revoke_other_sessions(context, caller)
    await publish_invalidation(context, [topics.get_profile_topic(profile.id)], "me", "devices")
