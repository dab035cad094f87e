from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import ChannelKind
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page
from rostrum.schemas import RequestSchema, Schema, TrimmedText

MAX_GROUP_SIZE = 50


def normalize_channel_name(name: str) -> str:
    """Convert `# Voter Outreach` to `voter-outreach`."""
    words = name.lower().replace("#", " ").split()
    if not words:
        raise ValueError("name must contain a character other than # and whitespace")
    return "-".join(words)


ChannelName = Annotated[
    TrimmedText, Field(min_length=1, max_length=40), AfterValidator(normalize_channel_name)
]
ChannelDescription = Annotated[TrimmedText, Field(max_length=200)]
GroupName = Annotated[TrimmedText, Field(max_length=60)]


class PostingRestriction(StrEnum):
    """The error code that a send would get."""

    READ_ONLY = "channel_read_only"
    ARCHIVED = "channel_archived"
    CANNOT_MESSAGE = "cannot_message"


class ChannelSummary(Schema):
    id: UUID
    kind: ChannelKind
    name: str
    description: str
    chapter_id: UUID | None
    chapter_name: str | None
    archived: bool
    member_count: int
    # A moderator also renames and archives the channel.
    can_moderate: bool


class CatalogChannelRead(ChannelSummary):
    joined: bool


class ChannelRead(ChannelSummary):
    """A channel that the viewer has joined."""

    public: bool
    read_only: bool
    created_by: UUID | None
    created_at: datetime
    # Up to three other members of a DM or group. Empty in a DM with a deleted account.
    participants: list[ProfileSummary]
    muted: bool
    can_post: bool
    # A block by the other member of a DM is not disclosed here, only by a refused send.
    posting_restriction: PostingRestriction | None
    can_leave: bool
    revision: int
    last_sequence: int
    last_read_sequence: int
    unread_count: int
    last_message: MessageRead | None


class ChannelPage(Page[ChannelRead]):
    # The members who sent, or are mentioned in, each `lastMessage`.
    profiles: list[ProfileSummary]


class ChannelCreate(RequestSchema):
    """Creates a channel of the chapter `chapterId`, or a committee if that is null."""

    name: ChannelName
    description: ChannelDescription = ""
    chapter_id: UUID | None = None


class ChannelUpdate(RequestSchema):
    """An omitted field is unchanged."""

    # A default factory keeps the unused default out of the OpenAPI document.
    name: ChannelName = Field(default_factory=str)
    description: ChannelDescription = Field(default_factory=str)
    archived: bool = Field(default_factory=bool)


class MembershipUpdate(RequestSchema):
    muted: bool


class DirectMessageCreate(RequestSchema):
    profile_id: UUID


class GroupCreate(RequestSchema):
    name: GroupName = ""
    profile_ids: list[UUID] = Field(min_length=2, max_length=MAX_GROUP_SIZE - 1)


class GroupUpdate(RequestSchema):
    name: GroupName


class GroupMembersCreate(RequestSchema):
    profile_ids: list[UUID] = Field(min_length=1, max_length=MAX_GROUP_SIZE - 1)
