"""Builds the API views of a convention and of a registration."""

import math
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import joinedload

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.access import can_check_in
from rostrum.convention.filters import (
    IS_ADMISSION_OF_REGISTRATION,
    IS_OPEN,
    IS_PAID,
    IS_REFUNDED,
    match_reserved,
)
from rostrum.convention.models import (
    AgendaItem,
    Registration,
    RegistrationStatus,
    Scan,
    TicketType,
)
from rostrum.convention.schemas import (
    AgendaItemRead,
    ConventionRead,
    ConventionSummary,
    RegistrationRead,
    TicketTypeRead,
)
from rostrum.convention.seats import get_sales_end
from rostrum.events.models import Event
from rostrum.federation.service import get_federation
from rostrum.members.models import Profile


def select_registrations_with_admission() -> Select[Registration, Scan]:
    """The scan is None for a registration that has not been admitted."""
    return (
        select(Registration, Scan)
        .outerjoin(Scan, IS_ADMISSION_OF_REGISTRATION)
        .options(
            joinedload(Registration.ticket_type),
            joinedload(Registration.profile).joinedload(Profile.chapter),
        )
    )


def build_registration(registration: Registration, admission: Scan | None) -> RegistrationRead:
    """A registration past its timeout reads as cancelled, even before the expiry job runs."""
    is_reserved = registration.is_reserved
    is_expired = registration.is_unpaid and not is_reserved
    remaining_time = registration.expires_at - get_current_time()
    return RegistrationRead(
        id=registration.id,
        convention_id=registration.event_id,
        profile_id=registration.profile_id,
        ticket_type_id=registration.ticket_type_id,
        ticket_name=registration.ticket_type.name,
        price_cents=registration.price_cents,
        status=RegistrationStatus.CANCELLED if is_expired else registration.status,
        expired=is_expired,
        remaining_seconds=math.ceil(remaining_time.total_seconds()) if is_reserved else 0,
        payment_method=registration.payment_method,
        payment_ref=registration.payment_ref,
        created_at=registration.created_at,
        paid_at=registration.paid_at,
        refunded_at=registration.refunded_at,
        admitted_at=admission.scanned_at if admission else None,
    )


async def load_own_registration(
    context: Context, viewer: Profile, convention_id: UUID
) -> RegistrationRead | None:
    result = await context.session.execute(
        select_registrations_with_admission()
        .where(
            Registration.event_id == convention_id,
            Registration.profile_id == viewer.id,
            or_(IS_OPEN, IS_REFUNDED),
        )
        .order_by(IS_REFUNDED, Registration.created_at.desc())
        .limit(1)
    )
    row = result.first()
    return build_registration(*row) if row else None


async def load_ticket_types(context: Context, convention: Event) -> list[TicketTypeRead]:
    rows = await context.session.execute(
        select(TicketType, func.count().filter(IS_PAID), func.count().filter(match_reserved()))
        .outerjoin(Registration)
        .where(TicketType.event_id == convention.id)
        .group_by(TicketType.id)
        .order_by(TicketType.created_at, TicketType.id)
    )
    return [
        TicketTypeRead(
            id=ticket_type.id,
            name=ticket_type.name,
            price_cents=ticket_type.price_cents,
            quantity=ticket_type.quantity,
            sold=sold_count,
            available_count=ticket_type.quantity - sold_count - reserved_count,
            sales_end=get_sales_end(convention, ticket_type),
            has_sales_ended=get_current_time() > get_sales_end(convention, ticket_type),
        )
        for ticket_type, sold_count, reserved_count in rows
    ]


async def load_agenda(context: Context, convention_id: UUID) -> list[AgendaItemRead]:
    items = await context.session.scalars(
        select(AgendaItem)
        .where(AgendaItem.event_id == convention_id)
        .order_by(AgendaItem.starts_at, AgendaItem.ends_at, AgendaItem.title)
    )
    return [AgendaItemRead.model_validate(item) for item in items]


async def load_convention(context: Context, viewer: Profile, convention: Event) -> ConventionRead:
    federation = await get_federation(context)
    return ConventionRead(
        **dict(ConventionSummary.model_validate(convention)),
        has_ended=convention.ends_at < get_current_time(),
        ticket_types=await load_ticket_types(context, convention),
        agenda=await load_agenda(context, convention.id),
        registration=await load_own_registration(context, viewer, convention.id),
        accepts_cards=context.runtime.services.payment_gateway is not None,
        payment_instructions=federation.payment_instructions,
        can_check_in=await can_check_in(context, viewer, convention.id),
    )
