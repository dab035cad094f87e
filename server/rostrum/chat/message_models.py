from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Model


class Message(Model):
    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channel.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("profile.id", ondelete="SET NULL"))
    # Chosen by the sending device, so that a retry finds the original.
    client_id: Mapped[str]
    sequence: Mapped[int] = mapped_column(BigInteger)
    # The channel's revision at this message's latest change.
    revision: Mapped[int] = mapped_column(BigInteger)
    text: Mapped[str]
    deleted: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
