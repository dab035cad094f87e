"""A member's own notifications."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select

from rostrum.chat.mention_names import resolve_mentions
from rostrum.chat.models import Channel
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.moderation.visibility import match_visible_to
from rostrum.notifications.broadcasts import (
    mark_broadcasts_read,
    match_read_broadcasts,
    match_received_broadcasts,
)
from rostrum.notifications.delivery import mark_notifications_read
from rostrum.notifications.models import Notification
from rostrum.notifications.schemas import NotificationCountRead, NotificationRead
from rostrum.pagination import Page, PageRequest, fetch_page

MAX_UNREAD_COUNT = 100
RETENTION = timedelta(days=90)


def match_received_rows(member: Profile) -> ColumnElement[bool]:
    return (Notification.profile_id == member.id) | match_received_broadcasts(member)


def match_inbox_rows(member: Profile) -> ColumnElement[bool]:
    return match_received_rows(member) & match_visible_to(member.id, Notification.ref_id)


def match_unread_rows(member: Profile) -> ColumnElement[bool]:
    return ~Notification.read & ~match_read_broadcasts(member)


async def list_notifications(
    context: Context, member: Profile, page_request: PageRequest, *, only_unread: bool
) -> Page[NotificationRead]:
    def build_item(
        notification: Notification,
        actor: Profile | None,
        channel_name: str | None,
        is_source_visible: bool,
        is_unread: bool,
    ) -> NotificationRead:
        return NotificationRead(
            id=notification.id,
            type=notification.type,
            ref_id=notification.ref_id,
            channel_id=notification.channel_id,
            channel_name=channel_name or None,
            actor=build_author_summary(context, actor),
            subject=notification.subject if is_source_visible else "",
            item_count=notification.item_count,
            read=not is_unread,
            created_at=notification.created_at,
        )

    statement = (
        select(
            Notification,
            Profile,
            Channel.name,
            match_visible_to(member.id, Notification.source_id),
            match_unread_rows(member).label("is_unread"),
        )
        .outerjoin(Profile, Profile.id == Notification.actor_id)
        .outerjoin(Channel, Channel.id == Notification.channel_id)
        .where(match_inbox_rows(member))
    )
    page = await fetch_page(
        context.session,
        statement.where(match_unread_rows(member)) if only_unread else statement,
        page_request,
        sort_columns=[Notification.created_at, Notification.id],
        build_item=build_item,
        descending=True,
    )
    subjects = await resolve_mentions(context, [item.subject for item in page.items])
    for item, subject in zip(page.items, subjects, strict=True):
        item.subject = subject
    return page


async def count_unread_notifications(context: Context, member: Profile) -> NotificationCountRead:
    unread_rows = (
        select(Notification.id)
        .where(match_inbox_rows(member), match_unread_rows(member))
        .limit(MAX_UNREAD_COUNT)
    )
    result = await context.session.execute(select(func.count()).select_from(unread_rows.subquery()))
    return NotificationCountRead(count=result.scalar_one())


async def mark_inbox_read(
    context: Context, member: Profile, *conditions: ColumnElement[bool]
) -> None:
    await mark_notifications_read(context, member.id, *conditions)
    await mark_broadcasts_read(context, member, *conditions)


async def mark_notification_read(context: Context, member: Profile, notification_id: UUID) -> None:
    has_id = Notification.id == notification_id
    is_received = exists().where(has_id, match_received_rows(member))
    if not await context.session.scalar(select(is_received)):
        raise NotFoundError("Notification", notification_id)
    await mark_inbox_read(context, member, has_id)


async def delete_old_notifications(context: Context) -> None:
    cutoff = get_current_time() - RETENTION
    await context.session.execute(delete(Notification).where(Notification.created_at < cutoff))
