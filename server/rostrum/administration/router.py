from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import StateOfficer
from rostrum.administration import chapters, settings
from rostrum.administration.schemas import (
    ChapterCreate,
    ChapterOverviewRead,
    ChapterUpdate,
    FederationSettingsRead,
    FederationSettingsUpdate,
    SetupChecklistRead,
)
from rostrum.audit.listing import AuditCategory, search_audit_log
from rostrum.audit.schemas import AuditEntryRead
from rostrum.chapters.schemas import ChapterRead
from rostrum.context import RequestContext
from rostrum.federation.service import get_federation
from rostrum.pagination import Page, PageQuery
from rostrum.schemas import SearchQuery

router = APIRouter(prefix="/administration", tags=["administration"])


@router.get("/settings")
async def get_federation_settings(
    context: RequestContext, officer: StateOfficer
) -> FederationSettingsRead:
    return FederationSettingsRead.model_validate(await get_federation(context))


@router.put("/settings")
async def update_federation_settings(
    context: RequestContext, officer: StateOfficer, body: FederationSettingsUpdate
) -> FederationSettingsRead:
    return await settings.update_settings(context, officer, body)


@router.get("/checklist")
async def get_setup_checklist(context: RequestContext, officer: StateOfficer) -> SetupChecklistRead:
    return await settings.get_checklist(context)


@router.post("/checklist/dismiss", status_code=204)
async def dismiss_setup_checklist(context: RequestContext, officer: StateOfficer) -> None:
    await settings.dismiss_checklist(context)


@router.get("/chapters")
async def list_chapter_overviews(
    context: RequestContext, officer: StateOfficer
) -> Page[ChapterOverviewRead]:
    return await chapters.list_chapter_overviews(context)


@router.post("/chapters")
async def add_chapter(
    context: RequestContext, officer: StateOfficer, body: ChapterCreate
) -> ChapterRead:
    return await chapters.add_chapter(context, officer, body)


@router.put("/chapters/{chapter_id}")
async def update_chapter(
    context: RequestContext, officer: StateOfficer, chapter_id: UUID, body: ChapterUpdate
) -> ChapterRead:
    return await chapters.update_chapter(context, officer, chapter_id, body)


@router.get("/audit-log")
async def list_audit_log(
    context: RequestContext,
    officer: StateOfficer,
    page: PageQuery,
    query: SearchQuery = "",
    category: AuditCategory | None = None,
) -> Page[AuditEntryRead]:
    return await search_audit_log(context, query, category, page)
