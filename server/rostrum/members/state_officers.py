from sqlalchemy import func, select

from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.members.filters import IS_STATE_OFFICER
from rostrum.members.models import Profile


async def lock_leadership(context: Context) -> None:
    """Serialize changes to roles, presidencies and chapters until the transaction ends.

    These changes are rare and span several rows, so one advisory lock replaces a lock order.
    """
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("leadership"))))


async def require_another_state_officer(context: Context, profile: Profile) -> None:
    """Refuse to remove the last active state officer. Takes the leadership lock."""
    await lock_leadership(context)
    officer_ids = await context.session.scalars(select(Profile.id).where(IS_STATE_OFFICER).limit(2))
    if officer_ids.all() == [profile.id]:
        raise ConflictError("last_state_officer", "At least one active state officer must remain")
