"""Sign-in and sign-up with an emailed link or code."""

from rostrum.accounts.challenges import CHALLENGE_LIFETIME, get_challenge, spend_challenge
from rostrum.accounts.models import ChallengePurpose
from rostrum.accounts.passwords import require_own_password
from rostrum.accounts.schemas import (
    MagicLoginRead,
    MagicLoginRequest,
    MagicSignUpRequest,
    SessionRead,
)
from rostrum.accounts.sessions import create_session, find_profile_by_email
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.workflows.applications import (
    UNAPPROVED_STATUSES,
    cancel_application,
    create_application,
)
from rostrum.workflows.email_confirmation import mark_email_confirmed


def is_replaceable(profile: Profile) -> bool:
    return not profile.email_confirmed and profile.status in UNAPPROVED_STATUSES


async def log_in(context: Context, request: MagicLoginRequest, device_name: str) -> MagicLoginRead:
    challenge = await get_challenge(context, request.proof)
    email = challenge.email
    profile = await find_profile_by_email(context, email)
    if profile is None:
        return MagicLoginRead(outcome="sign_up_required", email=email)

    # An unconfirmed address may be a typo, so its owner may not be the account's owner.
    if not profile.email_confirmed:
        if request.password is None:
            return MagicLoginRead(
                outcome="password_required",
                email=email,
                can_replace_application=is_replaceable(profile),
            )
        await require_own_password(context, profile, request.password)
        await mark_email_confirmed(context, profile)

    await spend_challenge(context, challenge)
    is_reset = challenge.purpose == ChallengePurpose.RESET_PASSWORD
    reset_until = get_current_time() + CHALLENGE_LIFETIME if is_reset else None
    session = await create_session(context, profile, device_name, reset_until)
    return MagicLoginRead(
        outcome="signed_in", email=email, session=session, reset_password=is_reset
    )


async def sign_up(context: Context, request: MagicSignUpRequest, device_name: str) -> SessionRead:
    challenge = await get_challenge(context, request.proof)
    await spend_challenge(context, challenge)
    existing_profile = await find_profile_by_email(context, challenge.email)
    if existing_profile and is_replaceable(existing_profile):
        await cancel_application(context, existing_profile.id)
    profile = await create_application(context, request, challenge.email, password_hash=None)
    await mark_email_confirmed(context, profile)
    return await create_session(context, profile, device_name)
