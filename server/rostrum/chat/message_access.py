"""Fetches one message and authorizes the caller in one step."""

from uuid import UUID

from sqlalchemy import select

from rostrum.chat.access import get_readable_channel
from rostrum.chat.message_models import Message
from rostrum.chat.models import Channel
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_hidden_from_everyone


async def get_readable_message(
    context: Context, viewer: Profile, message_id: UUID, *, lock: bool = False
) -> tuple[Message, Channel]:
    """Return a message and its channel. `lock` serializes changes to the channel's messages."""
    message = await context.session.get(Message, message_id)
    if message is None:
        raise NotFoundError("Message", message_id)
    try:
        channel = await get_readable_channel(context, viewer, message.channel_id, lock=lock)
    except NotFoundError:
        raise NotFoundError("Message", message_id) from None
    if lock:
        await context.session.refresh(message)
    return message, channel


async def lock_message(context: Context, message_id: UUID) -> Message | None:
    """Lock the channel of a message and return the message, without authorization."""
    await context.session.execute(
        select(Channel.id)
        .join(Message)
        .where(Message.id == message_id)
        .with_for_update(of=Channel, key_share=True)
    )
    return await context.session.get(Message, message_id, populate_existing=True)


async def require_visible_content(context: Context, message: Message) -> None:
    is_hidden = await context.session.scalar(select(match_hidden_from_everyone(message.id)))
    if message.deleted or is_hidden:
        raise ConflictError("message_unavailable", f"Message {message.id} is deleted or hidden")
