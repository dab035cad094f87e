from datetime import datetime
from uuid import UUID

from pydantic import Field

from rostrum.members.schemas import ProfileSummary
from rostrum.posts.models import PostScope
from rostrum.schemas import RequestSchema, Schema, TrimmedText


class PostCreate(RequestSchema):
    scope: PostScope
    text: TrimmedText = Field(min_length=1, max_length=2000)


class PostRead(Schema):
    id: UUID
    scope: PostScope
    chapter_id: UUID | None
    author: ProfileSummary
    text: str
    created_at: datetime
