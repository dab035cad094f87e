"""Decides who is notified of a message. A member gets at most one notification for it."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import zip_longest
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists

from rostrum.chat.access import match_channel_members
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.message_text import list_mentioned_ids
from rostrum.chat.models import Channel, ChannelKind
from rostrum.context import Context
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.members.models import Profile
from rostrum.notifications.delivery import (
    DRAFTS,
    NotificationDraft,
    build_notification_insert,
    deliver_notifications,
)
from rostrum.notifications.models import Notification, NotificationKind

IS_UNBLOCKED = match_unblocked_profiles(DRAFTS.c.actor_id)
IS_NOTIFIED = (
    exists()
    .correlate_except(Notification)
    .where(Notification.source_id == DRAFTS.c.source_id, Notification.profile_id == Profile.id)
)
NOTIFY_CONVERSATIONS = build_notification_insert(
    match_channel_members(DRAFTS.c.channel_id, include_muted=False) & IS_UNBLOCKED & ~IS_NOTIFIED,
    NotificationKind.DIRECT_MESSAGE,
)


class SentMessage(NamedTuple):
    sender: Profile
    channel: Channel
    message: MessageRead


async def list_quoted_sender_ids(context: Context, message: MessageRead) -> set[UUID]:
    if message.reply_to_id is None:
        return set()
    quoted_message = await context.session.get_one(Message, message.reply_to_id)
    return {quoted_message.sender_id} if quoted_message.sender_id else set()


def build_draft(sent: SentMessage, ref_id: UUID) -> NotificationDraft:
    sender, channel, message = sent
    return NotificationDraft(ref_id, sender.id, message.text, channel.id, message.id)


async def notify_addressed_members(context: Context, sent: SentMessage) -> None:
    """Notify the members who are mentioned or replied to, also if they muted the channel."""
    mentioned_ids = list_mentioned_ids(sent.message.text)
    replied_ids = await list_quoted_sender_ids(context, sent.message) - mentioned_ids
    for notification_type, profile_ids in (
        (NotificationKind.MENTION, mentioned_ids),
        (NotificationKind.REPLY, replied_ids),
    ):
        if profile_ids:
            recipients = match_channel_members(sent.channel.id) & Profile.id.in_(profile_ids)
            statement = build_notification_insert(recipients & IS_UNBLOCKED, notification_type)
            await deliver_notifications(context, statement, [build_draft(sent, sent.message.id)])


async def notify_recipients(context: Context, sent_messages: Sequence[SentMessage]) -> None:
    """In a DM, mentions and replies count as ordinary messages."""
    drafts_by_channel_id: defaultdict[UUID, list[NotificationDraft]] = defaultdict(list)
    for sent in sent_messages:
        if sent.channel.kind != ChannelKind.DM:
            await notify_addressed_members(context, sent)
        if sent.channel.is_private:
            drafts_by_channel_id[sent.channel.id].append(build_draft(sent, sent.channel.id))
    # One statement cannot update a conversation's shared inbox row twice.
    for drafts in zip_longest(*drafts_by_channel_id.values()):
        await deliver_notifications(context, NOTIFY_CONVERSATIONS, list(filter(None, drafts)))
