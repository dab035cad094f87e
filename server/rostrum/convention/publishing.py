"""Tells open apps, inboxes and mailboxes about convention changes."""

from uuid import UUID

from sqlalchemy import select

from rostrum.context import Context
from rostrum.convention.models import CheckInStaff, Registration
from rostrum.events.models import Event
from rostrum.mail.service import queue_email
from rostrum.members.models import Profile
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.realtime import topics
from rostrum.realtime.protocol import InvalidateEvent
from rostrum.realtime.publishing import publish_events, publish_invalidation


async def publish_convention_change(context: Context, convention: Event) -> None:
    topic = topics.ACTIVE_MEMBERS if convention.published else topics.STATE_OFFICERS
    await publish_invalidation(context, [topic], "conventions", "registrations", "events")


async def publish_availability_change(context: Context) -> None:
    """Call only when a ticket type sells out or reopens: every open app refetches."""
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "conventions")


async def publish_registration_change(context: Context, *profile_ids: UUID | None) -> None:
    owner_topics = [topics.get_profile_topic(value) for value in profile_ids if value]
    await publish_events(
        context,
        [
            (owner_topics, InvalidateEvent(resources=["conventions", "events"])),
            ([topics.STATE_OFFICERS], InvalidateEvent(resources=["registrations"])),
        ],
    )


async def publish_check_in_change(context: Context, registration: Registration) -> None:
    staff_ids = await context.session.scalars(
        select(CheckInStaff.profile_id).where(CheckInStaff.event_id == registration.event_id)
    )
    staff_topics = [topics.get_profile_topic(staff_id) for staff_id in staff_ids]
    await publish_invalidation(context, [*staff_topics, topics.STATE_OFFICERS], "checkIn")
    await publish_registration_change(context, registration.profile_id)


def format_price(price_cents: int) -> str:
    return f"${price_cents // 100:,}.{price_cents % 100:02}"


async def notify_ticket_paid(
    context: Context, convention: Event, registration: Registration, holder: Profile
) -> None:
    await notify_profiles(
        context,
        Profile.id == holder.id,
        NotificationKind.TICKET_PAID,
        ref_id=registration.id,
        subject=convention.title,
    )
    ticket_url = context.settings.build_app_url(f"ticket?registrationId={registration.id}")
    body = (
        f"You’re going to {convention.title}.\n\n"
        f"Ticket: {registration.ticket_type.name}\n"
        f"Total: {format_price(registration.price_cents)}\n"
        f"Where: {convention.location}\n"
        f"Ticket code: {registration.id.hex[:8].upper()}\n\n"
        f"Show your QR code at check-in: {ticket_url}\n"
    )
    queue_email(context, holder.email, f"Your ticket to {convention.title}", body)


async def notify_ticket_refunded(
    context: Context, convention: Event, registration: Registration, holder: Profile
) -> None:
    await notify_profiles(
        context,
        Profile.id == holder.id,
        NotificationKind.TICKET_REFUNDED,
        ref_id=registration.id,
        subject=convention.title,
    )
    body = (
        f"A state officer refunded your {registration.ticket_type.name} ticket to "
        f"{convention.title} ({format_price(registration.price_cents)}). "
        "Its QR code no longer admits you.\n\n"
        f"Questions? Write to Support in the app: {context.settings.build_app_url('')}\n"
    )
    queue_email(context, holder.email, f"Your ticket to {convention.title} was refunded", body)
