"""Editing, deleting and pinning."""

from datetime import timedelta
from uuid import UUID

from rostrum.audit.recording import record_action
from rostrum.chat.access import can_moderate, require_posting_access
from rostrum.chat.message_access import get_readable_message, require_visible_content
from rostrum.chat.message_moderation import erase_message
from rostrum.chat.message_previews import schedule_preview
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.message_text import find_first_link
from rostrum.chat.message_updates import load_message, publish_message_update
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ForbiddenError, InvalidInputError
from rostrum.members.models import Profile
from rostrum.notifications.delivery import replace_excerpt

EDIT_WINDOW = timedelta(minutes=15)


async def edit_message(
    context: Context, editor: Profile, message_id: UUID, text: str
) -> MessageRead:
    message, channel = await get_readable_message(context, editor, message_id, lock=True)
    if message.sender_id != editor.id:
        raise ForbiddenError("forbidden", f"Only the sender may edit message {message.id}")
    await require_visible_content(context, message)
    await require_posting_access(context, editor, channel)
    if text == message.text:
        return await load_message(context, message.id)
    now = get_current_time()
    if now - message.sent_at > EDIT_WINDOW:
        raise ForbiddenError("edit_window_closed", f"Messages can be edited for {EDIT_WINDOW}")
    if not text and not message.image_id:
        raise InvalidInputError("message_empty", "text is required in a message with no image")

    if find_first_link(text) != find_first_link(message.text):
        message.link_preview_id = None
        schedule_preview(context, editor.id, message.id, text)
    message.text = text
    message.edited_at = now
    await replace_excerpt(context, message.id, text)
    return await publish_message_update(context, message)


async def delete_message(context: Context, actor: Profile, message_id: UUID) -> MessageRead:
    message, channel = await get_readable_message(context, actor, message_id, lock=True)
    is_sender = message.sender_id == actor.id
    if not is_sender and not can_moderate(actor, channel):
        raise ForbiddenError(
            "forbidden", f"Only the sender or a moderator may delete message {message.id}"
        )
    if message.deleted:
        return await load_message(context, message.id)
    if not is_sender:
        record_action(context, actor, "message_deleted", message.sender_id, channel.name)
    return await erase_message(context, message)


async def set_message_pinned(
    context: Context, actor: Profile, message_id: UUID, pinned: bool
) -> MessageRead:
    message, channel = await get_readable_message(context, actor, message_id, lock=True)
    if not channel.is_private and not can_moderate(actor, channel):
        raise ForbiddenError("forbidden", f"Only a moderator may pin in channel {channel.id}")
    await require_visible_content(context, message)
    await require_posting_access(context, actor, channel)
    if pinned == (message.pinned_at is not None):
        return await load_message(context, message.id)
    message.pinned_at = get_current_time() if pinned else None
    return await publish_message_update(context, message)
