"""The emails about an account's address: sign-in links, confirmation codes and notices."""

from uuid import UUID

from rostrum.accounts.challenges import CHALLENGE_LIFETIME, EMAIL_REQUESTS, create_challenge
from rostrum.accounts.models import ChallengePurpose
from rostrum.accounts.schemas import MagicLinkRequest
from rostrum.context import Context
from rostrum.mail.service import queue_email
from rostrum.members.models import Profile
from rostrum.rate_limits import count_attempt


async def send_magic_link(context: Context, request: MagicLinkRequest) -> None:
    """Behaves the same for known and unknown addresses."""
    await count_attempt(context, EMAIL_REQUESTS, request.email)
    if request.reset_password:
        purpose, action = ChallengePurpose.RESET_PASSWORD, "Reset your Rostrum password"
    else:
        purpose, action = ChallengePurpose.SIGN_IN, "Sign in to Rostrum"
    challenge_secrets = create_challenge(context, purpose, request.email)
    link = context.settings.build_app_url(f"magic/{challenge_secrets.token}")
    body = (
        f"{action} with this link:\n\n{link}\n\n"
        f"On another device, enter this code instead: {challenge_secrets.code}\n\n"
        "The link and the code work once, for 15 minutes. "
        "If you didn’t ask for them, you can ignore this email.\n"
    )
    queue_email(context, request.email, action, body, CHALLENGE_LIFETIME)


def send_confirmation_code(context: Context, profile_id: UUID, email: str) -> None:
    code = create_challenge(context, ChallengePurpose.CONFIRM_EMAIL, email, profile_id).code
    body = (
        f"Enter this code in Rostrum to confirm your email address: {code}\n\n"
        "It works for 15 minutes. If you didn’t ask for it, you can ignore this email.\n"
    )
    queue_email(context, email, "Confirm your email for Rostrum", body, CHALLENGE_LIFETIME)


async def resend_confirmation_code(context: Context, profile: Profile) -> None:
    await count_attempt(context, EMAIL_REQUESTS, profile.email)
    send_confirmation_code(context, profile.id, profile.email)


def send_email_change_notice(context: Context, previous_email: str) -> None:
    body = (
        "Your Rostrum account now uses a different email address, so this one no longer signs "
        "in.\n\nIf you didn’t change it, tell your chapter’s leaders right away.\n"
    )
    queue_email(context, previous_email, "Your Rostrum email was changed", body)
