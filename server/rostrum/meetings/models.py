from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.clock import get_current_time
from rostrum.database import Record


class Meeting(Record):
    __tablename__ = "meeting"
    __table_args__ = (
        Index(
            "uq_meeting_live_channel_id",
            "channel_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channel.id", ondelete="CASCADE"), index=True
    )
    # Empty unless the member who started the meeting named it.
    session_name: Mapped[str]
    started_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    ended_at: Mapped[datetime | None]
    # Rises with every change to the participants, so that clients can order snapshots.
    revision: Mapped[int] = mapped_column(default=0)


class MeetingParticipant(Record):
    """One device's presence in a live meeting. Joining again creates a row with a new id.

    Signing out and account deletion set the foreign keys to null instead of deleting the row, so
    that `remove_stale_participants` finds it and tells the other participants.
    """

    __tablename__ = "meeting_participant"

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meeting.id", ondelete="CASCADE"), index=True
    )
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), unique=True
    )
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("auth_session.id", ondelete="SET NULL"), index=True
    )
    # The meeting's revision before this join. Orders the participants.
    join_revision: Mapped[int]
    microphone_on: Mapped[bool]
    camera_on: Mapped[bool]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
