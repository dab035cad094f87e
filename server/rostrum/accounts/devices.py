"""A member's view of their own sessions."""

from uuid import UUID

from sqlalchemy import select

from rostrum.accounts.authentication import Caller
from rostrum.accounts.models import AuthSession
from rostrum.accounts.schemas import DeviceRead
from rostrum.accounts.sessions import revoke_other_sessions, revoke_sessions
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.models import Profile
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation


async def list_devices(
    context: Context, caller: Caller, page_request: PageRequest
) -> Page[DeviceRead]:
    return await fetch_page(
        context.session,
        select(AuthSession).where(AuthSession.profile_id == caller.profile.id),
        page_request,
        sort_columns=[AuthSession.created_at, AuthSession.id],
        descending=True,
        build_item=lambda auth_session: DeviceRead(
            id=auth_session.id,
            name=auth_session.device_name,
            signed_in_at=auth_session.created_at,
            is_current=auth_session.id == caller.session_id,
        ),
    )


async def sign_out_device(context: Context, viewer: Profile, device_id: UUID) -> None:
    auth_session = await context.session.get(AuthSession, device_id)
    if auth_session is None or auth_session.profile_id != viewer.id:
        raise NotFoundError("Device", device_id)
    await revoke_sessions(context, AuthSession.id == device_id)
    await publish_invalidation(context, [topics.get_profile_topic(viewer.id)], "devices")


async def sign_out_other_devices(context: Context, caller: Caller) -> None:
    await revoke_other_sessions(context, caller)
    await publish_invalidation(context, [topics.get_profile_topic(caller.profile.id)], "devices")
