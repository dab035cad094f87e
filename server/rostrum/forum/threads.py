"""Creates, edits, moderates and deletes threads."""

from uuid import UUID

from sqlalchemy import delete

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.forum.access import (
    get_readable_thread,
    publish_forum_change,
    require_entry_deleter,
    require_entry_editor,
)
from rostrum.forum.categories import get_selected_category
from rostrum.forum.models import ForumThread
from rostrum.forum.schemas import ThreadContent, ThreadModeration, ThreadRead
from rostrum.forum.thread_list import load_thread
from rostrum.members.models import Profile
from rostrum.notifications.delivery import delete_notifications, replace_excerpt


async def create_thread(context: Context, author: Profile, values: ThreadContent) -> ThreadRead:
    created_at = get_current_time()
    thread = ForumThread(
        category=await get_selected_category(context, values.category_id),
        title=values.title,
        body=values.body,
        author=author,
        created_at=created_at,
        last_reply_at=created_at,
    )
    context.session.add(thread)
    await context.session.flush()
    await publish_forum_change(context)
    return await load_thread(context, author, thread.id)


async def update_thread(
    context: Context, editor: Profile, thread_id: UUID, values: ThreadContent
) -> ThreadRead:
    thread = await get_readable_thread(context, editor, thread_id, for_update=True)
    require_entry_editor(editor, thread, thread)
    thread.category = await get_selected_category(context, values.category_id)
    if (values.title, values.body) != (thread.title, thread.body):
        thread.title = values.title
        thread.body = values.body
        thread.edited_at = get_current_time()
        await replace_excerpt(context, thread_id, thread.title)
    await publish_forum_change(context)
    return await load_thread(context, editor, thread_id)


async def moderate_thread(
    context: Context, officer: Profile, thread_id: UUID, values: ThreadModeration
) -> ThreadRead:
    thread = await get_readable_thread(context, officer, thread_id, for_update=True)
    if values.pinned is not None:
        thread.pinned = values.pinned
    if values.locked is not None:
        thread.locked = values.locked
    await publish_forum_change(context)
    return await load_thread(context, officer, thread_id)


async def remove_thread(context: Context, thread_id: UUID) -> None:
    """Delete the thread and its replies, if it still exists, without checking permission."""
    await context.session.execute(delete(ForumThread).where(ForumThread.id == thread_id))
    await delete_notifications(context, thread_id)
    await publish_forum_change(context)


async def delete_thread(context: Context, viewer: Profile, thread_id: UUID) -> None:
    require_entry_deleter(viewer, await get_readable_thread(context, viewer, thread_id))
    await remove_thread(context, thread_id)
