from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.database import Record
from rostrum.media.models import Media
from rostrum.members.models import Profile


class MeetingNote(Record):
    __tablename__ = "meeting_note"
    __table_args__ = (Index(None, "chapter_id", "meeting_date", "created_at", "id"),)

    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapter.id"))
    title: Mapped[str]
    meeting_date: Mapped[date]
    body: Mapped[str]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    edited_at: Mapped[datetime | None]
    # Increases with each edit, so that a leader cannot overwrite an edit that they have not seen.
    revision: Mapped[int] = mapped_column(default=1)

    author: Mapped[Profile | None] = relationship(lazy="raise")


class Resource(Record):
    """A file or a link. It belongs to the chapter, so it outlives its uploader's account."""

    __tablename__ = "resource"
    __table_args__ = (
        Index(None, "chapter_id", "created_at", "id"),
        CheckConstraint("(file_id IS NULL) <> (link_url IS NULL)", name="file_or_link"),
    )

    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapter.id"))
    title: Mapped[str]
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    link_url: Mapped[str | None]

    file: Mapped[Media | None] = relationship(lazy="raise")
