from datetime import datetime
from uuid import UUID

from pydantic import Field

from rostrum.members.schemas import PrivateProfileRead, ProfileSummary
from rostrum.schemas import RequestSchema, Schema, TrimmedText
from rostrum.support.models import SupportStatus


class SupportTicketCreate(RequestSchema):
    subject: TrimmedText = Field(min_length=1, max_length=120)
    body: TrimmedText = Field(min_length=1, max_length=4000)


class SupportReplyCreate(RequestSchema):
    text: TrimmedText = Field(min_length=1, max_length=4000)


class SupportTicketRead(Schema):
    id: UUID
    opener: PrivateProfileRead
    subject: str
    body: str
    status: SupportStatus
    created_at: datetime
    updated_at: datetime


class SupportReplyRead(Schema):
    """`author` is also null for an officer's reply when the viewer is not an active member."""

    id: UUID
    author: ProfileSummary | None
    from_opener: bool
    text: str
    created_at: datetime


class SupportCountRead(Schema):
    count: int
