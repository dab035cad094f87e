"""Card payments, recorded payments and refunds.

No lock or connection is held during a gateway call, so the registration is checked again after it.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, not_, select, update

from rostrum.audit.recording import record_action
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.access import (
    get_convention,
    lock_convention,
    lock_convention_and_registration,
    lock_registration,
)
from rostrum.convention.expiry import mark_expired
from rostrum.convention.filters import IS_PAID, match_reserved
from rostrum.convention.models import PaymentMethod, Registration, RegistrationStatus
from rostrum.convention.presentation import build_registration
from rostrum.convention.publishing import format_price, notify_ticket_refunded
from rostrum.convention.registrations import mark_paid, release_seat, require_eligible_standing
from rostrum.convention.schemas import RecordedPayment, RefundProgress, RegistrationRead
from rostrum.convention.seats import build_sold_out_error, has_seat
from rostrum.errors import ApiError, ConflictError
from rostrum.members.models import Profile
from rostrum.services import CardDeclinedError

GATEWAY_TIMEOUT_SECONDS = 10
# Longer than any request, so that a charge in progress is never taken for an abandoned one.
ABANDONED_CHARGE_AGE = timedelta(minutes=10)
REFUND_BATCH_SIZE = 20


class PaymentRequiredError(ApiError):
    status_code = 402


class GatewayUnavailableError(ApiError):
    status_code = 503


@asynccontextmanager
async def call_gateway(context: Context) -> AsyncIterator[None]:
    """Commit, then run the block with a timeout and convert the gateway's errors."""
    await context.release_connection()
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            yield
    except CardDeclinedError as error:
        raise PaymentRequiredError("card_declined", "The gateway declined the card") from error
    except OSError as error:
        raise GatewayUnavailableError("gateway_unavailable", "The gateway failed") from error


def require_unpaid(registration: Registration) -> None:
    if registration.status == RegistrationStatus.PAID:
        raise ConflictError("already_paid", f"Registration {registration.id} is paid")
    if not registration.is_unpaid:
        raise ConflictError("registration_closed", f"status is {registration.status}")


def build_expired_error(registration: Registration) -> ConflictError:
    return ConflictError(
        "registration_expired", f"The reservation expired at {registration.expires_at.isoformat()}"
    )


async def confirm_payment(
    context: Context, member: Profile, registration_id: UUID, payment_token: str
) -> RegistrationRead:
    """Charge the card behind `payment_token`. Confirming a paid registration changes nothing."""
    registration = await lock_registration(context, registration_id, owner=member)
    if registration.status == RegistrationStatus.PAID:
        return build_registration(registration, None)
    require_unpaid(registration)
    require_eligible_standing(member)
    if not registration.is_reserved:
        await mark_expired(context, [registration])
        # Commit, so that the error does not roll the cancellation back.
        await context.release_connection()
        raise build_expired_error(registration)
    gateway = context.runtime.services.payment_gateway
    if gateway is None:
        raise ConflictError("cards_not_accepted", "No payment gateway is configured")

    registration.charge_started_at = get_current_time()
    async with call_gateway(context):
        reference = await gateway.charge_card(
            payment_token, registration.price_cents, idempotency_key=str(registration.id)
        )

    convention = await lock_convention(context, member, registration.event_id)
    registration = await lock_registration(context, registration_id)
    if registration.is_unpaid and await has_seat(context, registration):
        await mark_paid(context, convention, registration, PaymentMethod.CARD, reference)
        registration.charge_started_at = None
    elif registration.payment_method != PaymentMethod.CARD:
        # During the charge it was withdrawn, lost its seat, or an officer recorded a payment.
        async with call_gateway(context):
            await gateway.refund_charge(str(registration.id))
        if registration.status != RegistrationStatus.PAID:
            raise build_expired_error(registration)
    return build_registration(registration, None)


async def refund_abandoned_charges(context: Context) -> None:
    """Refund charges that bought no ticket, as when a response was lost and not retried."""
    gateway = context.runtime.services.payment_gateway
    if gateway is None:
        return
    registration_ids = await context.session.scalars(
        select(Registration.id).where(
            Registration.charge_started_at < get_current_time() - ABANDONED_CHARGE_AGE,
            not_(match_reserved()),
        )
    )
    for registration_id in registration_ids.all():
        async with call_gateway(context):
            await gateway.refund_charge(str(registration_id))
        await context.session.execute(
            update(Registration)
            .where(Registration.id == registration_id)
            .values(charge_started_at=None)
        )


def audit_payment(
    context: Context, officer: Profile, action: str, registration: Registration
) -> None:
    price = format_price(registration.price_cents)
    detail = f"{registration.ticket_type.name}, {price}, {registration.payment_method}"
    record_action(context, officer, action, registration.profile_id, detail)


async def record_payment(
    context: Context, officer: Profile, registration_id: UUID, payment: RecordedPayment
) -> None:
    """Record money received outside the app. An expired registration needs an available seat."""
    convention, registration = await lock_convention_and_registration(
        context, officer, registration_id
    )
    require_unpaid(registration)
    if registration.profile:
        require_eligible_standing(registration.profile)
    if not await has_seat(context, registration):
        raise build_sold_out_error(registration.ticket_type)
    method = PaymentMethod(payment.method)
    await mark_paid(context, convention, registration, method, payment.reference or None)
    audit_payment(context, officer, "payment_recorded", registration)


async def refund_registration(context: Context, officer: Profile, registration_id: UUID) -> None:
    """Void the ticket and free its seat. A card payment is also refunded through the gateway."""
    registration = await context.session.get(Registration, registration_id)
    gateway = context.runtime.services.payment_gateway
    if gateway and registration and registration.payment_method == PaymentMethod.CARD:
        async with call_gateway(context):
            await gateway.refund_charge(str(registration.id))

    convention, registration = await lock_convention_and_registration(
        context, officer, registration_id
    )
    if registration.status == RegistrationStatus.REFUNDED:
        return
    if registration.status != RegistrationStatus.PAID:
        raise ConflictError("not_paid", f"status is {registration.status}, expected paid")
    registration.refunded_at = get_current_time()
    await release_seat(context, registration, RegistrationStatus.REFUNDED)
    audit_payment(context, officer, "payment_refunded", registration)
    if registration.profile:
        await notify_ticket_refunded(context, convention, registration, registration.profile)


async def refund_batch(context: Context, officer: Profile, convention_id: UUID) -> RefundProgress:
    """Refund up to `REFUND_BATCH_SIZE` tickets of a cancelled convention, each in a transaction."""
    convention = await get_convention(context, officer, convention_id)
    if not convention.cancelled:
        raise ConflictError("convention_not_cancelled", "cancelled is false, expected true")
    conditions = (Registration.event_id == convention_id, IS_PAID)
    registration_ids = await context.session.scalars(
        select(Registration.id).where(*conditions).limit(REFUND_BATCH_SIZE)
    )
    for registration_id in registration_ids.all():
        await refund_registration(context, officer, registration_id)
        await context.release_connection()
    remaining = await context.session.execute(select(func.count()).where(*conditions))
    return RefundProgress(remaining_count=remaining.scalar_one())
