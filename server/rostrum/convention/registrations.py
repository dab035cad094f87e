"""A member reserves a seat, or gives it up."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.access import (
    lock_convention,
    lock_convention_and_registration,
    require_not_cancelled,
    select_registrations_for_update,
)
from rostrum.convention.filters import IS_ADMISSION, IS_OPEN
from rostrum.convention.models import (
    PaymentMethod,
    Registration,
    RegistrationStatus,
    Scan,
    TicketType,
)
from rostrum.convention.presentation import build_registration
from rostrum.convention.publishing import (
    notify_ticket_paid,
    publish_availability_change,
    publish_registration_change,
)
from rostrum.convention.schemas import RegistrationRead
from rostrum.convention.seats import build_sold_out_error, count_available_seats, get_sales_end
from rostrum.errors import ConflictError, ForbiddenError, NotFoundError
from rostrum.events.models import Event
from rostrum.members.models import Profile, Standing

RESERVATION_TIMEOUT = timedelta(minutes=30)


def require_eligible_standing(member: Profile) -> None:
    if member.standing == Standing.LAPSED:
        raise ForbiddenError("standing_lapsed", "standing is lapsed, expected good or probation")


async def lock_ticket_type(
    context: Context, member: Profile, ticket_type_id: UUID
) -> tuple[Event, TicketType]:
    convention_id = await context.session.scalar(
        select(TicketType.event_id)
        .join(Event)
        .where(TicketType.id == ticket_type_id, Event.published)
    )
    if convention_id is None:
        raise NotFoundError("TicketType", ticket_type_id)
    convention = await lock_convention(context, member, convention_id)
    # Read after locking, because an officer may have edited or deleted it meanwhile.
    ticket_type = await context.session.get(TicketType, ticket_type_id)
    if ticket_type is None:
        raise NotFoundError("TicketType", ticket_type_id)
    return convention, ticket_type


async def release_seat(
    context: Context, registration: Registration, status: RegistrationStatus
) -> None:
    was_sold_out = await count_available_seats(context, registration.ticket_type) == 0
    registration.status = status
    registration.expired = False
    await context.session.flush()
    if was_sold_out:
        await publish_availability_change(context)
    await publish_registration_change(context, registration.profile_id)


async def mark_paid(
    context: Context,
    convention: Event,
    registration: Registration,
    method: PaymentMethod,
    reference: str | None,
) -> None:
    registration.status = RegistrationStatus.PAID
    registration.expired = False
    registration.payment_method = method
    registration.payment_ref = reference
    registration.paid_at = get_current_time()
    await publish_registration_change(context, registration.profile_id)
    if registration.profile:
        await notify_ticket_paid(context, convention, registration, registration.profile)


async def reserve_seat(
    context: Context, member: Profile, ticket_type: TicketType, previous: Registration | None
) -> Registration:
    """Renew or replace the unpaid `previous` registration.

    Renewal keeps the code that the member may have sent with a payment. With a gateway the id
    may be the idempotency key of a refunded charge, so the registration is replaced.
    """
    has_gateway = context.runtime.services.payment_gateway is not None
    if previous and previous.ticket_type_id == ticket_type.id and not has_gateway:
        registration = previous
    else:
        if previous:
            await release_seat(context, previous, RegistrationStatus.CANCELLED)
        registration = Registration(
            event_id=ticket_type.event_id, ticket_type=ticket_type, profile=member
        )
        context.session.add(registration)
    registration.status = RegistrationStatus.PENDING_PAYMENT
    registration.expired = False
    registration.price_cents = ticket_type.price_cents
    registration.expires_at = get_current_time() + RESERVATION_TIMEOUT
    await context.session.flush()
    return registration


async def create_registration(
    context: Context, member: Profile, ticket_type_id: UUID
) -> RegistrationRead:
    """Reserve a seat. A reservation of the same type is returned; another type is replaced."""
    require_eligible_standing(member)
    convention, ticket_type = await lock_ticket_type(context, member, ticket_type_id)
    require_not_cancelled(convention)
    previous = await context.session.scalar(
        select_registrations_for_update(
            Registration.event_id == convention.id, Registration.profile_id == member.id, IS_OPEN
        )
    )
    if previous and previous.status == RegistrationStatus.PAID:
        raise ConflictError("already_registered", f"Registration {previous.id} is paid")
    if previous and previous.is_reserved and previous.ticket_type_id == ticket_type.id:
        return build_registration(previous, None)

    sales_end = get_sales_end(convention, ticket_type)
    if get_current_time() > sales_end:
        raise ConflictError("sales_ended", f"salesEnd was {sales_end.isoformat()}")
    available_count = await count_available_seats(context, ticket_type)
    if available_count <= 0:
        raise build_sold_out_error(ticket_type)

    registration = await reserve_seat(context, member, ticket_type, previous)
    if ticket_type.price_cents == 0:
        await mark_paid(context, convention, registration, PaymentMethod.FREE, None)
    else:
        await publish_registration_change(context, member.id)
    if available_count == 1:
        await publish_availability_change(context)
    return build_registration(registration, None)


async def cancel_registration(context: Context, member: Profile, registration_id: UUID) -> None:
    """Withdraw an unpaid registration, or a free ticket that has not been used."""
    _, registration = await lock_convention_and_registration(
        context, member, registration_id, owner=member
    )
    if registration.status == RegistrationStatus.REFUNDED:
        raise ConflictError("registration_closed", "status is refunded")
    if registration.status == RegistrationStatus.PAID and registration.price_cents > 0:
        raise ConflictError("already_paid", "A paid registration needs an officer's refund")
    is_admitted = exists().where(Scan.registration_id == registration.id, IS_ADMISSION)
    if await context.session.scalar(select(is_admitted)):
        raise ConflictError("already_admitted", f"Registration {registration.id} was admitted")
    await release_seat(context, registration, RegistrationStatus.CANCELLED)
