from sqlalchemy import select

from rostrum.chat.models import ChannelMember
from rostrum.context import Context
from rostrum.members.models import Profile, Status
from rostrum.realtime import topics


async def list_member_topics(context: Context, profile: Profile) -> list[str]:
    """Return the topics that the status, role and memberships of `profile` give access to."""
    if profile.status != Status.ACTIVE:
        return []
    channel_ids = await context.session.scalars(
        select(ChannelMember.channel_id).where(ChannelMember.profile_id == profile.id)
    )
    member_topics = [topics.ACTIVE_MEMBERS, topics.get_chapter_topic(profile.chapter_id)]
    member_topics += [topics.get_channel_topic(channel_id) for channel_id in channel_ids]
    if profile.is_leader:
        member_topics.append(topics.get_leaders_topic(profile.chapter_id))
    if profile.is_state_officer:
        member_topics.append(topics.STATE_OFFICERS)
    return member_topics
