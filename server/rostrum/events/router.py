from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember, Leader
from rostrum.context import RequestContext
from rostrum.events import attendance, detail, editing, join_links, listing
from rostrum.events.schemas import (
    CommitmentList,
    EventCancellation,
    EventCreate,
    EventFilter,
    EventRead,
    EventSummary,
    EventUpdate,
    JoinLinkRead,
)
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page, PageQuery

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(
    context: RequestContext,
    viewer: ActiveMember,
    page: PageQuery,
    event_filter: Annotated[EventFilter, Query(alias="filter")] = EventFilter.ALL,
    past: bool = False,
    chapter_id: Annotated[UUID | None, Query(alias="chapterId")] = None,
) -> Page[EventSummary]:
    return await listing.list_events(
        context, viewer, page, event_filter=event_filter, past=past, chapter_id=chapter_id
    )


@router.post("/events")
async def create_event(context: RequestContext, leader: Leader, body: EventCreate) -> EventRead:
    return await editing.create_event(context, leader, body)


@router.get("/me/commitments")
async def list_commitments(context: RequestContext, viewer: ActiveMember) -> CommitmentList:
    return await listing.list_commitments(context, viewer)


@router.get("/events/{event_id}")
async def get_event(context: RequestContext, viewer: ActiveMember, event_id: UUID) -> EventRead:
    return await detail.get_event(context, viewer, event_id)


@router.put("/events/{event_id}")
async def update_event(
    context: RequestContext, leader: Leader, event_id: UUID, body: EventUpdate
) -> EventRead:
    return await editing.update_event(context, leader, event_id, body)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    context: RequestContext, leader: Leader, event_id: UUID, body: EventCancellation
) -> EventRead:
    return await editing.cancel_event(
        context, leader, event_id, include_later_weeks=body.include_later_weeks
    )


@router.get("/events/{event_id}/attendees")
async def list_event_attendees(
    context: RequestContext,
    viewer: ActiveMember,
    event_id: UUID,
    page: PageQuery,
    slot_id: Annotated[UUID | None, Query(alias="slotId")] = None,
) -> Page[ProfileSummary]:
    return await listing.list_attendees(context, viewer, event_id, slot_id, page)


@router.put("/events/{event_id}/rsvp")
async def add_rsvp(context: RequestContext, member: ActiveMember, event_id: UUID) -> EventRead:
    return await attendance.add_rsvp(context, member, event_id)


@router.delete("/events/{event_id}/rsvp")
async def withdraw_rsvp(context: RequestContext, member: ActiveMember, event_id: UUID) -> EventRead:
    return await attendance.withdraw_rsvp(context, member, event_id)


@router.put("/events/{event_id}/slots/{slot_id}/signup")
async def add_volunteer(
    context: RequestContext, member: ActiveMember, event_id: UUID, slot_id: UUID
) -> EventRead:
    return await attendance.add_volunteer(context, member, event_id, slot_id)


@router.delete("/events/{event_id}/slots/{slot_id}/signup")
async def withdraw_volunteer(
    context: RequestContext, member: ActiveMember, event_id: UUID, slot_id: UUID
) -> EventRead:
    return await attendance.withdraw_volunteer(context, member, event_id, slot_id)


@router.get("/chapters/{chapter_id}/join-link")
async def get_join_link(context: RequestContext, chapter_id: UUID) -> JoinLinkRead:
    return await join_links.get_join_link(context, chapter_id)
