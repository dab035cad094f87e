from rostrum.accounts.challenges import get_challenge, spend_challenge
from rostrum.accounts.schemas import CodeProof
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.members.presentation import load_private_profile, publish_profile_change
from rostrum.members.schemas import PrivateProfileRead


async def mark_email_confirmed(context: Context, profile: Profile) -> None:
    """Every way of confirming an address ends here."""
    profile.email_confirmed = True
    await publish_profile_change(context, profile)


async def confirm_email(context: Context, profile: Profile, code: str) -> PrivateProfileRead:
    challenge = await get_challenge(context, CodeProof(email=profile.email, code=code), profile.id)
    await spend_challenge(context, challenge)
    await mark_email_confirmed(context, profile)
    return await load_private_profile(context, profile)
