from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.database import Model, Record
from rostrum.members.models import Profile


def build_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text_trigram",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


class ForumCategory(Record):
    __tablename__ = "forum_category"

    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True), unique=True
    )
    position: Mapped[int]


class ForumThread(Record):
    __tablename__ = "forum_thread"
    __table_args__ = (
        Index(None, "pinned", "last_reply_at", "id"),
        Index(None, "category_id", "pinned", "last_reply_at", "id"),
        build_search_index("forum_thread"),
    )

    category_id: Mapped[UUID] = mapped_column(ForeignKey("forum_category.id"))
    title: Mapped[str]
    body: Mapped[str]
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(title || ' ' || body)", persisted=True), deferred=True
    )
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    pinned: Mapped[bool] = mapped_column(default=False)
    locked: Mapped[bool] = mapped_column(default=False)
    # Equals `created_at` while the thread has no reply.
    last_reply_at: Mapped[datetime] = mapped_column(index=True)
    edited_at: Mapped[datetime | None]

    category: Mapped[ForumCategory] = relationship(lazy="raise")
    author: Mapped[Profile | None] = relationship(lazy="raise")


class ForumReply(Record):
    __tablename__ = "forum_reply"
    __table_args__ = (
        Index(None, "thread_id", "created_at", "id"),
        build_search_index("forum_reply"),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("forum_thread.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    body: Mapped[str]
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(body)", persisted=True), deferred=True
    )
    edited_at: Mapped[datetime | None]

    thread: Mapped[ForumThread] = relationship(lazy="raise")
    author: Mapped[Profile | None] = relationship(lazy="raise")


class ForumVisit(Model):
    """When a member last opened the thread list. The forum badge counts activity after it."""

    __tablename__ = "forum_visit"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True
    )
    visited_at: Mapped[datetime]


class ThreadVisit(Model):
    """When a member last opened a thread. Activity after it marks the thread as unread."""

    __tablename__ = "thread_visit"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True
    )
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("forum_thread.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    visited_at: Mapped[datetime]
