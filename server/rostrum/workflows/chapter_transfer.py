from uuid import UUID

from rostrum.audit.recording import record_action
from rostrum.chapters.service import get_active_chapter
from rostrum.chat.membership import update_chapter_channels
from rostrum.context import Context
from rostrum.events.attendance import release_commitments
from rostrum.members.models import Profile, Role
from rostrum.posts.service import delete_unreadable_news_notifications
from rostrum.roster.access import lock_member_for_access_change
from rostrum.roster.presidency import release_presidency
from rostrum.roster.publishing import publish_membership_change, publish_roster_change


async def move_member(
    context: Context, officer: Profile, profile_id: UUID, chapter_id: UUID
) -> Profile:
    """Move a member to `chapter_id`. A chapter role ends; the state officer role stays."""
    member = await lock_member_for_access_change(
        context, officer, profile_id, state_officer_only=True
    )
    chapter = await get_active_chapter(context, chapter_id)
    previous_chapter_id = member.chapter_id
    if previous_chapter_id == chapter.id:
        return member

    await release_presidency(context, member)
    member.chapter_id = chapter.id
    if not member.is_state_officer:
        member.role = Role.MEMBER
    await update_chapter_channels(context, member)
    await release_commitments(context, member)
    await delete_unreadable_news_notifications(context, member)
    record_action(context, officer, "member_moved", member.id, chapter.name)
    await publish_membership_change(context, member)
    await publish_roster_change(context, [previous_chapter_id])
    return member
