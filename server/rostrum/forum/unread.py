"""Tracks which forum activity a member has seen, across their devices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.forum.access import get_readable_thread
from rostrum.forum.models import ForumReply, ForumThread, ForumVisit, ThreadVisit
from rostrum.forum.schemas import ForumUnreadCount
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_visible_to
from rostrum.notifications.delivery import mark_notifications_read
from rostrum.notifications.models import Notification
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation

# The app shows this count as "99+".
MAX_UNREAD_COUNT = 100


def get_membership_start(viewer: Profile) -> datetime:
    return viewer.approved_at or viewer.created_at


def match_unread_threads(viewer: Profile, start_time: datetime) -> ColumnElement[bool]:
    """Match threads in which others wrote after both `start_time` and the viewer's last visit."""
    visited_at = (
        select(ThreadVisit.visited_at)
        .where(ThreadVisit.profile_id == viewer.id, ThreadVisit.thread_id == ForumThread.id)
        .correlate(ForumThread)
    )
    read_until = func.greatest(visited_at.scalar_subquery(), start_time)
    is_new = and_(
        ForumThread.created_at > read_until, ForumThread.author_id.is_distinct_from(viewer.id)
    )
    has_new_reply = exists().where(
        ForumReply.thread_id == ForumThread.id,
        ForumReply.created_at > read_until,
        ForumReply.author_id.is_distinct_from(viewer.id),
        match_visible_to(viewer.id, ForumReply.id),
    )
    return and_(ForumThread.last_reply_at > start_time, or_(is_new, has_new_reply))


async def count_unread_threads(context: Context, viewer: Profile) -> ForumUnreadCount:
    """Count the threads that became unread since the viewer last opened the thread list."""
    visit = await context.session.get(ForumVisit, viewer.id)
    start_time = visit.visited_at if visit else get_membership_start(viewer)
    thread_ids = await context.session.scalars(
        select(ForumThread.id)
        .where(
            match_unread_threads(viewer, start_time), match_visible_to(viewer.id, ForumThread.id)
        )
        .limit(MAX_UNREAD_COUNT)
    )
    return ForumUnreadCount(count=len(thread_ids.all()))


async def record_visit(
    context: Context, viewer: Profile, model: type[ForumVisit | ThreadVisit], **key: UUID
) -> None:
    visited_at = get_current_time()
    await context.session.execute(
        insert(model)
        .values(profile_id=viewer.id, visited_at=visited_at, **key)
        .on_conflict_do_update(
            index_elements=["profile_id", *key],
            set_={"visited_at": func.greatest(model.visited_at, visited_at)},
        )
    )
    await publish_invalidation(context, [topics.get_profile_topic(viewer.id)], "forum")


async def record_forum_visit(context: Context, viewer: Profile) -> None:
    await record_visit(context, viewer, ForumVisit)


async def record_thread_visit(context: Context, viewer: Profile, thread_id: UUID) -> None:
    await get_readable_thread(context, viewer, thread_id)
    await record_visit(context, viewer, ThreadVisit, thread_id=thread_id)
    await mark_notifications_read(context, viewer.id, Notification.ref_id == thread_id)
