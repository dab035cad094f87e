from uuid import UUID

from rostrum.audit.recording import record_action
from rostrum.context import Context
from rostrum.events.attendance import release_commitments
from rostrum.members.models import Profile, Status
from rostrum.roster.access import lock_member_for_access_change, require_manageable_member
from rostrum.roster.presidency import release_presidency
from rostrum.roster.publishing import publish_membership_change


async def suspend_member(
    context: Context, leader: Profile, profile_id: UUID, reason: str
) -> Profile:
    """Suspend a member, or do nothing if they are suspended.

    `leader` is authorized under the leadership lock and cannot be the target, so an active state
    officer always remains.
    """
    member = await lock_member_for_access_change(context, leader, profile_id)
    require_manageable_member(leader, member)
    if member.status == Status.ACTIVE:
        member.status = Status.SUSPENDED
        member.status_reason = reason
        await release_presidency(context, member)
        await release_commitments(context, member)
        record_action(context, leader, "member_suspended", member.id, note=reason)
        await publish_membership_change(context, member)
    return member


async def reinstate_member(
    context: Context, leader: Profile, profile_id: UUID, reason: str
) -> Profile:
    member = await lock_member_for_access_change(context, leader, profile_id)
    require_manageable_member(leader, member)
    if member.status == Status.SUSPENDED:
        member.status = Status.ACTIVE
        member.status_reason = None
        record_action(context, leader, "member_reinstated", member.id, note=reason)
        await publish_membership_change(context, member)
    return member
