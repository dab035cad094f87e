from sqlalchemy.orm import Mapped

from rostrum.database import Record


class RealtimeEvent(Record):
    """A payload that exceeds the NOTIFY limit, kept until every process has read it."""

    __tablename__ = "realtime_event"

    payload: Mapped[str]
