"""Creates, edits and deletes notifications for other domains."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Uuid, case, delete, exists, literal, select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.notifications.categories import CATEGORY_BY_TYPE
from rostrum.notifications.models import (
    IS_DIRECT_MESSAGE,
    DisabledCategory,
    Notification,
    NotificationType,
)
from rostrum.notifications.push import queue_push
from rostrum.notifications.schemas import NotificationEvent
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event, publish_invalidation

MAX_SUBJECT_LENGTH = 200


def truncate_subject(subject: str) -> str:
    if len(subject) <= MAX_SUBJECT_LENGTH:
        return subject
    return f"{subject[: MAX_SUBJECT_LENGTH - 1]}…"


def share_conversation_row(statement: Insert) -> Insert:
    """Update a recipient's existing row for the conversation instead of inserting another."""
    return statement.on_conflict_do_update(
        index_elements=[Notification.profile_id, Notification.ref_id],
        index_where=IS_DIRECT_MESSAGE,
        set_={
            "created_at": statement.excluded.created_at,
            "actor_id": statement.excluded.actor_id,
            "subject": statement.excluded.subject,
            "source_id": statement.excluded.source_id,
            "item_count": case((Notification.read, 1), else_=Notification.item_count + 1),
            "read": False,
        },
    )


async def notify_profiles(
    context: Context,
    recipients: ColumnElement[bool],
    notification_type: NotificationType,
    *,
    ref_id: UUID,
    actor: Profile | None = None,
    subject: str = "",
    channel_id: UUID | None = None,
    source_id: UUID | None = None,
) -> None:
    """Notify the profiles that match `recipients`, except `actor` and those who opted out.

    Takes the same number of queries for any number of recipients. `subject` must not name a member.
    `channel_id` is the conversation of a message or call. `source_id` is the message, comment or
    reply that `subject` quotes.
    """
    actor_id = actor.id if actor else None
    subject = truncate_subject(subject)
    has_opted_out = exists().where(
        DisabledCategory.profile_id == Profile.id,
        DisabledCategory.category == CATEGORY_BY_TYPE[notification_type],
    )
    columns = {
        "profile_id": Profile.id,
        "type": literal(notification_type.value),
        "ref_id": literal(ref_id),
        "actor_id": literal(actor_id, Uuid),
        "subject": literal(subject),
        "channel_id": literal(channel_id, Uuid),
        "source_id": literal(source_id, Uuid),
    }
    rows = select(*columns.values()).where(recipients, Profile.id != actor_id, ~has_opted_out)
    statement = insert(Notification).from_select(list(columns), rows)
    if notification_type == NotificationType.DIRECT_MESSAGE:
        statement = share_conversation_row(statement)
    recipient_ids = (
        await context.session.scalars(statement.returning(Notification.profile_id))
    ).all()
    event = NotificationEvent(
        delivery_id=uuid4(),
        notification_type=notification_type,
        ref_id=ref_id,
        channel_id=channel_id,
        actor_name=actor.name if actor else None,
        subject=subject,
    )
    recipient_topics = [topics.get_profile_topic(profile_id) for profile_id in recipient_ids]
    await publish_event(context, recipient_topics, event)
    await queue_push(context, recipient_ids, event)


async def publish_inbox_change(context: Context, profile_ids: Iterable[UUID]) -> None:
    profile_topics = [topics.get_profile_topic(profile_id) for profile_id in set(profile_ids)]
    await publish_invalidation(context, profile_topics, "notifications")


async def delete_matching_notifications(context: Context, *conditions: ColumnElement[bool]) -> None:
    statement = delete(Notification).where(*conditions).returning(Notification.profile_id)
    await publish_inbox_change(context, await context.session.scalars(statement))


async def delete_notifications(
    context: Context, ref_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Delete the notifications that open or quote `ref_id`. `conditions` narrow the rows."""
    is_about_ref = (Notification.ref_id == ref_id) | (Notification.source_id == ref_id)
    await delete_matching_notifications(context, is_about_ref, *conditions)


async def replace_excerpt(context: Context, source_id: UUID, subject: str = "") -> None:
    """Replace or erase the text of the notifications that open or quote `source_id`."""
    profile_ids = await context.session.scalars(
        update(Notification)
        .where((Notification.ref_id == source_id) | (Notification.source_id == source_id))
        .values(subject=truncate_subject(subject))
        .returning(Notification.profile_id)
    )
    await publish_inbox_change(context, profile_ids)


async def mark_notifications_read(
    context: Context, profile_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    profile_ids = await context.session.scalars(
        update(Notification)
        .where(Notification.profile_id == profile_id, ~Notification.read, *conditions)
        .values(read=True)
        .returning(Notification.profile_id)
    )
    await publish_inbox_change(context, profile_ids)


async def mark_channel_notifications_read(
    context: Context, profile_id: UUID, channel_id: UUID
) -> None:
    await mark_notifications_read(context, profile_id, Notification.channel_id == channel_id)
