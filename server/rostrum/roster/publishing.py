from collections.abc import Iterable
from uuid import UUID

from rostrum.context import Context
from rostrum.friends.friendships import publish_to_friends
from rostrum.members.models import Profile
from rostrum.members.presentation import publish_profile_change
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_access_change, publish_invalidation


async def publish_roster_change(context: Context, chapter_ids: Iterable[UUID]) -> None:
    leader_topics = [topics.get_leaders_topic(chapter_id) for chapter_id in chapter_ids]
    await publish_invalidation(context, [*leader_topics, topics.STATE_OFFICERS], "roster")


async def publish_membership_change(context: Context, member: Profile) -> None:
    """Publish a change to the status, role or chapter of `member`, and reconnect their sockets."""
    await publish_access_change(context, member.id)
    await publish_profile_change(context, member)
    await publish_to_friends(context, member.id)
    await publish_invalidation(
        context, topics.list_reader_topics(member.chapter_id), "profiles", "chapters"
    )
    await publish_roster_change(context, [member.chapter_id])
