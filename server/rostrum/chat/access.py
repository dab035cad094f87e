"""Fetches a channel and authorizes the caller in one step, for HTTP and the socket alike."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.errors import ForbiddenError, NotFoundError
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile

SELECT_JOINED_CHANNEL = (
    select(Channel)
    .join(ChannelMember)
    .where(
        Channel.id == bindparam("channel_id"), ChannelMember.profile_id == bindparam("profile_id")
    )
)
LOCK_JOINED_CHANNEL = SELECT_JOINED_CHANNEL.with_for_update(of=Channel, key_share=True)


def can_post(profile: Profile, channel: Channel) -> bool:
    """Does not cover blocks, which need a query: see `require_posting_access`."""
    return not channel.archived and (not channel.read_only or profile.is_state_officer)


def can_moderate(profile: Profile, channel: Channel) -> bool:
    """Leaders moderate their chapter's channels, and state officers all but DMs and groups."""
    return not channel.is_private and profile.can_lead_chapter(channel.chapter_id)


def can_leave(profile: Profile, channel: Channel) -> bool:
    """DMs and the channels that approval joins can only be muted."""
    if channel.kind == ChannelKind.CHAPTER:
        return channel.chapter_id != profile.chapter_id
    return channel.kind in (ChannelKind.COMMITTEE, ChannelKind.GROUP)


def match_channel_members(channel_id: UUID, *, include_muted: bool = True) -> ColumnElement[bool]:
    """Match each active `Profile` in the channel."""
    member_ids = select(ChannelMember.profile_id).where(ChannelMember.channel_id == channel_id)
    if not include_muted:
        member_ids = member_ids.where(~ChannelMember.muted)
    return IS_ACTIVE & Profile.id.in_(member_ids)


async def get_readable_channel(
    context: Context, viewer: Profile, channel_id: UUID, *, lock: bool = False
) -> Channel:
    """Return a channel that `viewer` has joined. `lock` serializes changes to its messages."""
    channel = await context.session.scalar(
        LOCK_JOINED_CHANNEL if lock else SELECT_JOINED_CHANNEL,
        {"channel_id": channel_id, "profile_id": viewer.id},
    )
    if channel is None:
        raise NotFoundError("Channel", channel_id)
    return channel


async def require_reachable_recipient(context: Context, viewer: Profile, channel: Channel) -> None:
    """Refuse a DM whose other member is blocked, blocks `viewer`, is suspended or is deleted.

    The four cases share one error, which keeps block lists private. Other kinds cost no query.
    """
    if channel.kind != ChannelKind.DM:
        return
    recipient_id = await context.session.scalar(
        select(Profile.id).where(
            match_channel_members(channel.id),
            match_unblocked_profiles(viewer.id),
            Profile.id != viewer.id,
        )
    )
    if recipient_id is None:
        raise ForbiddenError("cannot_message", f"The recipient of DM {channel.id} is unreachable")


async def require_posting_access(context: Context, viewer: Profile, channel: Channel) -> None:
    if channel.archived:
        raise ForbiddenError("channel_archived", f"Channel {channel.id} is archived")
    if not can_post(viewer, channel):
        raise ForbiddenError("channel_read_only", f"Channel {channel.id} is read-only")
    await require_reachable_recipient(context, viewer, channel)
