from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record
from rostrum.members.models import Standing


class Invitation(Record):
    """An imported address with no account. Its owner is approved on confirming it."""

    __tablename__ = "invitation"
    __table_args__ = (Index(None, "chapter_id", "name", "id"),)

    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapter.id"))
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    grad_year: Mapped[int | None]
    standing: Mapped[Standing]
    invited_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
