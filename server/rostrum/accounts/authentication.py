"""Route dependencies that identify the caller and enforce status and role."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from rostrum.accounts.models import AuthSession
from rostrum.accounts.tokens import TokenClaims, decode_token
from rostrum.context import Context, RequestContext
from rostrum.errors import ForbiddenError, UnauthorizedError
from rostrum.members.models import Profile, Status

SELECT_SESSION_PROFILE = (
    select(Profile).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Caller:
    """On a socket, `profile` is a snapshot. A change of status, role or chapter closes it."""

    profile: Profile
    session_id: UUID


async def load_caller(context: Context, claims: TokenClaims) -> Caller:
    context.runtime.throttle.count_call(claims.session_id)
    profile = await context.session.scalar(
        SELECT_SESSION_PROFILE, {"session_id": claims.session_id}
    )
    if profile is None:
        raise UnauthorizedError("unauthorized", "The session was revoked")
    return Caller(profile, claims.session_id)


async def get_caller(
    context: RequestContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "A bearer token is required")
    return await load_caller(context, decode_token(context.settings, credentials.credentials))


SignedInCaller = Annotated[Caller, Depends(get_caller)]


def require_active_status(profile: Profile) -> None:
    if profile.status != Status.ACTIVE:
        raise ForbiddenError("inactive_account", f"status is {profile.status}, expected active")


async def get_signed_in_profile(caller: SignedInCaller) -> Profile:
    return caller.profile


async def get_unsuspended_profile(caller: SignedInCaller) -> Profile:
    if caller.profile.status == Status.SUSPENDED:
        raise ForbiddenError("inactive_account", "status is suspended")
    return caller.profile


async def get_active_member(caller: SignedInCaller) -> Profile:
    require_active_status(caller.profile)
    return caller.profile


SignedInProfile = Annotated[Profile, Depends(get_signed_in_profile)]
UnsuspendedProfile = Annotated[Profile, Depends(get_unsuspended_profile)]
ActiveMember = Annotated[Profile, Depends(get_active_member)]


async def get_leader(member: ActiveMember) -> Profile:
    if not member.is_leader:
        raise ForbiddenError("forbidden", "A leader role is required")
    return member


async def get_state_officer(member: ActiveMember) -> Profile:
    if not member.is_state_officer:
        raise ForbiddenError("forbidden", "The role state_officer is required")
    return member


Leader = Annotated[Profile, Depends(get_leader)]
StateOfficer = Annotated[Profile, Depends(get_state_officer)]
