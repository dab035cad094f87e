from uuid import UUID

from rostrum.audit.recording import record_action
from rostrum.chapters.models import Chapter
from rostrum.chat.membership import update_chapter_channels
from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.events.attendance import release_commitments
from rostrum.members.models import Profile, Role, Status
from rostrum.members.state_officers import require_another_state_officer
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.roster.access import lock_member_for_access_change
from rostrum.roster.presidency import release_presidency
from rostrum.roster.publishing import publish_membership_change


async def announce_role(context: Context, officer: Profile, member: Profile, role: Role) -> None:
    record_action(context, officer, "role_changed", member.id, role)
    await notify_profiles(
        context,
        Profile.id == member.id,
        NotificationKind.ROLE_CHANGED,
        ref_id=member.id,
        actor=officer,
        subject=role,
    )
    await publish_membership_change(context, member)


async def end_presidency(context: Context, officer: Profile, president: Profile) -> None:
    await release_presidency(context, president)
    if president.is_state_officer:
        record_action(context, officer, "presidency_ended", president.id)
    else:
        await announce_role(context, officer, president, president.role)


async def assign_presidency(context: Context, officer: Profile, member: Profile) -> None:
    """A state officer who gains or loses the presidency stays a state officer."""
    chapter = await context.session.get_one(Chapter, member.chapter_id, populate_existing=True)
    if chapter.president_id == member.id:
        return
    if chapter.president_id:
        president = await context.session.get_one(Profile, chapter.president_id)
        await end_presidency(context, officer, president)
    chapter.president_id = member.id
    if not member.is_state_officer:
        member.role = Role.CHAPTER_PRESIDENT
    await announce_role(context, officer, member, Role.CHAPTER_PRESIDENT)


async def assign_role(context: Context, officer: Profile, profile_id: UUID, role: Role) -> Profile:
    member = await lock_member_for_access_change(
        context, officer, profile_id, state_officer_only=True
    )
    if role == member.role:
        return member
    if member.status != Status.ACTIVE and role != Role.MEMBER:
        raise ConflictError("member_suspended", f"A suspended member cannot become {role}")
    if role == Role.CHAPTER_PRESIDENT:
        await assign_presidency(context, officer, member)
        return member

    if role != Role.STATE_OFFICER:
        await require_another_state_officer(context, member)
        await release_presidency(context, member)
    member.role = role
    await update_chapter_channels(context, member)
    await release_commitments(context, member)
    await announce_role(context, officer, member, role)
    return member
