"""State officers' routes. Each edit returns the whole convention."""

from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import StateOfficer
from rostrum.context import RequestContext
from rostrum.convention import conventions, direct_sales, payments, program, sales
from rostrum.convention.schemas import (
    AgendaItemInput,
    ConventionInput,
    ConventionRead,
    ConventionSummary,
    DirectSale,
    ManagedRegistrationRead,
    RecordedPayment,
    RefundProgress,
    RegistrationFilter,
    RegistrationRead,
    SalesTotalsRead,
    TicketTypeInput,
)
from rostrum.csv_export import CsvFileRead
from rostrum.pagination import Page, PageQuery
from rostrum.schemas import SearchQuery

router = APIRouter()


@router.get("/conventions")
async def list_conventions(
    context: RequestContext, officer: StateOfficer, page: PageQuery
) -> Page[ConventionSummary]:
    return await conventions.list_conventions(context, page)


@router.post("/conventions")
async def create_convention(
    context: RequestContext, officer: StateOfficer, body: ConventionInput
) -> ConventionRead:
    return await conventions.create_convention(context, officer, body)


@router.put("/conventions/{convention_id}")
async def update_convention(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, body: ConventionInput
) -> ConventionRead:
    return await conventions.update_convention(context, officer, convention_id, body)


@router.delete("/conventions/{convention_id}", status_code=204)
async def delete_convention_draft(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> None:
    await conventions.delete_draft(context, officer, convention_id)


@router.post("/conventions/{convention_id}/publish")
async def publish_convention(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> ConventionRead:
    return await conventions.publish_convention(context, officer, convention_id)


@router.post("/conventions/{convention_id}/cancel")
async def cancel_convention(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> ConventionRead:
    return await conventions.cancel_convention(context, officer, convention_id)


@router.post("/conventions/{convention_id}/ticket-types")
async def create_ticket_type(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, body: TicketTypeInput
) -> ConventionRead:
    return await program.create_ticket_type(context, officer, convention_id, body)


@router.put("/conventions/{convention_id}/ticket-types/{ticket_type_id}")
async def update_ticket_type(
    context: RequestContext,
    officer: StateOfficer,
    convention_id: UUID,
    ticket_type_id: UUID,
    body: TicketTypeInput,
) -> ConventionRead:
    return await program.update_ticket_type(context, officer, convention_id, ticket_type_id, body)


@router.delete("/conventions/{convention_id}/ticket-types/{ticket_type_id}")
async def delete_ticket_type(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, ticket_type_id: UUID
) -> ConventionRead:
    return await program.delete_ticket_type(context, officer, convention_id, ticket_type_id)


@router.post("/conventions/{convention_id}/agenda")
async def create_agenda_item(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, body: AgendaItemInput
) -> ConventionRead:
    return await program.create_agenda_item(context, officer, convention_id, body)


@router.put("/conventions/{convention_id}/agenda/{item_id}")
async def update_agenda_item(
    context: RequestContext,
    officer: StateOfficer,
    convention_id: UUID,
    item_id: UUID,
    body: AgendaItemInput,
) -> ConventionRead:
    return await program.update_agenda_item(context, officer, convention_id, item_id, body)


@router.delete("/conventions/{convention_id}/agenda/{item_id}")
async def delete_agenda_item(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, item_id: UUID
) -> ConventionRead:
    return await program.delete_agenda_item(context, officer, convention_id, item_id)


@router.get("/conventions/{convention_id}/registrations")
async def list_registrations(
    context: RequestContext,
    officer: StateOfficer,
    convention_id: UUID,
    page: PageQuery,
    status: RegistrationFilter = RegistrationFilter.ALL,
    query: SearchQuery = "",
) -> Page[ManagedRegistrationRead]:
    return await sales.list_registrations(context, officer, convention_id, status, query, page)


@router.get("/conventions/{convention_id}/registrations/export")
async def export_registrations(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> CsvFileRead:
    return await sales.export_registrations(context, officer, convention_id)


@router.get("/conventions/{convention_id}/totals")
async def get_sales_totals(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> SalesTotalsRead:
    return await sales.compute_totals(context, officer, convention_id)


@router.post("/conventions/{convention_id}/refunds")
async def refund_batch(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> RefundProgress:
    return await payments.refund_batch(context, officer, convention_id)


@router.post("/registrations/sales")
async def sell_ticket(
    context: RequestContext, officer: StateOfficer, body: DirectSale
) -> RegistrationRead:
    return await direct_sales.sell_ticket(context, officer, body)


@router.post("/registrations/{registration_id}/payment", status_code=204)
async def record_payment(
    context: RequestContext, officer: StateOfficer, registration_id: UUID, body: RecordedPayment
) -> None:
    await payments.record_payment(context, officer, registration_id, body)


@router.post("/registrations/{registration_id}/refund", status_code=204)
async def refund_registration(
    context: RequestContext, officer: StateOfficer, registration_id: UUID
) -> None:
    await payments.refund_registration(context, officer, registration_id)
