from datetime import timedelta

from dev.seed.demo import Demo
from rostrum.administration.schemas import FederationSettingsUpdate
from rostrum.administration.settings import dismiss_checklist, update_settings
from rostrum.clock import get_current_time
from rostrum.federation.service import get_federation
from rostrum.members.models import Profile, Standing
from rostrum.roster.importing.applying import import_roster
from rostrum.roster.importing.schemas import ImportOptions
from rostrum.roster.standing import apply_standing

PAYMENT_INSTRUCTIONS = (
    "Pay the state treasurer by check or campus transfer, with your name in the memo."
)

# Member, age, standing and note. Each member ends with the standing that `seed_members` gave them.
STANDING_CHANGES = [
    ("eli", timedelta(days=60), Standing.LAPSED, "Fall dues not received."),
    ("eli", timedelta(days=52), Standing.GOOD, "Paid at the Thursday meeting."),
    ("cyrus", timedelta(days=100), Standing.GOOD, "Fall dues paid."),
    ("cyrus", timedelta(days=12), Standing.LAPSED, "Dues for this term not received."),
    ("jose", timedelta(days=95), Standing.GOOD, "Fall dues paid."),
    ("jose", timedelta(days=9), Standing.PROBATION, "Missed three meetings in a row."),
]
INVITEES = ["Dana Whitfield", "Kofi Mensah", "Lena Petrova"]


def build_invitee_file() -> bytes:
    grad_year = get_current_time().year + 3
    rows = [
        f"{name},{name.lower().replace(' ', '.')}@alder.example,{grad_year}" for name in INVITEES
    ]
    return "\n".join(["Name,Email,Class", *rows]).encode()


async def seed_roster(demo: Demo) -> None:
    async with demo.open_context(timedelta(days=130)) as context:
        settings = FederationSettingsUpdate.model_validate(
            await get_federation(context), from_attributes=True
        )
        settings.payment_instructions = settings.payment_instructions or PAYMENT_INSTRUCTIONS
        await update_settings(context, await demo.get_profile(context, "camille"), settings)
        await dismiss_checklist(context)

    for member_key, age, standing, note in STANDING_CHANGES:
        async with demo.open_context(age) as context:
            leader = await demo.get_profile(context, "maya")
            selection = Profile.id == demo.profile_ids[member_key]
            await apply_standing(context, leader, selection, standing, note)

    async with demo.open_context(timedelta(days=4)) as context:
        leader = await demo.get_profile(context, "theo")
        await import_roster(context, leader, build_invitee_file(), ImportOptions(send_emails=False))
