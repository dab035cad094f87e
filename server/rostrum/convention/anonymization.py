from sqlalchemy import select

from rostrum.context import Context
from rostrum.convention.models import Registration
from rostrum.members.anonymization import anonymize_text
from rostrum.members.models import Profile


async def anonymize_payment_references(context: Context, profile: Profile) -> None:
    """An officer types the reference of a check or transfer, and it often names the payer."""
    registrations = await context.session.scalars(
        select(Registration).where(Registration.profile_id == profile.id)
    )
    for registration in registrations:
        if registration.payment_ref:
            registration.payment_ref = anonymize_text(registration.payment_ref, profile)
    await context.session.flush()
