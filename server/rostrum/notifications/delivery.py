"""Creates, edits and deletes notifications for other domains."""

import re
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Executable,
    Text,
    Uuid,
    bindparam,
    case,
    delete,
    exists,
    false,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from rostrum.chat.mention_names import resolve_mentions
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.database import allow_cached_plans
from rostrum.members.models import Profile
from rostrum.notifications.categories import CATEGORY_BY_TYPE
from rostrum.notifications.models import (
    IS_DIRECT_MESSAGE,
    DisabledCategory,
    Notification,
    NotificationKind,
)
from rostrum.notifications.push import queue_push
from rostrum.notifications.schemas import NotificationEvent
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_events, publish_invalidation
from rostrum.row_sets import RowSet

MAX_SUBJECT_LENGTH = 200
TRUNCATED_MENTION = re.compile(r"<@[0-9a-f-]*$")

DRAFTS = RowSet(
    "draft", ref_id=Uuid(), actor_id=Uuid(), subject=Text(), channel_id=Uuid(), source_id=Uuid()
)


class NotificationDraft(NamedTuple):
    """`subject` must not name a member, except by a mention token.

    `channel_id` is the conversation of a message or call. `source_id` is the message, comment or
    reply that `subject` quotes.
    """

    ref_id: UUID
    actor_id: UUID | None
    subject: str
    channel_id: UUID | None
    source_id: UUID | None


def truncate_subject(subject: str) -> str:
    line = " ".join(subject.split())
    if len(line) <= MAX_SUBJECT_LENGTH:
        return line
    return TRUNCATED_MENTION.sub("", line[: MAX_SUBJECT_LENGTH - 1]) + "…"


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


def build_notification_insert(
    recipients: ColumnElement[bool], notification_type: NotificationKind
) -> Executable:
    """Return a statement that notifies the profiles matching `recipients` of each row of `DRAFTS`.

    It skips the actor and those who opted out, and returns one row per draft that had recipients.
    """
    has_opted_out = exists().where(
        DisabledCategory.profile_id == Profile.id,
        DisabledCategory.category == CATEGORY_BY_TYPE[notification_type],
    )
    columns = {
        "profile_id": Profile.id,
        "type": literal(notification_type.value),
        "read": false(),
        "created_at": bindparam("now", type_=Notification.created_at.type),
        **{name: DRAFTS.c[name] for name in DRAFTS.column_names},
    }
    rows = (
        select(*columns.values())
        .join_from(DRAFTS.table, Profile, Profile.id.is_distinct_from(DRAFTS.c.actor_id))
        .where(recipients, ~has_opted_out)
    )
    statement = insert(Notification).from_select(list(columns), rows)
    if notification_type == NotificationKind.DIRECT_MESSAGE:
        statement = share_conversation_row(statement)
    inserted = statement.returning(Notification.__table__).cte()
    event_columns = inserted.c["type", "ref_id", "channel_id", "source_id", "subject"]
    return (
        select(*event_columns, Profile.name, func.array_agg(inserted.c.profile_id))
        .outerjoin_from(inserted, Profile, Profile.id == inserted.c.actor_id)
        .group_by(*event_columns, Profile.name)
    )


async def deliver_notifications(
    context: Context, statement: Executable, drafts: Sequence[NotificationDraft]
) -> None:
    """Run a statement from `build_notification_insert`, and tell the recipients' devices."""
    rows = [{**draft._asdict(), "subject": truncate_subject(draft.subject)} for draft in drafts]
    parameters = {**DRAFTS.bind_rows(rows), "now": get_current_time()}
    deliveries = (await context.session.execute(statement, parameters)).all()
    subjects = await resolve_mentions(context, [delivery.subject for delivery in deliveries])
    publications = []
    for delivery, subject in zip(deliveries, subjects, strict=True):
        notification_type, ref_id, channel_id, source_id, _, actor_name, recipient_ids = delivery
        event = NotificationEvent(
            delivery_id=uuid4(),
            notification_type=notification_type,
            ref_id=ref_id,
            channel_id=channel_id,
            source_id=source_id,
            actor_name=actor_name,
            subject=subject,
        )
        publications.append((list(map(topics.get_profile_topic, recipient_ids)), event))
        await queue_push(context, recipient_ids, event)
    await publish_events(context, publications)


async def notify_profiles(
    context: Context,
    recipients: ColumnElement[bool],
    notification_type: NotificationKind,
    *,
    ref_id: UUID,
    actor: Profile | None = None,
    subject: str = "",
    channel_id: UUID | None = None,
    source_id: UUID | None = None,
) -> None:
    """Notify the profiles that match `recipients`, in a fixed number of queries."""
    draft = NotificationDraft(ref_id, actor.id if actor else None, subject, channel_id, source_id)
    statement = build_notification_insert(recipients, notification_type)
    await allow_cached_plans(context.session)
    await deliver_notifications(context, statement, [draft])


async def publish_inbox_change(context: Context, profile_ids: Iterable[UUID | None]) -> None:
    """`profile_ids` are those of the changed rows, so None stands for a broadcast."""
    topic_names = [
        topics.get_profile_topic(profile_id) if profile_id else topics.ACTIVE_MEMBERS
        for profile_id in set(profile_ids)
    ]
    await publish_invalidation(context, topic_names, "notifications")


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
