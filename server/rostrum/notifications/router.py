from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember, SignedInCaller, SignedInProfile
from rostrum.context import RequestContext
from rostrum.notifications import inbox, preferences, push
from rostrum.notifications.models import Notification, NotificationCategory
from rostrum.notifications.schemas import (
    NotificationCountRead,
    NotificationPreferencesRead,
    NotificationPreferenceUpdate,
    NotificationRead,
    PushTokenUpdate,
)
from rostrum.pagination import Page, PageQuery

open_router = APIRouter(tags=["notifications"])


@open_router.get("/notifications")
async def list_notifications(
    context: RequestContext, member: ActiveMember, page: PageQuery, unread: bool = False
) -> Page[NotificationRead]:
    return await inbox.list_notifications(context, member, page, only_unread=unread)


@open_router.get("/notifications/unread-count")
async def count_unread_notifications(
    context: RequestContext, member: ActiveMember
) -> NotificationCountRead:
    return await inbox.count_unread_notifications(context, member)


@open_router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    context: RequestContext, member: ActiveMember, ref: UUID | None = None
) -> None:
    """Mark the notifications whose `refId` is `ref`, or all of them."""
    conditions = [Notification.ref_id == ref] if ref else []
    await inbox.mark_inbox_read(context, member, *conditions)


@open_router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    context: RequestContext, member: ActiveMember, notification_id: UUID
) -> None:
    await inbox.mark_notification_read(context, member, notification_id)


@open_router.get("/me/notification-preferences")
async def get_notification_preferences(
    context: RequestContext, profile: SignedInProfile
) -> NotificationPreferencesRead:
    return await preferences.get_preferences(context, profile)


@open_router.put("/me/notification-preferences/{category}")
async def set_notification_preference(
    context: RequestContext,
    profile: SignedInProfile,
    category: NotificationCategory,
    body: NotificationPreferenceUpdate,
) -> NotificationPreferencesRead:
    return await preferences.set_preference(context, profile, category, is_enabled=body.enabled)


@open_router.put("/me/push-token", status_code=204)
async def register_push_token(
    context: RequestContext, caller: SignedInCaller, body: PushTokenUpdate
) -> None:
    await push.register_push_token(context, caller, body)
