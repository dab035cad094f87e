"""A state officer sells a ticket in person, to a member who may not have registered."""

from sqlalchemy import select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.access import require_not_cancelled, select_registrations_for_update
from rostrum.convention.filters import IS_OPEN
from rostrum.convention.models import PaymentMethod, Registration, RegistrationStatus
from rostrum.convention.payments import audit_payment
from rostrum.convention.presentation import build_registration
from rostrum.convention.publishing import publish_availability_change
from rostrum.convention.registrations import (
    lock_ticket_type,
    mark_paid,
    require_eligible_standing,
    reserve_seat,
)
from rostrum.convention.schemas import DirectSale, RegistrationRead
from rostrum.convention.seats import build_sold_out_error, count_available_seats
from rostrum.errors import ConflictError, NotFoundError
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile


async def sell_ticket(context: Context, officer: Profile, sale: DirectSale) -> RegistrationRead:
    """Register the member and record the payment. `salesEnd` does not apply."""
    member = await context.session.scalar(
        select(Profile).where(Profile.id == sale.profile_id, IS_ACTIVE)
    )
    if member is None:
        raise NotFoundError("Profile", sale.profile_id)
    require_eligible_standing(member)
    convention, ticket_type = await lock_ticket_type(context, officer, sale.ticket_type_id)
    require_not_cancelled(convention)
    if get_current_time() > convention.ends_at:
        raise ConflictError("sales_ended", f"endsAt was {convention.ends_at.isoformat()}")

    registration = await context.session.scalar(
        select_registrations_for_update(
            Registration.event_id == convention.id, Registration.profile_id == member.id, IS_OPEN
        )
    )
    if registration and registration.status == RegistrationStatus.PAID:
        raise ConflictError("member_has_ticket", f"Registration {registration.id} is paid")
    if not (registration and registration.is_reserved and registration.ticket_type is ticket_type):
        available_count = await count_available_seats(context, ticket_type)
        if available_count <= 0:
            raise build_sold_out_error(ticket_type)
        registration = await reserve_seat(context, member, ticket_type, registration)
        if available_count == 1:
            await publish_availability_change(context)

    # The officer collected the current price, which may differ from that of a reservation.
    registration.price_cents = ticket_type.price_cents
    method = PaymentMethod(sale.method) if ticket_type.price_cents else PaymentMethod.FREE
    await mark_paid(context, convention, registration, method, sale.reference or None)
    audit_payment(context, officer, "payment_recorded", registration)
    return build_registration(registration, None)
