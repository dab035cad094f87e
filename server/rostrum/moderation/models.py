from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.database import Record
from rostrum.media.models import Media
from rostrum.members.models import Profile


class TargetType(StrEnum):
    MESSAGE = "message"
    POST = "post"
    COMMENT = "comment"
    THREAD = "thread"
    REPLY = "reply"
    PROFILE = "profile"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    SPAM = "spam"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ESCALATED = "escalated"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportCase(Record):
    """The reports on one target, which leaders review together.

    A target has at most one unresolved case. A report that follows a resolution opens a new one.
    """

    __tablename__ = "report_case"
    __table_args__ = (
        Index(None, "target_id", unique=True, postgresql_where=text("resolved_at IS NULL")),
        Index(None, "chapter_id", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    target_type: Mapped[TargetType]
    # Has no foreign key, because the case outlives its target.
    target_id: Mapped[UUID]
    # The author of the target, or the owner of a reported profile.
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    # The chapter whose leaders handle the case. Null leaves it to state officers.
    chapter_id: Mapped[UUID | None] = mapped_column(ForeignKey("chapter.id"))
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    # Whether the case has enough reporters to hide the target from everyone.
    hidden: Mapped[bool] = mapped_column(default=False)
    handled_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    resolved_at: Mapped[datetime | None]

    subject: Mapped[Profile | None] = relationship(foreign_keys=[subject_id], lazy="raise")
    handler: Mapped[Profile | None] = relationship(foreign_keys=[handled_by], lazy="raise")


class Report(Record):
    """One member's report, with a copy of the target as that member saw it."""

    __tablename__ = "report"
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"),)

    case_id: Mapped[UUID] = mapped_column(ForeignKey("report_case.id", ondelete="CASCADE"))
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    note: Mapped[str]
    # A profile's name, a thread's title, or the channel or thread that holds the target.
    copy_title: Mapped[str]
    copy_text: Mapped[str]
    # The target's image, or a profile's avatar.
    copy_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    copy_banner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )

    case: Mapped[ReportCase] = relationship(lazy="raise")
    reporter: Mapped[Profile | None] = relationship(lazy="raise")
    copy_image: Mapped[Media | None] = relationship(foreign_keys=[copy_image_id], lazy="raise")
    copy_banner: Mapped[Media | None] = relationship(foreign_keys=[copy_banner_id], lazy="raise")
