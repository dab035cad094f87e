from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from rostrum.media.references import ImageRead
from rostrum.members.schemas import ProfileSummary
from rostrum.posts.models import PostScope
from rostrum.schemas import RequestSchema, Schema, TrimmedText


class PostContent(RequestSchema):
    """A post needs `text`, an image or both."""

    text: TrimmedText = Field(max_length=2000)
    image_id: UUID | None = None

    @model_validator(mode="after")
    def require_text_or_image(self) -> Self:
        if not self.text and self.image_id is None:
            raise ValueError("text must not be empty when imageId is null")
        return self


class PostCreate(PostContent):
    """`chapterId` applies to the chapter scope, and defaults to the author's chapter."""

    scope: PostScope
    chapter_id: UUID | None = None


class PostRead(Schema):
    id: UUID
    scope: PostScope
    chapter_id: UUID | None
    author: ProfileSummary
    text: str
    image: ImageRead | None
    like_count: int
    liked: bool
    comment_count: int
    can_edit: bool
    can_delete: bool
    created_at: datetime
    edited_at: datetime | None


class CommentCreate(RequestSchema):
    text: TrimmedText = Field(min_length=1, max_length=1000)


class CommentRead(Schema):
    id: UUID
    post_id: UUID
    author: ProfileSummary
    text: str
    can_delete: bool
    created_at: datetime
