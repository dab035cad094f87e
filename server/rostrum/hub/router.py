from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.hub import notes, resources
from rostrum.hub.schemas import (
    MeetingNoteCreate,
    MeetingNoteRead,
    MeetingNoteSummary,
    MeetingNoteUpdate,
    ResourceContent,
    ResourceRead,
)
from rostrum.pagination import Page, PageQuery
from rostrum.schemas import SearchQuery

router = APIRouter(tags=["hub"])


@router.get("/chapters/{chapter_id}/notes")
async def list_meeting_notes(
    context: RequestContext,
    viewer: ActiveMember,
    chapter_id: UUID,
    page: PageQuery,
    query: SearchQuery = "",
) -> Page[MeetingNoteSummary]:
    return await notes.list_notes(context, viewer, chapter_id, query, page)


@router.post("/chapters/{chapter_id}/notes")
async def create_meeting_note(
    context: RequestContext, viewer: ActiveMember, chapter_id: UUID, body: MeetingNoteCreate
) -> MeetingNoteRead:
    return await notes.create_note(context, viewer, chapter_id, body)


@router.get("/notes/{note_id}")
async def get_meeting_note(
    context: RequestContext, viewer: ActiveMember, note_id: UUID
) -> MeetingNoteRead:
    return await notes.load_note(context, viewer, note_id)


@router.put("/notes/{note_id}")
async def update_meeting_note(
    context: RequestContext, viewer: ActiveMember, note_id: UUID, body: MeetingNoteUpdate
) -> MeetingNoteRead:
    return await notes.update_note(context, viewer, note_id, body)


@router.delete("/notes/{note_id}", status_code=204)
async def delete_meeting_note(context: RequestContext, viewer: ActiveMember, note_id: UUID) -> None:
    await notes.delete_note(context, viewer, note_id)


@router.get("/chapters/{chapter_id}/resources")
async def list_resources(
    context: RequestContext,
    viewer: ActiveMember,
    chapter_id: UUID,
    page: PageQuery,
    query: SearchQuery = "",
) -> Page[ResourceRead]:
    return await resources.list_resources(context, viewer, chapter_id, query, page)


@router.post("/chapters/{chapter_id}/resources")
async def create_resource(
    context: RequestContext, viewer: ActiveMember, chapter_id: UUID, body: ResourceContent
) -> ResourceRead:
    return await resources.create_resource(context, viewer, chapter_id, body)


@router.get("/resources/{resource_id}")
async def get_resource(
    context: RequestContext, viewer: ActiveMember, resource_id: UUID
) -> ResourceRead:
    return await resources.load_resource(context, viewer, resource_id)


@router.put("/resources/{resource_id}")
async def update_resource(
    context: RequestContext, viewer: ActiveMember, resource_id: UUID, body: ResourceContent
) -> ResourceRead:
    return await resources.update_resource(context, viewer, resource_id, body)


@router.delete("/resources/{resource_id}", status_code=204)
async def delete_resource(context: RequestContext, viewer: ActiveMember, resource_id: UUID) -> None:
    await resources.delete_resource(context, viewer, resource_id)
