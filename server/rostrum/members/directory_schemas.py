from rostrum.friends.schemas import FriendshipState
from rostrum.members.schemas import ProfileRead
from rostrum.pagination import Page


class MemberRead(ProfileRead):
    """A profile with the viewer's relation to it."""

    # The directory section: the unaccented first letter of the name, or "#".
    section_letter: str
    friendship: FriendshipState
    # Whether the viewer blocks this member. The reverse is never disclosed.
    blocked: bool


class DirectoryPage(Page[MemberRead]):
    # The number of matches, on the first page only.
    total_count: int | None
