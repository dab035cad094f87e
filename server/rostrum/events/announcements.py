"""Tells members about events: invalidations, notifications and cancellation emails."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select, union

from rostrum.context import Context
from rostrum.events.models import Event, Rsvp, TablingSlot, Volunteer
from rostrum.federation.service import get_federation
from rostrum.mail.service import queue_email
from rostrum.members.filters import IS_ACTIVE, match_chapter_members
from rostrum.members.models import Profile
from rostrum.notifications.broadcasts import broadcast_notification
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation


async def get_federation_zone(context: Context) -> ZoneInfo:
    return ZoneInfo((await get_federation(context)).time_zone)


def format_local_time(value: datetime, zone: ZoneInfo) -> str:
    local = value.astimezone(zone)
    return f"{local:%A, %B} {local.day} at {local.hour % 12 or 12}:{local:%M %p %Z}"


async def publish_event_change(context: Context, chapter_id: UUID | None) -> None:
    await publish_invalidation(context, topics.list_reader_topics(chapter_id), "events", "event")


async def publish_attendance_change(context: Context, member: Profile, event: Event) -> None:
    """A statewide RSVP refreshes only open details, so that it does not reload every list."""
    if event.chapter_id:
        await publish_event_change(context, event.chapter_id)
    else:
        await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "event")
        await publish_invalidation(context, [topics.get_profile_topic(member.id)], "events")


def match_participants(events: Sequence[Event]) -> ColumnElement[bool]:
    event_ids = [event.id for event in events]
    profile_ids = union(
        select(Rsvp.profile_id).where(Rsvp.event_id.in_(event_ids)),
        select(Volunteer.profile_id).join(TablingSlot).where(TablingSlot.event_id.in_(event_ids)),
    )
    return and_(IS_ACTIVE, Profile.id.in_(profile_ids))


def match_volunteers(slots: Sequence[TablingSlot]) -> ColumnElement[bool]:
    slot_ids = [slot.id for slot in slots]
    profile_ids = select(Volunteer.profile_id).where(Volunteer.slot_id.in_(slot_ids))
    return and_(IS_ACTIVE, Profile.id.in_(profile_ids))


async def notify_about_event(
    context: Context,
    leader: Profile,
    event: Event,
    recipients: ColumnElement[bool],
    notification_type: NotificationKind,
) -> None:
    await notify_profiles(
        context, recipients, notification_type, ref_id=event.id, actor=leader, subject=event.title
    )


async def announce_new_event(context: Context, leader: Profile, event: Event) -> None:
    if event.chapter_id:
        recipients = match_chapter_members(event.chapter_id)
        await notify_about_event(context, leader, event, recipients, NotificationKind.CHAPTER_EVENT)
    else:
        await broadcast_notification(
            context,
            NotificationKind.STATE_EVENT,
            ref_id=event.id,
            actor=leader,
            subject=event.title,
        )


async def email_members(
    context: Context, leader: Profile, recipients: ColumnElement[bool], subject: str, body: str
) -> None:
    addresses = await context.session.scalars(
        select(Profile.email).where(recipients, Profile.id != leader.id)
    )
    for address in addresses:
        queue_email(context, address, subject, body)


async def announce_cancellation(context: Context, leader: Profile, events: list[Event]) -> None:
    """Tell each participant once, through the first of `events` that they had joined."""
    zone = await get_federation_zone(context)
    for index, event in enumerate(events):
        recipients = and_(match_participants([event]), ~match_participants(events[:index]))
        await notify_about_event(
            context, leader, event, recipients, NotificationKind.EVENT_CANCELLED
        )
        later_weeks = " The later weeks are cancelled too." if events[index + 1 :] else ""
        body = (
            f"{event.title} on {format_local_time(event.starts_at, zone)} is cancelled."
            f"{later_weeks}\n\nSee what else is coming up: "
            f"{context.settings.build_app_url('events')}\n"
        )
        await email_members(context, leader, recipients, f"Cancelled: {event.title}", body)


async def announce_cancelled_shift(
    context: Context, leader: Profile, event: Event, slot: TablingSlot
) -> None:
    recipients = match_volunteers([slot])
    await notify_profiles(
        context,
        recipients,
        NotificationKind.EVENT_CANCELLED,
        ref_id=event.id,
        actor=leader,
        subject=f"Your shift at {event.title}",
    )
    start_time = format_local_time(slot.starts_at, await get_federation_zone(context))
    body = (
        f"Your shift at {event.title} on {start_time} is cancelled.\n\n"
        f"Pick another: {context.settings.build_app_url(f'events/{event.id}')}\n"
    )
    await email_members(context, leader, recipients, f"Shift cancelled: {event.title}", body)
