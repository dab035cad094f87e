from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Model, Record


class ChannelKind(StrEnum):
    CHAPTER = "chapter"
    STATE_BOARD = "state_board"
    STATEWIDE = "statewide"
    COMMITTEE = "committee"
    DM = "dm"
    GROUP = "group"


# Only the members of these conversations know that they exist.
PRIVATE_KINDS = (ChannelKind.DM, ChannelKind.GROUP)


class Channel(Record):
    __tablename__ = "channel"
    __table_args__ = (
        UniqueConstraint("chapter_id", "name"),
        Index("uq_channel_public_name", "name", unique=True, postgresql_where=text("public")),
    )

    kind: Mapped[ChannelKind] = mapped_column(index=True)
    chapter_id: Mapped[UUID | None] = mapped_column(ForeignKey("chapter.id"))
    # Empty for a DM and for an unnamed group, which the app titles after their members.
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="", server_default="")
    public: Mapped[bool] = mapped_column(default=False)
    # Only state officers post in a read-only channel.
    read_only: Mapped[bool] = mapped_column(default=False)
    # An archived channel keeps its members and history, and accepts no posts.
    archived: Mapped[bool] = mapped_column(default=False, server_default=false())
    # For a DM, `build_pair_key` of its two members: one DM per pair.
    pair_key: Mapped[str | None] = mapped_column(unique=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    # The sequence of the newest message.
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # Rises with every change to one of the channel's messages.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def is_private(self) -> bool:
        return self.kind in PRIVATE_KINDS


class ChannelMember(Model):
    __tablename__ = "channel_member"

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channel.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    muted: Mapped[bool] = mapped_column(default=False, server_default=false())
