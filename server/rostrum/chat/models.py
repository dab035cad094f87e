from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Model, Record


class ChannelKind(StrEnum):
    CHAPTER = "chapter"
    STATE_BOARD = "state_board"
    STATEWIDE = "statewide"
    COMMITTEE = "committee"
    DM = "dm"
    GROUP = "group"


class Channel(Record):
    __tablename__ = "channel"

    kind: Mapped[ChannelKind]
    chapter_id: Mapped[UUID | None] = mapped_column(ForeignKey("chapter.id"), index=True)
    name: Mapped[str]
    public: Mapped[bool] = mapped_column(default=False)
    # Only state officers post in a read-only channel.
    read_only: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    # The sequence of the newest message.
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # Rises with every change to one of the channel's messages.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class ChannelMember(Model):
    __tablename__ = "channel_member"

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channel.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
