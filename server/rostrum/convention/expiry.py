"""Cancels registrations that will not be paid."""

from collections.abc import Sequence

from sqlalchemy import not_, select, update

from rostrum.context import Context
from rostrum.convention.filters import IS_PENDING, IS_UNPAID, match_reserved
from rostrum.convention.models import Registration, RegistrationStatus
from rostrum.convention.publishing import publish_registration_change
from rostrum.members.models import Profile


async def mark_expired(context: Context, registrations: Sequence[Registration]) -> None:
    for registration in registrations:
        registration.status = RegistrationStatus.CANCELLED
        registration.expired = True
    profile_ids = [registration.profile_id for registration in registrations]
    await publish_registration_change(context, *profile_ids)


async def expire_registrations(context: Context) -> None:
    result = await context.session.scalars(
        select(Registration)
        .where(IS_PENDING, not_(match_reserved()))
        .with_for_update(key_share=True, skip_locked=True)
    )
    if registrations := result.all():
        await mark_expired(context, registrations)


async def cancel_unpaid_registrations(context: Context, profile: Profile) -> None:
    """Release the seats of an account that is being deleted."""
    await context.session.execute(
        update(Registration)
        .where(Registration.profile_id == profile.id, IS_UNPAID)
        .values(status=RegistrationStatus.CANCELLED, expired=False)
    )
    await publish_registration_change(context)
