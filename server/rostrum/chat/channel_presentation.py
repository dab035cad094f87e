"""What the channel list and the channel catalog both show of a channel."""

from sqlalchemy import case, func, select
from sqlalchemy.orm import aliased

from rostrum.chat.access import can_moderate
from rostrum.chat.channel_schemas import ChannelSummary
from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile, Status

counted_member = aliased(ChannelMember)
count_members = select(func.count()).where(counted_member.channel_id == Channel.id)
count_suspended_members = count_members.where(
    counted_member.profile_id.in_(select(Profile.id).where(Profile.status == Status.SUSPENDED))
)
count_active_profiles = select(func.count()).where(IS_ACTIVE).correlate(None)

# The active members of the `Channel` row in the enclosing query. Every member is in the statewide
# channels, so those share one count. Elsewhere, subtracting the few suspended members avoids
# reading a profile for each member.
MEMBER_COUNT = case(
    (
        Channel.kind.in_([ChannelKind.STATE_BOARD, ChannelKind.STATEWIDE]),
        count_active_profiles.scalar_subquery(),
    ),
    else_=count_members.scalar_subquery() - count_suspended_members.scalar_subquery(),
)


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
