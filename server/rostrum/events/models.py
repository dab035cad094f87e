from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.clock import get_current_time
from rostrum.database import Model, Record


class EventKind(StrEnum):
    CHAPTER = "chapter"
    STATE = "state"
    TABLING = "tabling"
    CONVENTION = "convention"


class Event(Record):
    __tablename__ = "event"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        Index(None, "starts_at", "id"),
        Index(None, "chapter_id", "ends_at"),
    )

    kind: Mapped[EventKind]
    # Null for a statewide event.
    chapter_id: Mapped[UUID | None] = mapped_column(ForeignKey("chapter.id"))
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    location: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    # The limit on RSVPs, or null for no limit.
    capacity: Mapped[int | None]
    # False only for a convention that is still a draft.
    published: Mapped[bool] = mapped_column(default=True)
    cancelled: Mapped[bool] = mapped_column(default=False)
    # Shared by the occurrences of a weekly repeat.
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    # The number of weeks since the first occurrence.
    week_index: Mapped[int] = mapped_column(default=0)
    # Rises with every edit, so that a stale editor cannot overwrite a newer one unawares.
    revision: Mapped[int] = mapped_column(default=0)


class Rsvp(Model):
    __tablename__ = "rsvp"
    __table_args__ = (Index(None, "event_id", "created_at"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("event.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class TablingSlot(Record):
    """One shift of a tabling event."""

    __tablename__ = "tabling_slot"
    __table_args__ = (CheckConstraint("ends_at > starts_at", name="ends_after_start"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    max_volunteers: Mapped[int]


class Volunteer(Model):
    __tablename__ = "volunteer"

    slot_id: Mapped[UUID] = mapped_column(
        ForeignKey("tabling_slot.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
