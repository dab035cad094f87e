from sqlalchemy import delete

from rostrum.audit.recording import erase_audit_notes
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.roster.models import Invitation


async def erase_roster_records(context: Context, profile: Profile) -> None:
    """Erase the text about `profile` that no foreign key reaches, before the row is deleted."""
    await erase_audit_notes(context, profile.id)
    # An unconfirmed applicant may have typed someone else's address.
    if profile.email_confirmed or profile.approved_at:
        await context.session.execute(delete(Invitation).where(Invitation.email == profile.email))
