"""What the channel list and the channel catalog both show of a channel."""

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from rostrum.chat.access import can_moderate
from rostrum.chat.channel_schemas import ChannelSummary
from rostrum.chat.models import Channel, ChannelMember
from rostrum.members.models import Profile, Status

counted_member = aliased(ChannelMember)
count_members = select(func.count()).where(counted_member.channel_id == Channel.id)
count_suspended_members = count_members.where(
    counted_member.profile_id.in_(select(Profile.id).where(Profile.status == Status.SUSPENDED))
)

# The active members of the `Channel` row in the enclosing query. Subtracting the few suspended
# ones avoids reading a profile for each member of a statewide channel.
MEMBER_COUNT = count_members.scalar_subquery() - count_suspended_members.scalar_subquery()


def build_channel_summary(
    viewer: Profile, channel: Channel, chapter_name: str | None, member_count: int
) -> ChannelSummary:
    return ChannelSummary(
        id=channel.id,
        kind=channel.kind,
        name=channel.name,
        description=channel.description,
        chapter_id=channel.chapter_id,
        chapter_name=chapter_name,
        archived=channel.archived,
        member_count=member_count,
        can_moderate=can_moderate(viewer, channel),
    )
