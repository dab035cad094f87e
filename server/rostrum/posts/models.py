from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.database import Model, Record
from rostrum.media.models import Media
from rostrum.members.models import Profile


class PostScope(StrEnum):
    CHAPTER = "chapter"
    STATE = "state"
    PROFILE = "profile"


class Post(Record):
    """Chapter news, a state announcement, or an entry in its author's profile feed."""

    __tablename__ = "post"
    __table_args__ = (
        Index(None, "scope", "created_at", "id"),
        Index(None, "chapter_id", "created_at", "id"),
        Index(None, "author_id", "scope", "created_at", "id"),
        CheckConstraint("(scope = 'chapter') = (chapter_id IS NOT NULL)", name="chapter_scope"),
    )

    scope: Mapped[PostScope]
    chapter_id: Mapped[UUID | None] = mapped_column(ForeignKey("chapter.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profile.id", ondelete="CASCADE"))
    text: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    edited_at: Mapped[datetime | None]

    author: Mapped[Profile] = relationship(lazy="raise")
    image: Mapped[Media | None] = relationship(lazy="raise")


class PostLike(Model):
    __tablename__ = "post_like"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("post.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Comment(Record):
    __tablename__ = "comment"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]

    post: Mapped[Post] = relationship(lazy="raise")
    author: Mapped[Profile] = relationship(lazy="raise")
