from uuid import UUID

from sqlalchemy import select

from rostrum.chat.access import get_readable_channel
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessagePage, MessageRead
from rostrum.context import Context
from rostrum.members.directory import list_profile_summaries
from rostrum.members.models import Profile

PAGE_SIZE = 50


async def list_messages(
    context: Context, viewer: Profile, channel_id: UUID, before_sequence: int | None
) -> MessagePage:
    """Return the newest page of messages, or the page that ends before `before_sequence`."""
    channel = await get_readable_channel(context, viewer, channel_id)
    statement = select(Message.__table__).where(Message.channel_id == channel.id)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    rows = await context.session.execute(
        statement.order_by(Message.sequence.desc()).limit(PAGE_SIZE)
    )
    messages = [MessageRead.model_validate(row) for row in reversed(rows.all())]
    # Sequences start at 1 and have no gaps.
    has_older_messages = bool(messages) and messages[0].sequence > 1
    return MessagePage(
        items=messages,
        next_cursor=str(messages[0].sequence) if has_older_messages else None,
        revision=channel.revision,
        profiles=await list_profile_summaries(context, {message.sender_id for message in messages}),
    )
