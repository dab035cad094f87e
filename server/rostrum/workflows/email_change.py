"""Changes a member's address once a code sent to the new one is entered."""

from sqlalchemy.exc import IntegrityError

from rostrum.accounts.challenges import EMAIL_REQUESTS, get_challenge, spend_challenge
from rostrum.accounts.emails import send_confirmation_code, send_email_change_notice
from rostrum.accounts.passwords import require_own_password
from rostrum.accounts.schemas import CodeProof, EmailChangeRequest
from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.members.models import Profile
from rostrum.members.presentation import load_private_profile
from rostrum.members.schemas import PrivateProfileRead
from rostrum.rate_limits import count_attempt
from rostrum.workflows.email_confirmation import mark_email_confirmed


async def request_change(context: Context, profile: Profile, request: EmailChangeRequest) -> None:
    """Does not reveal whether the new address has an account."""
    if profile.password_hash:
        await require_own_password(context, profile, request.current_password)
    await count_attempt(context, EMAIL_REQUESTS, profile.id)
    await count_attempt(context, EMAIL_REQUESTS, request.email)
    send_confirmation_code(context, profile.id, request.email)


async def apply_change(context: Context, profile: Profile, proof: CodeProof) -> PrivateProfileRead:
    await spend_challenge(context, await get_challenge(context, proof, profile.id))
    if profile.email_confirmed and profile.email != proof.email:
        send_email_change_notice(context, profile.email)
    profile.email = proof.email
    try:
        await context.session.flush()
    except IntegrityError as error:
        raise ConflictError("email_taken", "An account with this email exists") from error
    await mark_email_confirmed(context, profile)
    return await load_private_profile(context, profile)
