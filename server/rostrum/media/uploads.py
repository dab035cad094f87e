"""Validates, converts and stores files."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import BinaryIO

from rostrum.context import Context
from rostrum.errors import TooLargeError
from rostrum.media.conversion import EncodedFile, convert_to_jpeg, convert_to_png
from rostrum.media.models import Media
from rostrum.media.schemas import UploadPurpose, UploadRead
from rostrum.media.storage import write_files
from rostrum.media.urls import sign_media_url, sign_thumbnail_url
from rostrum.members.models import Profile, Status
from rostrum.rate_limits import RateLimit, count_attempt

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_FILE_BYTES = 20 * 1024 * 1024
IMAGE_EDGE = 2560
FILE_EDGE = 4096
EMOJI_EDGE = 128
PDF_SIGNATURE = b"%PDF-"

MEMBER_UPLOADS = RateLimit("upload", max_attempts=200, window=timedelta(hours=1))
# Anyone can become an applicant, and needs only an avatar and a banner.
APPLICANT_UPLOADS = RateLimit("applicant_upload", max_attempts=20, window=timedelta(days=1))

conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


def convert_upload(file: BinaryIO, purpose: UploadPurpose | None) -> EncodedFile:
    """The content decides the type, never the name. A null `purpose` accepts an image or a PDF."""
    content = file.read(MAX_FILE_BYTES + 1)
    is_pdf = content.startswith(PDF_SIGNATURE)
    is_file = purpose == UploadPurpose.FILE or (purpose is None and is_pdf)
    max_bytes = MAX_FILE_BYTES if is_file else MAX_IMAGE_BYTES
    if len(content) > max_bytes:
        raise TooLargeError("too_large", f"file exceeds {max_bytes} bytes")
    if is_file and is_pdf:
        return EncodedFile("application/pdf", content)
    if purpose == UploadPurpose.EMOJI:
        return convert_to_png(content, EMOJI_EDGE)
    return convert_to_jpeg(content, FILE_EDGE if is_file else IMAGE_EDGE)


async def store_converted_file(
    context: Context, uploader: Profile | None, convert_file: Callable[[], EncodedFile]
) -> Media:
    """Run `convert_file` off the event loop and store its result. Commits the work so far."""
    await context.release_connection()
    file = await asyncio.get_running_loop().run_in_executor(conversion_executor, convert_file)
    media = Media(
        uploader_id=uploader.id if uploader else None,
        mime_type=file.mime_type,
        size_bytes=len(file.content),
        width=file.width,
        height=file.height,
    )
    context.session.add(media)
    # The row is committed first, so that the cleanup job can find every file.
    await context.release_connection()
    await asyncio.to_thread(write_files, context.settings, media.id, file)
    return media


async def store_upload(
    context: Context, uploader: Profile, file: BinaryIO, purpose: UploadPurpose | None = None
) -> Media:
    return await store_converted_file(context, uploader, lambda: convert_upload(file, purpose))


async def receive_upload(
    context: Context, uploader: Profile, file: BinaryIO, purpose: UploadPurpose | None
) -> UploadRead:
    limit = MEMBER_UPLOADS if uploader.status == Status.ACTIVE else APPLICANT_UPLOADS
    await count_attempt(context, limit, uploader.id)
    media = await store_upload(context, uploader, file, purpose)
    return UploadRead(
        id=media.id,
        url=sign_media_url(context.settings, media.id),
        mime_type=media.mime_type,
        size_bytes=media.size_bytes,
        thumbnail_url=sign_thumbnail_url(context.settings, media.id) if media.width else None,
        width=media.width,
        height=media.height,
    )
