"""Fetches a channel and authorizes the caller in one step, for HTTP and the socket alike."""

from uuid import UUID

from sqlalchemy import bindparam, select

from rostrum.chat.models import Channel, ChannelMember
from rostrum.context import Context
from rostrum.errors import ForbiddenError, NotFoundError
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
    return not channel.read_only or profile.is_state_officer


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


async def require_posting_access(context: Context, viewer: Profile, channel: Channel) -> None:
    if not can_post(viewer, channel):
        raise ForbiddenError("channel_read_only", f"Channel {channel.id} is read-only")
