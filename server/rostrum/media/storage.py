"""The layout of the media directory. Every function that touches a file blocks."""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from rostrum.config import Settings
from rostrum.media.conversion import EncodedFile


def get_content_path(settings: Settings, media_id: UUID) -> Path:
    return settings.media_directory / media_id.hex[:2] / media_id.hex


def get_thumbnail_path(settings: Settings, media_id: UUID) -> Path:
    return get_content_path(settings, media_id).with_suffix(".thumbnail")


def write_files(settings: Settings, media_id: UUID, file: EncodedFile) -> None:
    content_path = get_content_path(settings, media_id)
    content_path.parent.mkdir(parents=True, exist_ok=True)
    content_path.write_bytes(file.content)
    if file.thumbnail:
        get_thumbnail_path(settings, media_id).write_bytes(file.thumbnail)


def delete_files(settings: Settings, media_ids: Sequence[UUID]) -> None:
    for media_id in media_ids:
        get_content_path(settings, media_id).unlink(missing_ok=True)
        get_thumbnail_path(settings, media_id).unlink(missing_ok=True)
