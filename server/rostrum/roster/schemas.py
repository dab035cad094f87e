from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from rostrum.members.models import Role, Standing, Status
from rostrum.members.schemas import PrivateProfileRead, ProfileSummary, Reason
from rostrum.schemas import RequestSchema, Schema, TrimmedText

MAX_SELECTED_IDS = 5000


class RosterFilter(RequestSchema):
    """`query` matches names and email addresses."""

    query: str = Field(default="", max_length=100)
    chapter_id: UUID | None = None
    standing: Standing | None = None
    status: Status | None = None
    role: Role | None = None
    grad_year: int | None = Field(default=None, ge=1950, le=2100)
    leaders_only: bool = False


class RosterEntryRead(PrivateProfileRead):
    holds_presidency: bool
    can_manage: bool


class RosterMemberRead(RosterEntryRead):
    chapter_president: ProfileSummary | None


class RosterSummaryRead(Schema):
    """The three standings count suspended members too, so they add up to `total`."""

    total: int
    good: int
    probation: int
    lapsed: int
    suspended: int
    # The members whose standing the caller may change.
    manageable: int
    invited: int
    grad_years: list[int]


class StandingUpdate(RequestSchema):
    """Applies to `profileIds`, or to every member who matches `filter` except `excludedIds`."""

    standing: Standing
    note: TrimmedText = Field(default="", max_length=500)
    profile_ids: list[UUID] | None = Field(default=None, min_length=1, max_length=MAX_SELECTED_IDS)
    filter: RosterFilter | None = None
    excluded_ids: list[UUID] = Field(default_factory=list, max_length=MAX_SELECTED_IDS)

    @model_validator(mode="after")
    def require_one_selection(self) -> Self:
        if (self.profile_ids is None) == (self.filter is None):
            raise ValueError("exactly one of profileIds and filter is required")
        return self


class StandingUpdateRead(Schema):
    """`skippedCount` counts selected members whose standing the caller may not change."""

    changed_count: int
    skipped_count: int


class StatusChange(RequestSchema):
    reason: Reason


class RoleUpdate(RequestSchema):
    role: Role


class ChapterTransfer(RequestSchema):
    chapter_id: UUID


class InvitationRead(Schema):
    id: UUID
    name: str
    email: str
    grad_year: int | None
    standing: Standing
    chapter_name: str
    created_at: datetime
