from fastapi import APIRouter

from rostrum.chapters import service
from rostrum.chapters.schemas import ChapterRead
from rostrum.context import RequestContext
from rostrum.pagination import Page

open_router = APIRouter(tags=["chapters"])


@open_router.get("/chapters")
async def list_chapters(context: RequestContext) -> Page[ChapterRead]:
    return await service.list_active_chapters(context)
