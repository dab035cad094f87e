"""Stores and broadcasts a message. A plain channel message takes three statements."""

from uuid import UUID, uuid4

from sqlalchemy import text

from rostrum.chat.access import get_readable_channel, require_posting_access
from rostrum.chat.events import MessageNewEvent, MessageSendEvent
from rostrum.chat.message_models import Message
from rostrum.chat.message_notifications import notify_recipients
from rostrum.chat.message_presentation import build_message, list_message_rows
from rostrum.chat.message_previews import schedule_preview
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import Channel
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ApiError, InvalidInputError
from rostrum.media.references import build_image, get_own_image
from rostrum.members.models import Profile
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event

# Returns no row, and leaves the channel unchanged, if the sender has used the client id before.
INSERT_MESSAGE = text(
    """
    WITH inserted AS (
        INSERT INTO message (id, channel_id, sender_id, client_id, sequence, revision, text,
                             image_id, reply_to_id, deleted, sent_at)
        SELECT :id, id, :sender_id, :client_id, last_sequence + 1, revision + 1, :text,
               :image_id, :reply_to_id, false, :sent_at
        FROM channel WHERE id = :channel_id
        ON CONFLICT (sender_id, client_id) DO NOTHING
        RETURNING sequence, revision
    )
    UPDATE channel SET last_sequence = inserted.sequence, revision = inserted.revision
    FROM inserted WHERE id = :channel_id
    RETURNING inserted.sequence, inserted.revision
    """
)


async def require_reply_target(context: Context, channel: Channel, reply_to_id: UUID) -> None:
    message = await context.session.get(Message, reply_to_id)
    if message is None or message.channel_id != channel.id:
        raise InvalidInputError(
            "reply_not_found", f"replyToId {reply_to_id} is not a message of channel {channel.id}"
        )


async def insert_message(
    context: Context, sender: Profile, channel: Channel, event: MessageSendEvent
) -> MessageRead:
    await require_posting_access(context, sender, channel)
    if not event.text and not event.image_id:
        raise InvalidInputError("message_empty", "text or imageId is required")
    image = await get_own_image(context, sender, event.image_id) if event.image_id else None
    if event.reply_to_id:
        await require_reply_target(context, channel, event.reply_to_id)

    values = {
        "id": uuid4(),
        "channel_id": channel.id,
        "sender_id": sender.id,
        "client_id": event.client_id,
        "text": event.text,
        "reply_to_id": event.reply_to_id,
        "sent_at": get_current_time(),
    }
    result = await context.session.execute(INSERT_MESSAGE, {**values, "image_id": event.image_id})
    position = result.mappings().first()
    if position is None:
        raise InvalidInputError("client_id_used", f"clientId {event.client_id} is in use")
    return MessageRead.model_validate({**values, **position, "image": build_image(context, image)})


async def send_message(context: Context, sender: Profile, event: MessageSendEvent) -> MessageRead:
    """Store and broadcast a message. A repeated `client_id` returns the original instead."""
    channel = await get_readable_channel(context, sender, event.channel_id, lock=True)
    try:
        message = await insert_message(context, sender, channel, event)
    except ApiError:
        # A retry succeeds even if the message would now be refused, for example after a block.
        is_original = (Message.sender_id == sender.id) & (Message.client_id == event.client_id)
        if originals := await list_message_rows(context, is_original):
            return build_message(context, originals[0])
        raise
    await notify_recipients(context, sender, channel, message)
    schedule_preview(context, sender.id, message.id, message.text)
    await publish_event(
        context, [topics.get_channel_topic(channel.id)], MessageNewEvent(message=message)
    )
    return message
