from typing import Literal
from uuid import UUID

from pydantic import Field

from rostrum.notifications.models import NotificationType
from rostrum.schemas import RequestSchema, Schema


class NotificationEvent(Schema):
    """Sent over the socket, and as the payload of a push."""

    type: Literal["notification"] = "notification"
    # The same in the socket event and the push, so the app shows only one of them.
    delivery_id: UUID
    notification_type: NotificationType
    ref_id: UUID
    actor_name: str | None
    subject: str


class PushTokenUpdate(RequestSchema):
    token: str = Field(min_length=1, max_length=512)
    platform: Literal["ios", "android", "web"]
