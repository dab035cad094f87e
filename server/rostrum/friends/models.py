from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Model, Record


def build_pair_key(first_id: UUID, second_id: UUID) -> str:
    """Return a key for two profile ids that does not depend on their order."""
    return ":".join(sorted([str(first_id), str(second_id)]))


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Record):
    __tablename__ = "friendship"
    __table_args__ = (CheckConstraint("from_id <> to_id", "distinct_profiles"),)

    from_id: Mapped[UUID] = mapped_column(ForeignKey("profile.id", ondelete="CASCADE"), index=True)
    to_id: Mapped[UUID] = mapped_column(ForeignKey("profile.id", ondelete="CASCADE"), index=True)
    # From `build_pair_key`: one row per pair, whichever member asked.
    pair_key: Mapped[str] = mapped_column(unique=True)
    status: Mapped[FriendshipStatus] = mapped_column(default=FriendshipStatus.PENDING)


class Block(Model):
    __tablename__ = "block"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", "distinct_profiles"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )
