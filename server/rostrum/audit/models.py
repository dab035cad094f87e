from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class AuditEntry(Record):
    """One leader action. Members appear only by id, so account deletion anonymizes the entry."""

    __tablename__ = "audit_entry"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "action", "created_at", "id"),
    )

    action: Mapped[str]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    # An enum value, a title or an amount, depending on `action`.
    detail: Mapped[str]
    # The leader's free text. It may name the subject, so account deletion erases it.
    note: Mapped[str] = mapped_column(default="")
