from sqlalchemy import select

from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.members.filters import IS_STATE_OFFICER
from rostrum.members.models import Profile


async def require_another_state_officer(context: Context, profile: Profile) -> None:
    """Refuse to remove the last active state officer. Locks every officer's row."""
    officer_ids = await context.session.scalars(
        select(Profile.id)
        .where(IS_STATE_OFFICER)
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    if officer_ids.all() == [profile.id]:
        raise ConflictError("last_state_officer", "At least one active state officer must remain")
