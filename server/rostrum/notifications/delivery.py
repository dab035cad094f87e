"""Creates notifications for other domains."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Uuid, insert, literal, select

from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.notifications.models import Notification, NotificationType
from rostrum.notifications.push import queue_push
from rostrum.notifications.schemas import NotificationEvent
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event


async def notify_profiles(
    context: Context,
    recipients: ColumnElement[bool],
    notification_type: NotificationType,
    *,
    ref_id: UUID,
    actor: Profile | None = None,
    subject: str = "",
) -> None:
    """Notify every profile that matches `recipients`, except `actor`.

    Takes the same number of queries for any number of recipients. `subject` must not name a member.
    """
    actor_id = actor.id if actor else None
    rows = select(
        Profile.id,
        literal(notification_type.value),
        literal(ref_id),
        literal(actor_id, Uuid),
        literal(subject),
    ).where(recipients, Profile.id != actor_id)
    result = await context.session.scalars(
        insert(Notification)
        .from_select(["profile_id", "type", "ref_id", "actor_id", "subject"], rows)
        .returning(Notification.profile_id)
    )
    recipient_ids = result.all()
    event = NotificationEvent(
        delivery_id=uuid4(),
        notification_type=notification_type,
        ref_id=ref_id,
        actor_name=actor.name if actor else None,
        subject=subject,
    )
    recipient_topics = [topics.get_profile_topic(profile_id) for profile_id in recipient_ids]
    await publish_event(context, recipient_topics, event)
    await queue_push(context, recipient_ids, event)
