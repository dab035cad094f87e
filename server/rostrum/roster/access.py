"""Which members a leader sees in the roster, and which of them the leader may change."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from rostrum.accounts.authentication import require_active_status
from rostrum.context import Context
from rostrum.errors import ForbiddenError, NotFoundError
from rostrum.members.applicants import match_profiles_led_by
from rostrum.members.filters import IS_APPROVED
from rostrum.members.models import Profile, Role
from rostrum.members.state_officers import lock_leadership


def match_roster(leader: Profile) -> ColumnElement[bool]:
    return and_(IS_APPROVED, match_profiles_led_by(leader))


def can_manage_member(leader: Profile, member: Profile) -> bool:
    """Only state officers act on leaders, and no leader acts on their own account."""
    return member.id != leader.id and (leader.is_state_officer or not member.is_leader)


def match_manageable_members(leader: Profile) -> ColumnElement[bool]:
    """The SQL form of `can_manage_member`."""
    is_other_member = Profile.id != leader.id
    return is_other_member if leader.is_state_officer else Profile.role == Role.MEMBER


def require_manageable_member(leader: Profile, member: Profile) -> None:
    if member.id == leader.id:
        raise ForbiddenError(
            "own_account", "A leader cannot apply this action to their own account"
        )
    if not can_manage_member(leader, member):
        raise ForbiddenError("state_officer_required", "Only state officers act on leaders")


async def get_roster_member(
    context: Context, leader: Profile, profile_id: UUID, *, lock: bool = False
) -> Profile:
    statement = select(Profile).where(Profile.id == profile_id, match_roster(leader))
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    member = await context.session.scalar(statement)
    if member is None:
        raise NotFoundError("Member", profile_id)
    return member


async def lock_member_for_access_change(
    context: Context, leader: Profile, profile_id: UUID, *, state_officer_only: bool = False
) -> Profile:
    """Take the leadership lock, and authorize `leader` again with the role they hold under it."""
    await lock_leadership(context)
    await context.session.flush()
    if await context.session.get(Profile, leader.id, populate_existing=True) is None:
        raise ForbiddenError("forbidden", "The caller's account was deleted")
    require_active_status(leader)
    if not (leader.is_state_officer if state_officer_only else leader.is_leader):
        raise ForbiddenError("forbidden", f"The caller's role changed to {leader.role}")
    return await get_roster_member(context, leader, profile_id, lock=True)
