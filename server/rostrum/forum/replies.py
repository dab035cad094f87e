from uuid import UUID

from sqlalchemy import and_, delete, func, select
from sqlalchemy.orm import joinedload

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.forum.access import (
    can_delete_entry,
    can_edit_entry,
    get_readable_reply,
    get_readable_thread,
    publish_forum_change,
    require_entry_deleter,
    require_entry_editor,
    require_writable_thread,
)
from rostrum.forum.models import ForumReply, ForumThread
from rostrum.forum.schemas import ForumReplyContent, ForumReplyRead
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.moderation.visibility import match_visible_to
from rostrum.notifications.delivery import delete_notifications, notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.pagination import Page, PageRequest, fetch_page


def build_reply(
    context: Context, viewer: Profile, thread: ForumThread, reply: ForumReply
) -> ForumReplyRead:
    return ForumReplyRead(
        id=reply.id,
        thread_id=reply.thread_id,
        author=build_author_summary(context, reply.author),
        body=reply.body,
        can_edit=can_edit_entry(viewer, thread, reply),
        can_delete=can_delete_entry(viewer, reply),
        created_at=reply.created_at,
        edited_at=reply.edited_at,
    )


async def list_replies(
    context: Context,
    viewer: Profile,
    thread_id: UUID,
    page_request: PageRequest,
    newest_first: bool,
) -> Page[ForumReplyRead]:
    thread = await get_readable_thread(context, viewer, thread_id)
    return await fetch_page(
        context.session,
        select(ForumReply)
        .options(joinedload(ForumReply.author))
        .where(ForumReply.thread_id == thread_id, match_visible_to(viewer.id, ForumReply.id)),
        page_request,
        sort_columns=[ForumReply.created_at, ForumReply.id],
        descending=newest_first,
        build_item=lambda reply: build_reply(context, viewer, thread, reply),
    )


async def create_reply(
    context: Context, author: Profile, thread_id: UUID, values: ForumReplyContent
) -> ForumReplyRead:
    thread = await get_readable_thread(context, author, thread_id, for_update=True)
    require_writable_thread(author, thread)
    thread.last_reply_at = get_current_time()
    reply = ForumReply(
        thread_id=thread_id, author=author, body=values.body, created_at=thread.last_reply_at
    )
    context.session.add(reply)
    await context.session.flush()

    await notify_profiles(
        context,
        and_(Profile.id == thread.author_id, IS_ACTIVE, match_unblocked_profiles(author.id)),
        NotificationKind.THREAD_REPLY,
        ref_id=thread_id,
        actor=author,
        subject=thread.title,
        source_id=reply.id,
    )
    await publish_forum_change(context)
    return build_reply(context, author, thread, reply)


async def update_reply(
    context: Context, editor: Profile, reply_id: UUID, values: ForumReplyContent
) -> ForumReplyRead:
    reply = await get_readable_reply(context, editor, reply_id, for_update=True)
    require_entry_editor(editor, reply.thread, reply)
    if values.body != reply.body:
        reply.body = values.body
        reply.edited_at = get_current_time()
        await publish_forum_change(context)
    return build_reply(context, editor, reply.thread, reply)


async def remove_reply(context: Context, reply_id: UUID) -> None:
    """Delete the reply, if it still exists, without checking permission."""
    session = context.session
    thread = await session.scalar(
        select(ForumThread)
        .join(ForumReply)
        .where(ForumReply.id == reply_id)
        .with_for_update(of=ForumThread)
    )
    if thread is None:
        return
    await session.execute(delete(ForumReply).where(ForumReply.id == reply_id))
    last_reply_at = await session.scalar(
        select(func.max(ForumReply.created_at)).where(ForumReply.thread_id == thread.id)
    )
    thread.last_reply_at = last_reply_at or thread.created_at
    await delete_notifications(context, reply_id)
    await publish_forum_change(context)


async def delete_reply(context: Context, viewer: Profile, reply_id: UUID) -> None:
    require_entry_deleter(viewer, await get_readable_reply(context, viewer, reply_id))
    await remove_reply(context, reply_id)
