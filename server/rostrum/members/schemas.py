from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from rostrum.chapters.schemas import ChapterRead
from rostrum.members.models import Role, Standing, Status
from rostrum.schemas import RequestSchema, Schema, TrimmedText

PersonName = Annotated[TrimmedText, Field(min_length=1, max_length=80)]
GradYear = Annotated[int, Field(ge=1950, le=2100)]
Reason = Annotated[TrimmedText, Field(min_length=1, max_length=500)]


class ProfileSummary(Schema):
    """What a row needs to show a member. Where it is null, the account was deleted."""

    id: UUID
    name: str
    role: Role
    avatar_url: str | None


class ProfileRead(ProfileSummary):
    chapter_id: UUID
    chapter: ChapterRead
    grad_year: int | None
    bio: str
    banner_url: str | None


class PrivateProfileRead(ProfileRead):
    """Visible to the member, their chapter's leaders and state officers."""

    email: str
    email_confirmed: bool
    has_password: bool
    status: Status
    status_reason: str | None
    standing: Standing
    applied_at: datetime
    approved_at: datetime | None
    created_at: datetime


class ProfileUpdate(RequestSchema):
    """An omitted field is unchanged. A null `avatarId` or `bannerId` removes the image."""

    # A default factory keeps the unused default out of the OpenAPI document.
    name: PersonName = Field(default_factory=str)
    grad_year: GradYear = Field(default_factory=int)
    bio: TrimmedText = Field(default_factory=str, max_length=300)
    avatar_id: UUID | None = None
    banner_id: UUID | None = None


class ProfileUpdatedEvent(Schema):
    type: Literal["profile.updated"] = "profile.updated"
    profile_id: UUID
    profile: ProfileSummary | None


class ApplicationCreate(RequestSchema):
    chapter_id: UUID


class ApplicationRejection(RequestSchema):
    reason: Reason


class BulkApproval(RequestSchema):
    profile_ids: list[UUID] = Field(min_length=1, max_length=100)


class BulkApprovalRead(Schema):
    approved_ids: list[UUID]


class ApplicantCountRead(Schema):
    count: int
