from enum import StrEnum
from uuid import UUID

from rostrum.schemas import Schema


class FriendshipState(StrEnum):
    """A friendship as one of its two members sees it. A declined request is `NONE` for both."""

    NONE = "none"
    OUTGOING = "outgoing"
    INCOMING = "incoming"
    FRIENDS = "friends"


class FriendshipRead(Schema):
    state: FriendshipState


class FriendCountsRead(Schema):
    friends: int
    incoming: int
    outgoing: int


class BlockedIdsRead(Schema):
    ids: list[UUID]
