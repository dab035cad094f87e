from datetime import datetime
from uuid import UUID

from rostrum.media.references import ImageRead
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page
from rostrum.previews.schemas import LinkPreviewRead
from rostrum.schemas import Schema


class ReactionCount(Schema):
    emoji: str
    count: int


class ReactorRead(Schema):
    emoji: str
    profile: ProfileSummary


class MessageRead(Schema):
    """The same for every reader, so that one broadcast serves the whole channel."""

    id: UUID
    channel_id: UUID
    sender_id: UUID | None
    client_id: str
    sequence: int
    revision: int
    text: str
    image: ImageRead | None = None
    link_preview: LinkPreviewRead | None = None
    reply_to_id: UUID | None = None
    reactions: tuple[ReactionCount, ...] = ()
    pinned: bool = False
    deleted: bool = False
    # Under review after several reports. The content is withheld.
    hidden: bool = False
    sent_at: datetime
    edited_at: datetime | None = None


class MessageViewerState(Schema):
    """What differs between readers of one message, as of the message's `revision`."""

    message_id: UUID
    revision: int
    reactions: list[str]
    reported: bool


class MessageList(Page[MessageRead]):
    """A page of messages, with the profiles and quoted messages that they refer to."""

    quoted_messages: list[MessageRead]
    profiles: list[ProfileSummary]
    # Omits the messages that the viewer has neither reacted to nor reported.
    viewer_states: list[MessageViewerState]


class MessagePage(MessageList):
    """`items` is oldest first, and `nextCursor` leads to older messages."""

    # The channel's revision, read before `items`: the page is at least this new.
    revision: int
    # The channel's newest sequence at that revision.
    last_sequence: int
