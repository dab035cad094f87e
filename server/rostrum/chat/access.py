"""Fetches a channel and authorizes the caller in one step, for HTTP and the socket alike."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select

from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.errors import ForbiddenError, NotFoundError
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile

IdExpression = UUID | SQLColumnExpression[UUID]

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


def match_member(
    channel_id: IdExpression, profile_id: IdExpression, *, include_muted: bool = True
) -> ColumnElement[bool]:
    membership = (
        exists()
        .correlate_except(ChannelMember)
        .where(ChannelMember.channel_id == channel_id, ChannelMember.profile_id == profile_id)
    )
    return membership if include_muted else membership.where(~ChannelMember.muted)


def match_channel_members(
    channel_id: IdExpression, *, include_muted: bool = True
) -> ColumnElement[bool]:
    """Match each active `Profile` in the channel."""
    return IS_ACTIVE & match_member(channel_id, Profile.id, include_muted=include_muted)


def match_reachable_recipient(
    channel_id: IdExpression, sender_id: IdExpression
) -> ColumnElement[bool]:
    """False if a DM's other member is blocked, blocks the sender, is suspended or is deleted."""
    return (
        exists()
        .correlate_except(Profile)
        .where(
            match_channel_members(channel_id),
            match_unblocked_profiles(sender_id),
            Profile.id != sender_id,
        )
    )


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


def check_recipient(channel: Channel, has_recipient: bool | None) -> None:
    """Every cause shares one error, which keeps block lists private."""
    if channel.kind == ChannelKind.DM and not has_recipient:
        raise ForbiddenError("cannot_message", f"The recipient of DM {channel.id} is unreachable")


def check_posting_access(viewer: Profile, channel: Channel) -> None:
    if channel.archived:
        raise ForbiddenError("channel_archived", f"Channel {channel.id} is archived")
    if not can_post(viewer, channel):
        raise ForbiddenError("channel_read_only", f"Channel {channel.id} is read-only")


async def require_reachable_recipient(context: Context, viewer: Profile, channel: Channel) -> None:
    if channel.kind == ChannelKind.DM:
        statement = select(match_reachable_recipient(channel.id, viewer.id))
        check_recipient(channel, await context.session.scalar(statement))


async def require_posting_access(context: Context, viewer: Profile, channel: Channel) -> None:
    check_posting_access(viewer, channel)
    await require_reachable_recipient(context, viewer, channel)
