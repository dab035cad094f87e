from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from rostrum.events.models import EventKind
from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import RequestSchema, Schema, TrimmedText

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_SLOT_COUNT = 48
MAX_WEEK_COUNT = 26


def normalize_time(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value.astimezone(UTC)


EventTime = Annotated[AwareDatetime, AfterValidator(normalize_time)]


class EventFilter(StrEnum):
    ALL = "all"
    CHAPTER = "chapter"
    STATE = "state"
    TABLING = "tabling"
    MINE = "mine"


class SlotFields(RequestSchema):
    """`id` names the existing slot that these values replace."""

    id: UUID | None = None
    starts_at: EventTime
    ends_at: EventTime
    max_volunteers: int = Field(ge=1, le=100)


class EventFields(RequestSchema):
    title: TrimmedText = Field(min_length=1, max_length=120)
    starts_at: EventTime
    ends_at: EventTime
    location: TrimmedText = Field(min_length=1, max_length=200)
    description: TrimmedText = Field(default="", max_length=4000)
    capacity: int | None = Field(default=None, ge=1, le=100_000)
    slots: list[SlotFields] = Field(default_factory=list, max_length=MAX_SLOT_COUNT)


class EventCreate(EventFields):
    """`chapterId` defaults to the caller's chapter. A state event ignores it."""

    kind: Literal[EventKind.CHAPTER, EventKind.STATE, EventKind.TABLING]
    chapter_id: UUID | None = None
    week_count: int = Field(default=1, ge=1, le=MAX_WEEK_COUNT)


class EventUpdate(EventFields):
    """Replaces the event at `revision`. A slot that `slots` omits is cancelled."""

    revision: int
    include_later_weeks: bool = False


class EventCancellation(RequestSchema):
    include_later_weeks: bool = False


class EventSummary(Schema):
    id: UUID
    kind: EventKind
    chapter_id: UUID | None
    chapter_name: str | None
    title: str
    starts_at: datetime
    ends_at: datetime
    location: str
    capacity: int | None
    cancelled: bool
    series_id: UUID | None
    rsvp_count: int
    # Vacancies in the slots that have not ended.
    open_spot_count: int
    going: bool
    volunteering: bool


class CommitmentRead(Schema):
    """An event or shift that the caller has joined. `id` is the event's or the slot's."""

    id: UUID
    event_id: UUID
    title: str
    location: str
    starts_at: datetime
    ends_at: datetime


class CommitmentList(Schema):
    items: list[CommitmentRead]


class SlotRead(Schema):
    """`volunteers` holds the first few. `overlap` is another shift of the caller's at that time."""

    id: UUID
    starts_at: datetime
    ends_at: datetime
    max_volunteers: int
    volunteer_count: int
    volunteers: list[ProfileSummary]
    signed_up: bool
    overlap: CommitmentRead | None


class EventRead(EventSummary):
    """`attendees` holds the first few."""

    description: str
    revision: int
    later_week_count: int
    can_edit: bool
    share_url: str
    attendees: list[ProfileSummary]
    slots: list[SlotRead]


class JoinLinkRead(Schema):
    chapter_name: str
    campus: str
    url: str
