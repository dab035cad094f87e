"""Read positions and unread counts."""

from uuid import UUID

from sqlalchemy import func, select, update

from rostrum.chat.access import get_readable_channel
from rostrum.chat.events import UnreadEvent
from rostrum.chat.message_models import Message
from rostrum.chat.models import Channel, ChannelMember
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.notifications.delivery import mark_channel_notifications_read
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event

# The app shows "99+", so counting further would be wasted work.
MAX_UNREAD_COUNT = 100

# The unread count of the `ChannelMember` row in the enclosing query.
UNREAD_COUNT = (
    select(func.count())
    .select_from(
        select(Message.sequence)
        .where(
            Message.channel_id == ChannelMember.channel_id,
            Message.sequence > ChannelMember.last_read_sequence,
            Message.sender_id.is_distinct_from(ChannelMember.profile_id),
            ~Message.deleted,
        )
        .order_by(Message.sequence)
        .limit(MAX_UNREAD_COUNT)
        .correlate(ChannelMember)
        .subquery()
    )
    .scalar_subquery()
)


async def mark_read(context: Context, viewer: Profile, channel_id: UUID, sequence: int) -> None:
    """Move the read position forward to `sequence`, and tell the viewer's devices."""
    channel = await get_readable_channel(context, viewer, channel_id)
    is_own_row = (ChannelMember.channel_id == channel.id) & (ChannelMember.profile_id == viewer.id)
    position = func.greatest(ChannelMember.last_read_sequence, min(sequence, channel.last_sequence))
    await context.session.execute(
        update(ChannelMember).where(is_own_row).values(last_read_sequence=position)
    )
    result = await context.session.execute(
        select(
            ChannelMember.channel_id,
            ChannelMember.last_read_sequence,
            Channel.last_sequence,
            UNREAD_COUNT.label("unread_count"),
        )
        .join(Channel)
        .where(is_own_row)
    )
    await mark_channel_notifications_read(context, viewer.id, channel.id)
    event = UnreadEvent.model_validate(result.one())
    await publish_event(context, [topics.get_profile_topic(viewer.id)], event)
