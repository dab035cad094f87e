from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rostrum.clock import get_current_time
from rostrum.database import Record


class QueuedEmail(Record):
    """An email that awaits delivery. The row is deleted once it is sent or has expired."""

    __tablename__ = "queued_email"

    recipient: Mapped[str] = mapped_column(index=True)
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    expires_at: Mapped[datetime]
