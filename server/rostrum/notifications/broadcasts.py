"""Notifications to every active member. They share one inbox row, whatever the member count."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, all_, and_, exists, literal, select, union
from sqlalchemy.dialects.postgresql import insert

from rostrum.chat.mention_names import resolve_mentions
from rostrum.context import Context
from rostrum.members.models import Profile, Status
from rostrum.notifications.categories import CATEGORY_BY_TYPE
from rostrum.notifications.delivery import publish_inbox_change, truncate_subject
from rostrum.notifications.models import (
    BroadcastReceipt,
    DisabledCategory,
    Notification,
    NotificationKind,
)
from rostrum.notifications.push import queue_broadcast_push
from rostrum.notifications.schemas import NotificationEvent
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event_excluding


async def list_excluded_ids(
    context: Context, actor: Profile, notification_type: NotificationKind
) -> Sequence[UUID]:
    """Return the ids of the actor, suspended members and those who opted out."""
    statement = union(
        select(Profile.id).where((Profile.id == actor.id) | (Profile.status == Status.SUSPENDED)),
        select(DisabledCategory.profile_id).where(
            DisabledCategory.category == CATEGORY_BY_TYPE[notification_type]
        ),
    )
    return (await context.session.scalars(statement)).all()


async def broadcast_notification(
    context: Context,
    notification_type: NotificationKind,
    *,
    ref_id: UUID,
    actor: Profile,
    subject: str,
) -> None:
    excluded_ids = await list_excluded_ids(context, actor, notification_type)
    notification = Notification(
        type=notification_type,
        ref_id=ref_id,
        actor_id=actor.id,
        subject=truncate_subject(subject),
        excluded_ids=excluded_ids,
    )
    context.session.add(notification)

    [resolved_subject] = await resolve_mentions(context, [notification.subject])
    event = NotificationEvent(
        delivery_id=uuid4(),
        notification_type=notification_type,
        ref_id=ref_id,
        channel_id=None,
        source_id=None,
        actor_name=actor.name,
        subject=resolved_subject,
    )
    excluded_topics = [topics.get_profile_topic(profile_id) for profile_id in excluded_ids]
    await publish_event_excluding(context, topics.ACTIVE_MEMBERS, excluded_topics, event)
    queue_broadcast_push(context, excluded_ids, event)


def match_received_broadcasts(member: Profile) -> ColumnElement[bool]:
    return and_(
        Notification.profile_id.is_(None),
        Notification.created_at >= member.approved_at,
        literal(member.id) != all_(Notification.excluded_ids),
    )


def match_read_broadcasts(member: Profile) -> ColumnElement[bool]:
    return exists().where(
        BroadcastReceipt.profile_id == member.id,
        BroadcastReceipt.notification_id == Notification.id,
    )


async def mark_broadcasts_read(
    context: Context, member: Profile, *conditions: ColumnElement[bool]
) -> None:
    unread_rows = (
        select(literal(member.id), Notification.id)
        .where(match_received_broadcasts(member), ~match_read_broadcasts(member), *conditions)
        # Skips a broadcast that is being deleted, whose receipt would violate the foreign key.
        .with_for_update(read=True, key_share=True)
    )
    profile_ids = await context.session.scalars(
        insert(BroadcastReceipt)
        .from_select(["profile_id", "notification_id"], unread_rows)
        .on_conflict_do_nothing()
        .returning(BroadcastReceipt.profile_id)
    )
    await publish_inbox_change(context, profile_ids)
