from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.database import Record
from rostrum.members.models import Profile


class PostScope(StrEnum):
    CHAPTER = "chapter"
    STATE = "state"


class Post(Record):
    __tablename__ = "post"
    __table_args__ = (Index(None, "scope", "chapter_id", "created_at", "id"),)

    scope: Mapped[PostScope]
    chapter_id: Mapped[UUID | None] = mapped_column(ForeignKey("chapter.id"))
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]

    author: Mapped[Profile] = relationship(lazy="raise")
