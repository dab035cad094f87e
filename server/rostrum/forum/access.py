"""Who may read and change forum threads and replies."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import ForbiddenError, NotFoundError
from rostrum.forum.models import ForumReply, ForumThread
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_visible_to
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation

THREAD_RELATIONSHIPS = (joinedload(ForumThread.author), joinedload(ForumThread.category))


async def get_readable_thread(
    context: Context, viewer: Profile, thread_id: UUID, *, for_update: bool = False
) -> ForumThread:
    statement = (
        select(ForumThread)
        .options(*THREAD_RELATIONSHIPS)
        .where(ForumThread.id == thread_id, match_visible_to(viewer.id, ForumThread.id))
    )
    if for_update:
        statement = statement.with_for_update(of=ForumThread)
    thread = await context.session.scalar(statement)
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


async def get_readable_reply(
    context: Context, viewer: Profile, reply_id: UUID, *, for_update: bool = False
) -> ForumReply:
    statement = (
        select(ForumReply)
        .options(joinedload(ForumReply.author), joinedload(ForumReply.thread))
        .where(
            ForumReply.id == reply_id,
            match_visible_to(viewer.id, ForumReply.id),
            match_visible_to(viewer.id, ForumReply.thread_id),
        )
    )
    if for_update:
        statement = statement.with_for_update(of=ForumReply)
    reply = await context.session.scalar(statement)
    if reply is None:
        raise NotFoundError("Reply", reply_id)
    return reply


def can_write_in_thread(viewer: Profile, thread: ForumThread) -> bool:
    return not thread.locked or viewer.is_state_officer


def can_edit_entry(viewer: Profile, thread: ForumThread, entry: ForumThread | ForumReply) -> bool:
    return entry.author_id == viewer.id and can_write_in_thread(viewer, thread)


def can_delete_entry(viewer: Profile, entry: ForumThread | ForumReply) -> bool:
    return entry.author_id == viewer.id or viewer.is_state_officer


def require_writable_thread(viewer: Profile, thread: ForumThread) -> None:
    if not can_write_in_thread(viewer, thread):
        raise ForbiddenError("thread_locked", f"Thread {thread.id} is locked")


def require_entry_editor(
    viewer: Profile, thread: ForumThread, entry: ForumThread | ForumReply
) -> None:
    if entry.author_id != viewer.id:
        raise ForbiddenError("forbidden", f"The caller is not the author of {entry.id}")
    require_writable_thread(viewer, thread)


def require_entry_deleter(viewer: Profile, entry: ForumThread | ForumReply) -> None:
    if not can_delete_entry(viewer, entry):
        raise ForbiddenError("forbidden", f"The caller cannot delete {entry.id}")


async def publish_forum_change(context: Context) -> None:
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "forum")
