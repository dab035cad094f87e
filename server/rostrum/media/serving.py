"""Decides whether a signed URL still gives access to its file."""

import hmac
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.foreign_keys import list_foreign_keys
from rostrum.media.models import Media
from rostrum.media.storage import get_content_path, get_thumbnail_path
from rostrum.media.urls import compute_signature
from rostrum.moderation.models import Report
from rostrum.moderation.visibility import match_hidden_from_everyone


@dataclass
class MediaQuery:
    expires: int
    signature: str
    thumbnail: bool = False
    review: bool = False


@cache
def match_visible_media() -> ColumnElement[bool]:
    """Match new uploads, and media with a parent that is neither hidden nor a report's copy."""
    visible_parents = [
        exists().where(key.parent == Media.id, ~match_hidden_from_everyone(key.parent.table.c.id))
        for key in list_foreign_keys(Media)
        if key.parent.table is not Report.__table__
    ]
    return or_(~Media.was_attached, *visible_parents)


def has_valid_signature(context: Context, media_id: UUID, query: MediaQuery) -> bool:
    expected = compute_signature(context.settings, media_id, query.expires, query.review)
    is_authentic = hmac.compare_digest(expected.encode(), query.signature.encode())
    return is_authentic and query.expires > get_current_time().timestamp()


async def get_served_file(context: Context, media_id: UUID, query: MediaQuery) -> tuple[Path, str]:
    """Return the path and MIME type."""
    if not has_valid_signature(context, media_id, query):
        raise NotFoundError("Media", media_id)
    statement = select(Media).where(Media.id == media_id)
    media = await context.session.scalar(
        statement if query.review else statement.where(match_visible_media())
    )
    get_path = get_thumbnail_path if query.thumbnail else get_content_path
    path = get_path(context.settings, media_id)
    if media is None or not path.is_file():
        raise NotFoundError("Media", media_id)
    return path, media.mime_type
