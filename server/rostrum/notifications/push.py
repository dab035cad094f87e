from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, all_, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from rostrum.accounts.authentication import Caller
from rostrum.accounts.models import AuthSession
from rostrum.context import Context, Runtime
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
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


def build_id_array(profile_ids: Sequence[UUID]) -> ColumnElement[Sequence[UUID]]:
    """Return one array parameter, because an IN list is limited to 32,767 parameters."""
    return literal(profile_ids, ARRAY(Profile.id.type))


async def list_push_tokens(context: Context, recipients: ColumnElement[bool]) -> Sequence[str]:
    statement = select(PushToken.token).join(AuthSession).join(Profile).where(recipients)
    return (await context.session.scalars(statement)).all()


async def queue_push(
    context: Context, profile_ids: Sequence[UUID], event: NotificationEvent
) -> None:
    push_sender = context.runtime.services.push_sender
    if push_sender is None:
        return
    if tokens := await list_push_tokens(context, Profile.id == any_(build_id_array(profile_ids))):
        context.run_after_commit(lambda _runtime: push_sender.send_push(tokens, event))


def queue_broadcast_push(
    context: Context, excluded_ids: Sequence[UUID], event: NotificationEvent
) -> None:
    """Push to every other active member. Their tokens are read after the commit."""
    push_sender = context.runtime.services.push_sender
    if push_sender is None:
        return

    async def send_broadcast_push(runtime: Runtime) -> None:
        recipients = IS_ACTIVE & (Profile.id != all_(build_id_array(excluded_ids)))
        async with runtime.open_context() as push_context:
            tokens = await list_push_tokens(push_context, recipients)
        if tokens:
            await push_sender.send_push(tokens, event)

    context.run_after_commit(send_broadcast_push)
