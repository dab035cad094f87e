from uuid import uuid4

from sqlalchemy import bindparam, insert, select

from rostrum.chat.access import get_readable_channel, require_posting_access
from rostrum.chat.events import MessageNewEvent, MessageSendEvent
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessageRead
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event

SELECT_BY_CLIENT_ID = select(Message.__table__).where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)


async def send_message(context: Context, sender: Profile, event: MessageSendEvent) -> MessageRead:
    """Store and broadcast a message. A repeated `client_id` returns the original instead."""
    channel = await get_readable_channel(context, sender, event.channel_id, lock=True)
    originals = await context.session.execute(
        SELECT_BY_CLIENT_ID, {"sender_id": sender.id, "client_id": event.client_id}
    )
    if original := originals.first():
        return MessageRead.model_validate(original)
    await require_posting_access(context, sender, channel)

    channel.last_sequence += 1
    channel.revision += 1
    message = MessageRead(
        id=uuid4(),
        channel_id=channel.id,
        sender_id=sender.id,
        client_id=event.client_id,
        sequence=channel.last_sequence,
        revision=channel.revision,
        text=event.text,
        deleted=False,
        sent_at=get_current_time(),
    )
    await context.session.execute(insert(Message), dict(message))
    await publish_event(
        context, [topics.get_channel_topic(channel.id)], MessageNewEvent(message=message)
    )
    return message
