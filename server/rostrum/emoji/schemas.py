from datetime import datetime
from uuid import UUID

from pydantic import Field

from rostrum.schemas import RequestSchema, Schema


class CustomEmojiCreate(RequestSchema):
    shortcode: str = Field(pattern=r"^[a-z0-9_]{2,32}$")
    image_id: UUID


class CustomEmojiRead(Schema):
    id: UUID
    shortcode: str
    image_url: str
    created_by: UUID | None
    created_at: datetime
