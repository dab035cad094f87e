from datetime import datetime
from uuid import UUID

from pydantic import Field

from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import RequestSchema, Schema, TrimmedText

MAX_CATEGORY_COUNT = 30


class ForumCategoryContent(RequestSchema):
    name: TrimmedText = Field(min_length=1, max_length=30)


class ForumCategoryOrder(RequestSchema):
    category_ids: list[UUID] = Field(max_length=MAX_CATEGORY_COUNT)


class ForumCategoryRead(Schema):
    id: UUID
    name: str
    position: int


class ForumCategoryUsage(ForumCategoryRead):
    thread_count: int


class ThreadContent(RequestSchema):
    category_id: UUID
    title: TrimmedText = Field(min_length=1, max_length=120)
    body: TrimmedText = Field(min_length=1, max_length=10_000)


class ThreadModeration(RequestSchema):
    """A null or omitted field is unchanged."""

    pinned: bool | None = None
    locked: bool | None = None


class ThreadSummary(Schema):
    id: UUID
    category: ForumCategoryRead
    title: str
    excerpt: str
    author: ProfileSummary | None
    pinned: bool
    locked: bool
    unread: bool
    reply_count: int
    last_reply_at: datetime


class ThreadRead(ThreadSummary):
    body: str
    can_reply: bool
    can_edit: bool
    can_delete: bool
    created_at: datetime
    edited_at: datetime | None


class ForumReplyContent(RequestSchema):
    body: TrimmedText = Field(min_length=1, max_length=4000)


class ForumReplyRead(Schema):
    id: UUID
    thread_id: UUID
    author: ProfileSummary | None
    body: str
    can_edit: bool
    can_delete: bool
    created_at: datetime
    edited_at: datetime | None


class ForumUnreadCount(Schema):
    count: int
