from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import SignedInProfile, StateOfficer
from rostrum.context import RequestContext
from rostrum.pagination import Page, PageQuery
from rostrum.support import service
from rostrum.support.models import SupportStatus
from rostrum.support.schemas import (
    SupportCountRead,
    SupportReplyCreate,
    SupportReplyRead,
    SupportTicketCreate,
    SupportTicketRead,
)

open_router = APIRouter(tags=["support"])


@open_router.get("/support/tickets")
async def list_own_support_tickets(
    context: RequestContext, viewer: SignedInProfile, page: PageQuery
) -> Page[SupportTicketRead]:
    return await service.list_own_tickets(context, viewer, page)


@open_router.post("/support/tickets")
async def create_support_ticket(
    context: RequestContext, viewer: SignedInProfile, body: SupportTicketCreate
) -> SupportTicketRead:
    return await service.create_ticket(context, viewer, body)


@open_router.get("/support/tickets/{ticket_id}")
async def get_support_ticket(
    context: RequestContext, viewer: SignedInProfile, ticket_id: UUID
) -> SupportTicketRead:
    return await service.get_ticket(context, viewer, ticket_id)


@open_router.get("/support/tickets/{ticket_id}/replies")
async def list_support_replies(
    context: RequestContext, viewer: SignedInProfile, ticket_id: UUID, page: PageQuery
) -> Page[SupportReplyRead]:
    return await service.list_replies(context, viewer, ticket_id, page)


@open_router.post("/support/tickets/{ticket_id}/replies")
async def create_support_reply(
    context: RequestContext, viewer: SignedInProfile, ticket_id: UUID, body: SupportReplyCreate
) -> SupportReplyRead:
    return await service.create_reply(context, viewer, ticket_id, body.text)


@open_router.post("/support/tickets/{ticket_id}/close")
async def close_support_ticket(
    context: RequestContext, viewer: SignedInProfile, ticket_id: UUID
) -> SupportTicketRead:
    return await service.close_ticket(context, viewer, ticket_id)


@open_router.get("/support/queue")
async def list_support_queue(
    context: RequestContext,
    officer: StateOfficer,
    page: PageQuery,
    status: SupportStatus = SupportStatus.OPEN,
) -> Page[SupportTicketRead]:
    return await service.list_queue(context, status, page)


@open_router.get("/support/queue/count")
async def count_open_support_tickets(
    context: RequestContext, officer: StateOfficer
) -> SupportCountRead:
    return await service.count_open_tickets(context)
