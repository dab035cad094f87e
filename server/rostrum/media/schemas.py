from enum import StrEnum
from uuid import UUID

from rostrum.schemas import Schema


class UploadPurpose(StrEnum):
    IMAGE = "image"
    FILE = "file"
    EMOJI = "emoji"


class UploadRead(Schema):
    """`thumbnailUrl`, `width` and `height` are null for a PDF."""

    id: UUID
    url: str
    mime_type: str
    size_bytes: int
    thumbnail_url: str | None
    width: int | None
    height: int | None
