import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter, Depends

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.convention import (
    check_in_router,
    conventions,
    management_router,
    payments,
    registrations,
)
from rostrum.convention.schemas import (
    ConventionRead,
    PaymentConfirmation,
    RegistrationCreate,
    RegistrationRead,
)

MAX_CONCURRENT_REGISTRATION_COUNT = 3
registration_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REGISTRATION_COUNT)

open_router = APIRouter(tags=["convention"])
router = APIRouter(tags=["convention"])
router.include_router(management_router.router)
router.include_router(check_in_router.router)


@router.get("/conventions/current")
async def get_current_convention(
    context: RequestContext, viewer: ActiveMember
) -> ConventionRead | None:
    return await conventions.read_current_convention(context, viewer)


@router.get("/conventions/{convention_id}")
async def get_convention(
    context: RequestContext, viewer: ActiveMember, convention_id: UUID
) -> ConventionRead:
    return await conventions.read_convention(context, viewer, convention_id)


async def limit_concurrent_registrations() -> AsyncIterator[None]:
    """Queue buyers before authentication, so that a rush does not fill the connection pool."""
    async with registration_semaphore:
        yield


@open_router.post(
    "/registrations", dependencies=[Depends(limit_concurrent_registrations, scope="function")]
)
async def create_registration(
    context: RequestContext, member: ActiveMember, body: RegistrationCreate
) -> RegistrationRead:
    return await registrations.create_registration(context, member, body.ticket_type_id)


@router.get("/registrations/{registration_id}/convention")
async def get_registration_convention(
    context: RequestContext, viewer: ActiveMember, registration_id: UUID
) -> ConventionRead:
    return await conventions.read_registration_convention(context, viewer, registration_id)


@router.post("/registrations/{registration_id}/confirm")
async def confirm_payment(
    context: RequestContext, member: ActiveMember, registration_id: UUID, body: PaymentConfirmation
) -> RegistrationRead:
    return await payments.confirm_payment(context, member, registration_id, body.payment_token)


@router.post("/registrations/{registration_id}/cancel", status_code=204)
async def cancel_registration(
    context: RequestContext, member: ActiveMember, registration_id: UUID
) -> None:
    await registrations.cancel_registration(context, member, registration_id)
