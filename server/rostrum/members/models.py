from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.chapters.models import Chapter
from rostrum.clock import get_current_time
from rostrum.database import Record


class Role(StrEnum):
    MEMBER = "member"
    CHAPTER_OFFICER = "chapter_officer"
    CHAPTER_PRESIDENT = "chapter_president"
    STATE_OFFICER = "state_officer"


class Status(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Standing(StrEnum):
    GOOD = "good"
    LAPSED = "lapsed"
    PROBATION = "probation"


ROLE_RANK = (
    "CASE role WHEN 'state_officer' THEN 0 WHEN 'chapter_president' THEN 1 "
    "WHEN 'chapter_officer' THEN 2 ELSE 3 END"
)


class Profile(Record):
    """An account. Deleting the row cascades to what the member owns and anonymizes the rest."""

    __tablename__ = "profile"
    __table_args__ = (
        Index(None, "search_name", "id"),
        Index(None, "role_rank", "search_name", "id"),
        Index(None, "chapter_id", "status"),
        Index(None, "status", "applied_at", "id"),
        Index(
            "ix_profile_search_name_trigram",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(
            "ix_profile_email_trigram",
            "email",
            postgresql_using="gin",
            postgresql_ops={"email": "gin_trgm_ops"},
        ),
    )

    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Text(collation="C"), Computed("normalize_search_text(name)", persisted=True)
    )
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapter.id"))
    role: Mapped[Role] = mapped_column(default=Role.MEMBER, index=True)
    # Sorts leaders first. A column, so that an index serves a statewide channel's member list.
    role_rank: Mapped[int] = mapped_column(Computed(ROLE_RANK, persisted=True), deferred=True)
    status: Mapped[Status] = mapped_column(default=Status.PENDING)
    # The leader's reason for a rejection or suspension.
    status_reason: Mapped[str | None]
    standing: Mapped[Standing] = mapped_column(default=Standing.GOOD, index=True)
    # Null only for the officer that `bootstrap` creates.
    grad_year: Mapped[int | None]
    bio: Mapped[str] = mapped_column(default="")
    avatar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    banner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    applied_at: Mapped[datetime] = mapped_column(default=get_current_time)
    approved_at: Mapped[datetime | None]

    chapter: Mapped[Chapter] = relationship(foreign_keys=[chapter_id], lazy="raise")

    @property
    def is_leader(self) -> bool:
        return self.role != Role.MEMBER

    @property
    def is_state_officer(self) -> bool:
        return self.role == Role.STATE_OFFICER

    def can_lead_chapter(self, chapter_id: UUID | None) -> bool:
        return self.is_state_officer or (self.is_leader and self.chapter_id == chapter_id)

    def can_read_chapter(self, chapter_id: UUID | None) -> bool:
        return self.is_state_officer or self.chapter_id == chapter_id
