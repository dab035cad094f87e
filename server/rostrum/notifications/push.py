from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from rostrum.accounts.authentication import Caller
from rostrum.accounts.models import AuthSession
from rostrum.context import Context
from rostrum.notifications.models import PushToken
from rostrum.notifications.schemas import NotificationEvent, PushTokenUpdate


async def register_push_token(context: Context, caller: Caller, update: PushTokenUpdate) -> None:
    """Give the token to the caller's session, replacing any earlier owner or token."""
    await context.session.execute(
        delete(PushToken).where(
            (PushToken.token == update.token) | (PushToken.session_id == caller.session_id)
        )
    )
    await context.session.execute(
        insert(PushToken)
        .values(token=update.token, session_id=caller.session_id, platform=update.platform)
        .on_conflict_do_nothing()
    )


async def queue_push(
    context: Context, profile_ids: Sequence[UUID], event: NotificationEvent
) -> None:
    push_sender = context.runtime.services.push_sender
    if push_sender is None:
        return
    # One array parameter, because an IN list is limited to 32,767 parameters.
    id_array = literal(profile_ids, ARRAY(AuthSession.profile_id.type))
    result = await context.session.scalars(
        select(PushToken.token).join(AuthSession).where(AuthSession.profile_id == any_(id_array))
    )
    if tokens := result.all():
        context.run_after_commit(lambda _runtime: push_sender.send_push(tokens, event))
