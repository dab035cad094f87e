from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from rostrum.accounts.authentication import Leader
from rostrum.context import RequestContext
from rostrum.roster.importing import applying, preview
from rostrum.roster.importing.schemas import ImportOptions, ImportPreviewRead, ImportResultRead

router = APIRouter()

OptionsQuery = Annotated[ImportOptions, Query()]


@router.post("/roster/import/preview")
async def preview_roster_import(
    context: RequestContext, leader: Leader, file: UploadFile, options: OptionsQuery
) -> ImportPreviewRead:
    return await preview.preview_import(context, leader, await file.read(), options)


@router.post("/roster/import")
async def import_roster(
    context: RequestContext, leader: Leader, file: UploadFile, options: OptionsQuery
) -> ImportResultRead:
    return await applying.import_roster(context, leader, await file.read(), options)
