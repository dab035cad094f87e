from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from rostrum.members.schemas import ProfileSummary
from rostrum.notifications.models import NotificationCategory, NotificationKind
from rostrum.schemas import RequestSchema, Schema


class NotificationEvent(Schema):
    """Sent over the socket, and as the payload of a push."""

    type: Literal["notification"] = "notification"
    # The same in the socket event and the push, so the app shows only one of them.
    delivery_id: UUID
    notification_type: NotificationKind
    ref_id: UUID
    channel_id: UUID | None
    # The message, comment or reply that `subject` quotes.
    source_id: UUID | None
    actor_name: str | None
    subject: str


class NotificationRead(Schema):
    id: UUID
    type: NotificationKind
    ref_id: UUID
    channel_id: UUID | None
    channel_name: str | None
    actor: ProfileSummary | None
    subject: str
    item_count: int
    read: bool
    created_at: datetime


class NotificationCountRead(Schema):
    """`count` stops at 100."""

    count: int


class NotificationPreferencesRead(Schema):
    disabled_categories: list[NotificationCategory]


class NotificationPreferenceUpdate(RequestSchema):
    enabled: bool


class PushTokenUpdate(RequestSchema):
    token: str = Field(min_length=1, max_length=512)
    platform: Literal["ios", "android", "web"]
