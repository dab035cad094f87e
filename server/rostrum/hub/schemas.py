from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, HttpUrl, model_validator

from rostrum.media.references import ImageRead
from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import RequestSchema, Schema, TrimmedText

HubTitle = Annotated[TrimmedText, Field(min_length=1, max_length=120)]


class MeetingNoteCreate(RequestSchema):
    title: HubTitle
    meeting_date: date = Field(ge=date(1900, 1, 1), le=date(2100, 12, 31))
    body: TrimmedText = Field(min_length=1, max_length=20_000)


class MeetingNoteUpdate(MeetingNoteCreate):
    """`revision` is that of the note that was edited. An older one is refused."""

    revision: int


class MeetingNoteSummary(Schema):
    id: UUID
    chapter_id: UUID
    title: str
    meeting_date: date
    excerpt: str
    author: ProfileSummary | None
    can_edit: bool


class MeetingNoteRead(MeetingNoteSummary):
    body: str
    revision: int
    created_at: datetime
    edited_at: datetime | None


class ResourceContent(RequestSchema):
    """A resource has exactly one of `fileId` and `linkUrl`."""

    title: HubTitle
    file_id: UUID | None = None
    link_url: HttpUrl | None = None

    @model_validator(mode="after")
    def require_file_or_link(self) -> Self:
        if (self.file_id is None) == (self.link_url is None):
            raise ValueError("exactly one of fileId and linkUrl is required")
        return self


class ResourceRead(Schema):
    id: UUID
    chapter_id: UUID
    title: str
    link_url: str | None
    file_id: UUID | None
    file_url: str | None
    mime_type: str | None
    size_bytes: int | None
    image: ImageRead | None
    can_edit: bool
    created_at: datetime
