from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.responses import FileResponse

from rostrum.accounts.authentication import UnsuspendedProfile
from rostrum.context import RequestContext
from rostrum.media import serving, uploads
from rostrum.media.schemas import UploadPurpose, UploadRead

FILE_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}

open_router = APIRouter(tags=["media"])


@open_router.post("/media", status_code=201)
async def upload_media(
    context: RequestContext,
    uploader: UnsuspendedProfile,
    file: UploadFile,
    purpose: UploadPurpose | None = None,
) -> UploadRead:
    return await uploads.receive_upload(context, uploader, file.file, purpose)


@open_router.get("/media/{media_id}", response_class=FileResponse)
async def download_media(
    context: RequestContext, media_id: UUID, query: Annotated[serving.MediaQuery, Depends()]
) -> FileResponse:
    """The signature authorizes the request, because an image element sends no bearer token."""
    path, mime_type = await serving.get_served_file(context, media_id, query)
    return FileResponse(path, media_type=mime_type, headers=FILE_HEADERS)
