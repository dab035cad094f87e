"""Friend requests and their outcomes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from rostrum.friends.blocks import is_blocked_pair
from rostrum.friends.models import Friendship, FriendshipStatus, build_pair_key
from rostrum.friends.schemas import FriendCountsRead, FriendshipRead, FriendshipState
from rostrum.friends.states import select_friendship_states
from rostrum.members.directory import match_listed_profiles
from rostrum.members.models import Profile
from rostrum.notifications.delivery import delete_notifications, notify_profiles
from rostrum.notifications.models import Notification, NotificationKind
from rostrum.rate_limits import RateLimit, count_attempt
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation

FRIEND_REQUEST_LIMIT = RateLimit("friend_request", 100, timedelta(hours=1))


async def lock_friendship(context: Context, viewer: Profile, other_id: UUID) -> Friendship | None:
    """Serialize every friendship and block change of a pair, and return its friendship.

    The lock is advisory because crossing requests race before either has a row to lock.
    """
    if other_id == viewer.id:
        raise InvalidInputError("own_profile", "profile_id must differ from the caller's id")
    pair_key = build_pair_key(viewer.id, other_id)
    await context.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(pair_key, 0)))
    )
    return await context.session.scalar(select(Friendship).where(Friendship.pair_key == pair_key))


async def lock_incoming_request(context: Context, viewer: Profile, sender_id: UUID) -> Friendship:
    friendship = await lock_friendship(context, viewer, sender_id)
    if (
        friendship is None
        or friendship.from_id != sender_id
        or friendship.status != FriendshipStatus.PENDING
    ):
        raise NotFoundError("Friend request from profile", sender_id)
    return friendship


async def publish_friendship_change(context: Context, friendship: Friendship) -> None:
    profile_ids = (friendship.from_id, friendship.to_id)
    profile_topics = [topics.get_profile_topic(profile_id) for profile_id in profile_ids]
    await publish_invalidation(context, profile_topics, "friends", "profiles")


async def publish_to_friends(context: Context, profile_id: UUID) -> None:
    """Refresh the counts of everyone who has a friendship or a request with `profile_id`."""
    other_ids = await context.session.scalars(
        select(select_friendship_states(profile_id).c.profile_id)
    )
    profile_topics = [topics.get_profile_topic(other_id) for other_id in other_ids]
    await publish_invalidation(context, profile_topics, "friends", "notifications")


async def delete_request_notification(context: Context, friendship: Friendship) -> None:
    await delete_notifications(
        context,
        friendship.from_id,
        Notification.type == NotificationKind.FRIEND_REQUEST,
        Notification.profile_id == friendship.to_id,
    )


async def mark_accepted(context: Context, viewer: Profile, friendship: Friendship) -> None:
    friendship.status = FriendshipStatus.ACCEPTED
    await delete_request_notification(context, friendship)
    await notify_profiles(
        context,
        Profile.id == friendship.from_id,
        NotificationKind.FRIEND_ACCEPTED,
        ref_id=viewer.id,
        actor=viewer,
    )
    await publish_friendship_change(context, friendship)


async def send_request(context: Context, viewer: Profile, other_id: UUID) -> FriendshipRead:
    """Ask `other_id` for friendship, or accept the request that they already sent."""
    await count_attempt(context, FRIEND_REQUEST_LIMIT, viewer.id)
    friendship = await lock_friendship(context, viewer, other_id)
    is_listed = await context.session.scalar(
        select(Profile.id).where(Profile.id == other_id, match_listed_profiles(viewer))
    )
    if not is_listed:
        raise NotFoundError("Profile", other_id)
    if await is_blocked_pair(context, viewer.id, other_id):
        raise ForbiddenError("cannot_add_friend", f"Profile {other_id} is unreachable")

    if friendship is None:
        friendship = Friendship(pair_key=build_pair_key(viewer.id, other_id))
    elif friendship.status == FriendshipStatus.ACCEPTED:
        raise ConflictError("already_friends", f"Profile {other_id} is already a friend")
    elif friendship.status == FriendshipStatus.PENDING:
        if friendship.from_id == viewer.id:
            raise ConflictError("duplicate_friend_request", f"A request to {other_id} is pending")
        await mark_accepted(context, viewer, friendship)
        return FriendshipRead(state=FriendshipState.FRIENDS)

    # A request that follows a declined one reuses its row.
    friendship.from_id = viewer.id
    friendship.to_id = other_id
    friendship.status = FriendshipStatus.PENDING
    friendship.created_at = get_current_time()
    context.session.add(friendship)
    await notify_profiles(
        context,
        Profile.id == other_id,
        NotificationKind.FRIEND_REQUEST,
        ref_id=viewer.id,
        actor=viewer,
    )
    await publish_friendship_change(context, friendship)
    return FriendshipRead(state=FriendshipState.OUTGOING)


async def accept_request(context: Context, viewer: Profile, sender_id: UUID) -> FriendshipRead:
    await mark_accepted(context, viewer, await lock_incoming_request(context, viewer, sender_id))
    return FriendshipRead(state=FriendshipState.FRIENDS)


async def decline_request(context: Context, viewer: Profile, sender_id: UUID) -> FriendshipRead:
    friendship = await lock_incoming_request(context, viewer, sender_id)
    friendship.status = FriendshipStatus.DECLINED
    await delete_request_notification(context, friendship)
    await publish_friendship_change(context, friendship)
    return FriendshipRead(state=FriendshipState.NONE)


async def remove_friendship(context: Context, viewer: Profile, other_id: UUID) -> FriendshipRead:
    """Remove a friend or cancel a request. Does nothing if there is neither."""
    if friendship := await lock_friendship(context, viewer, other_id):
        await context.session.delete(friendship)
        await delete_request_notification(context, friendship)
        await publish_friendship_change(context, friendship)
    return FriendshipRead(state=FriendshipState.NONE)


async def count_friendships(context: Context, viewer: Profile) -> FriendCountsRead:
    states = select_friendship_states(viewer.id)
    result = await context.session.execute(
        select(
            *(
                func.count().filter(states.c.state == state).label(state)
                for state in FriendCountsRead.model_fields
            )
        )
        .join_from(states, Profile, Profile.id == states.c.profile_id)
        .where(match_listed_profiles(viewer))
    )
    return FriendCountsRead.model_validate(result.one())
