from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.clock import get_current_time
from rostrum.database import Record
from rostrum.members.models import Profile


class SupportStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(Record):
    __tablename__ = "support_ticket"
    __table_args__ = (
        Index(None, "opener_id", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
    )

    opener_id: Mapped[UUID] = mapped_column(ForeignKey("profile.id", ondelete="CASCADE"))
    subject: Mapped[str]
    body: Mapped[str]
    status: Mapped[SupportStatus] = mapped_column(default=SupportStatus.OPEN)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    opener: Mapped[Profile] = relationship(lazy="raise")


class SupportReply(Record):
    __tablename__ = "support_reply"
    __table_args__ = (Index(None, "ticket_id", "created_at", "id"),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_ticket.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    text: Mapped[str]
