from datetime import datetime
from uuid import UUID

from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page
from rostrum.schemas import Schema


class MessageRead(Schema):
    """The same for every reader, so that one broadcast serves the whole channel."""

    id: UUID
    channel_id: UUID
    sender_id: UUID | None
    client_id: str
    sequence: int
    revision: int
    text: str
    deleted: bool
    sent_at: datetime


class MessagePage(Page[MessageRead]):
    """`items` is oldest first, and `nextCursor` leads to older messages."""

    # The channel's revision, read before `items`: the page is at least this new.
    revision: int
    profiles: list[ProfileSummary]
