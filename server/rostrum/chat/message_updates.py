"""Publishes changes to stored messages."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, union, update

from rostrum.chat.events import MessageUpdatedEvent, MessageViewerEvent
from rostrum.chat.message_models import Message, Reaction
from rostrum.chat.message_presentation import build_message, build_viewer_state, list_message_rows
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import Channel, ChannelMember
from rostrum.context import Context
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event, publish_invalidation


async def load_message(context: Context, message_id: UUID) -> MessageRead:
    (row,) = await list_message_rows(context, Message.id == message_id)
    return build_message(context, row)


async def publish_message_update(
    context: Context, message: Message, viewer_ids: Iterable[UUID] = ()
) -> MessageRead:
    """Stamp `message` with the channel's next revision and broadcast it.

    The caller holds the channel's lock. `viewer_ids` are the members whose own state changed. They
    receive that state first, so a device that has seen the new revision has seen both.
    """
    revisions = await context.session.execute(
        update(Channel)
        .where(Channel.id == message.channel_id)
        .values(revision=Channel.revision + 1)
        .returning(Channel.revision)
    )
    message.revision = revisions.scalar_one()
    await context.session.flush()
    for viewer_id in viewer_ids:
        (row,) = await list_message_rows(context, Message.id == message.id, viewer_id)
        event = MessageViewerEvent(channel_id=message.channel_id, state=build_viewer_state(row))
        await publish_event(context, [topics.get_profile_topic(viewer_id)], event)
    updated_message = await load_message(context, message.id)
    await publish_event(
        context,
        [topics.get_channel_topic(message.channel_id)],
        MessageUpdatedEvent(message=updated_message),
    )
    return updated_message


async def expire_member_messages(context: Context, profile_id: UUID) -> None:
    """Make devices refetch the channels that show a member's name, images or reactions.

    Call it before deleting the profile, whose cascades change messages without an event.
    """
    channel_ids = union(
        select(ChannelMember.channel_id).where(ChannelMember.profile_id == profile_id),
        select(Message.channel_id).where(Message.sender_id == profile_id),
        select(Message.channel_id).join(Reaction).where(Reaction.profile_id == profile_id),
    )
    # Locking in id order keeps two concurrent deletions from deadlocking.
    locked_ids = (
        select(Channel.id)
        .where(Channel.id.in_(channel_ids))
        .order_by(Channel.id)
        .with_for_update(key_share=True)
    )
    updated_ids = await context.session.scalars(
        update(Channel)
        .where(Channel.id.in_(locked_ids))
        .values(revision=Channel.revision + 1)
        .returning(Channel.id)
    )
    channel_topics = [topics.get_channel_topic(channel_id) for channel_id in updated_ids]
    await publish_invalidation(context, channel_topics, "channels")
