"""Decides who is notified of a message. A member gets at most one notification for it."""

from functools import partial
from uuid import UUID

from rostrum.chat.access import match_channel_members
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.message_text import build_excerpt, list_mentioned_ids
from rostrum.chat.models import Channel, ChannelKind
from rostrum.context import Context
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.members.models import Profile
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationType


async def list_quoted_sender_ids(context: Context, message: MessageRead) -> set[UUID]:
    if message.reply_to_id is None:
        return set()
    quoted_message = await context.session.get_one(Message, message.reply_to_id)
    return {quoted_message.sender_id} if quoted_message.sender_id else set()


async def notify_recipients(
    context: Context, sender: Profile, channel: Channel, message: MessageRead
) -> None:
    """Mentions and replies pass a mute. In a DM they count as ordinary messages."""
    mentioned_ids: set[UUID] = set()
    replied_ids: set[UUID] = set()
    if channel.kind != ChannelKind.DM:
        mentioned_ids = list_mentioned_ids(message.text)
        replied_ids = await list_quoted_sender_ids(context, message) - mentioned_ids
    if not (mentioned_ids or replied_ids or channel.is_private):
        return

    send_notifications = partial(
        notify_profiles,
        context,
        actor=sender,
        subject=build_excerpt(message.text),
        channel_id=channel.id,
        source_id=message.id,
    )
    is_unblocked = match_unblocked_profiles(sender.id)
    for notification_type, profile_ids in (
        (NotificationType.MENTION, mentioned_ids),
        (NotificationType.REPLY, replied_ids),
    ):
        if profile_ids:
            recipients = match_channel_members(channel.id) & Profile.id.in_(profile_ids)
            await send_notifications(
                recipients & is_unblocked, notification_type, ref_id=message.id
            )
    if channel.is_private:
        is_unmuted = match_channel_members(channel.id, include_muted=False)
        await send_notifications(
            is_unmuted & is_unblocked & Profile.id.not_in(mentioned_ids | replied_ids),
            NotificationType.DIRECT_MESSAGE,
            ref_id=channel.id,
        )
