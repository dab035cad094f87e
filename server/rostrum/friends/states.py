"""Derives the viewer's `FriendshipState` in SQL."""

from uuid import UUID

from sqlalchemy import Subquery, case, or_, select

from rostrum.friends.models import Friendship, FriendshipStatus
from rostrum.friends.schemas import FriendshipState


def select_friendship_states(viewer_id: UUID) -> Subquery:
    """Return the columns `profile_id` and `state` for each friend and pending request."""
    is_sender = Friendship.from_id == viewer_id
    state = case(
        (Friendship.status == FriendshipStatus.ACCEPTED, FriendshipState.FRIENDS.value),
        (is_sender, FriendshipState.OUTGOING.value),
        else_=FriendshipState.INCOMING.value,
    )
    other_id = case((is_sender, Friendship.to_id), else_=Friendship.from_id)
    return (
        select(other_id.label("profile_id"), state.label("state"))
        .where(
            or_(is_sender, Friendship.to_id == viewer_id),
            Friendship.status != FriendshipStatus.DECLINED,
        )
        .subquery()
    )
