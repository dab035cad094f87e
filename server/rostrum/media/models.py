from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class Media(Record):
    """An uploaded file. It is in use while a foreign key refers to it."""

    __tablename__ = "media"

    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    # Null for a PDF.
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Distinguishes an upload whose parent was deleted from one that has no parent yet.
    was_attached: Mapped[bool] = mapped_column(default=False, server_default=false())
