from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class CustomEmoji(Record):
    """Messages and reactions refer to it as `:shortcode:`, which remains after its deletion."""

    __tablename__ = "custom_emoji"

    shortcode: Mapped[str] = mapped_column(unique=True)
    image_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
