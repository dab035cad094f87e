"""How other domains attach an upload and present it."""

from uuid import UUID

from rostrum.context import Context
from rostrum.errors import InvalidInputError
from rostrum.media.models import Media
from rostrum.media.urls import sign_media_url, sign_thumbnail_url
from rostrum.members.models import Profile
from rostrum.schemas import Schema


class ImageRead(Schema):
    id: UUID
    url: str
    thumbnail_url: str
    width: int
    height: int


async def get_own_upload(context: Context, uploader: Profile, media_id: UUID) -> Media:
    """Return an upload that the caller is about to attach to a row."""
    media = await context.session.get(Media, media_id)
    if media is None or media.uploader_id != uploader.id:
        raise InvalidInputError("upload_not_found", f"The caller did not upload media {media_id}")
    media.was_attached = True
    return media


async def get_own_image(context: Context, uploader: Profile, media_id: UUID) -> Media:
    media = await get_own_upload(context, uploader, media_id)
    if media.width is None:
        raise InvalidInputError("unsupported_media", f"Media {media_id} is not an image")
    return media


def build_image(
    context: Context, media: Media | None, *, for_review: bool = False
) -> ImageRead | None:
    if media is None or media.width is None or media.height is None:
        return None
    return ImageRead(
        id=media.id,
        url=sign_media_url(context.settings, media.id, for_review=for_review),
        thumbnail_url=sign_thumbnail_url(context.settings, media.id, for_review=for_review),
        width=media.width,
        height=media.height,
    )
