"""Link previews and their cache."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import delete, or_, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ApiError
from rostrum.foreign_keys import list_foreign_keys, match_referenced_rows
from rostrum.media.conversion import THUMBNAIL_EDGE, convert_to_jpeg
from rostrum.media.models import Media
from rostrum.media.references import build_image
from rostrum.media.uploads import store_converted_file
from rostrum.members.models import Profile
from rostrum.previews.address_guard import FetchError
from rostrum.previews.fetching import download_url
from rostrum.previews.models import LinkPreview
from rostrum.previews.parsing import parse_page
from rostrum.previews.schemas import LinkPreviewRead, PreviewLookupRead
from rostrum.previews.web_client import WebClient
from rostrum.rate_limits import RateLimit, count_attempt

MAX_URL_LENGTH = 2000
MAX_PAGE_BYTES = 2 * 1024 * 1024
MAX_IMAGE_BYTES = 5 * 1024 * 1024
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
SUCCESS_LIFETIME = timedelta(days=1)
FAILURE_LIFETIME = timedelta(minutes=10)
# Longer than SUCCESS_LIFETIME, so that a row is never deleted during a cache hit.
RETENTION = timedelta(days=2)
PREVIEW_REQUESTS = RateLimit("preview", max_attempts=60, window=timedelta(minutes=1))

parsing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="html")


async def find_cached_preview(context: Context, url: str) -> LinkPreview | None:
    now = get_current_time()
    is_fresh = or_(
        LinkPreview.created_at > now - FAILURE_LIFETIME,
        (LinkPreview.created_at > now - SUCCESS_LIFETIME) & (LinkPreview.title != ""),
    )
    return await context.session.scalar(
        select(LinkPreview)
        .where(LinkPreview.url == url, is_fresh)
        .order_by(LinkPreview.created_at.desc())
        .limit(1)
    )


async def fetch_image(context: Context, client: WebClient, url: str) -> Media | None:
    """Copy the image to our own media, so that a reader's device never contacts the site."""
    try:
        download = await download_url(client, url, "image/", MAX_IMAGE_BYTES)
        return await store_converted_file(
            context, None, lambda: convert_to_jpeg(download.content, THUMBNAIL_EDGE, IMAGE_FORMATS)
        )
    except (FetchError, ApiError):
        return None


async def fetch_preview(context: Context, client: WebClient, url: str) -> LinkPreview:
    await context.release_connection()
    try:
        page = await download_url(client, url, "text/html", MAX_PAGE_BYTES)
    except FetchError:
        return LinkPreview(url=url, host="", title="", description="")
    metadata = await asyncio.get_running_loop().run_in_executor(parsing_executor, parse_page, page)
    preview = LinkPreview(
        url=url,
        # The ASCII form, because a Unicode host name can imitate another.
        host=page.url.raw_host.decode().removeprefix("www."),
        title=metadata.title,
        description=metadata.description,
    )
    image_url = metadata.image_url if metadata.title else None
    if image_url and (image := await fetch_image(context, client, image_url)):
        image.was_attached = True
        preview.image_id = image.id
    return preview


async def look_up_preview(context: Context, url: str) -> LinkPreview | None:
    """Return the preview of `url`, or None for a plain link.

    A cache miss commits the work so far, and can take twice FETCH_TIMEOUT_SECONDS.
    """
    client = context.runtime.services.web_client
    if client is None or len(url) > MAX_URL_LENGTH:
        return None
    preview = await find_cached_preview(context, url)
    if preview is None:
        preview = await fetch_preview(context, client, url)
        context.session.add(preview)
        await context.session.flush()
    return preview if preview.title else None


def build_link_preview(
    context: Context, preview: LinkPreview | None, image: Media | None
) -> LinkPreviewRead | None:
    """`image` is the row that `preview.image_id` refers to."""
    if preview is None:
        return None
    return LinkPreviewRead(
        url=preview.url,
        host=preview.host,
        title=preview.title,
        description=preview.description,
        image=build_image(context, image),
    )


async def request_preview(context: Context, member: Profile, url: str) -> PreviewLookupRead:
    await count_attempt(context, PREVIEW_REQUESTS, member.id)
    preview = await look_up_preview(context, url)
    image_id = preview.image_id if preview else None
    image = await context.session.get(Media, image_id) if image_id else None
    return PreviewLookupRead(preview=build_link_preview(context, preview, image))


async def delete_expired_previews(context: Context) -> None:
    await context.session.execute(
        delete(LinkPreview).where(
            LinkPreview.created_at < get_current_time() - RETENTION,
            ~match_referenced_rows(list_foreign_keys(LinkPreview)),
        )
    )
