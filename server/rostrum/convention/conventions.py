"""Reading conventions, and their life cycle: draft, published, cancelled."""

from datetime import UTC
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from rostrum.audit.recording import record_action
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.access import (
    IS_CONVENTION,
    get_convention,
    get_registration_convention_id,
    lock_convention,
    require_not_cancelled,
)
from rostrum.convention.filters import IS_OPEN, IS_UNPAID
from rostrum.convention.models import AgendaItem, Registration, RegistrationStatus
from rostrum.convention.presentation import load_convention
from rostrum.convention.publishing import publish_convention_change
from rostrum.convention.schemas import ConventionInput, ConventionRead, ConventionSummary
from rostrum.errors import ConflictError
from rostrum.events.announcements import get_federation_zone
from rostrum.events.models import Event, EventKind
from rostrum.mail.service import queue_email
from rostrum.members.models import Profile
from rostrum.notifications.broadcasts import broadcast_notification
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.pagination import Page, PageRequest, fetch_page


async def read_current_convention(context: Context, viewer: Profile) -> ConventionRead | None:
    """Return the next published convention, or a cancelled one if there is no other."""
    convention = await context.session.scalar(
        select(Event)
        .where(IS_CONVENTION, Event.published, Event.ends_at > get_current_time())
        .order_by(Event.cancelled, Event.starts_at, Event.id)
        .limit(1)
    )
    return await load_convention(context, viewer, convention) if convention else None


async def read_convention(context: Context, viewer: Profile, convention_id: UUID) -> ConventionRead:
    convention = await get_convention(context, viewer, convention_id)
    return await load_convention(context, viewer, convention)


async def read_registration_convention(
    context: Context, viewer: Profile, registration_id: UUID
) -> ConventionRead:
    convention_id = await get_registration_convention_id(context, registration_id, viewer)
    return await read_convention(context, viewer, convention_id)


async def list_conventions(context: Context, page_request: PageRequest) -> Page[ConventionSummary]:
    return await fetch_page(
        context.session,
        select(Event).where(IS_CONVENTION),
        page_request,
        sort_columns=[Event.starts_at, Event.id],
        descending=True,
        build_item=ConventionSummary.model_validate,
    )


async def finish_edit(context: Context, officer: Profile, convention: Event) -> ConventionRead:
    await context.session.flush()
    await publish_convention_change(context, convention)
    return await load_convention(context, officer, convention)


def match_registrants(convention: Event) -> ColumnElement[bool]:
    return Profile.id.in_(
        select(Registration.profile_id).where(Registration.event_id == convention.id, IS_OPEN)
    )


async def create_convention(
    context: Context, officer: Profile, values: ConventionInput
) -> ConventionRead:
    convention = Event(kind=EventKind.CONVENTION, published=False, **dict(values))
    context.session.add(convention)
    return await finish_edit(context, officer, convention)


async def move_agenda(context: Context, convention: Event, values: ConventionInput) -> None:
    """Move the agenda, at its local times, if both dates move by the same number of days."""
    zone = await get_federation_zone(context)
    start_offset, end_offset = (
        new_time.astimezone(zone).date() - old_time.astimezone(zone).date()
        for old_time, new_time in (
            (convention.starts_at, values.starts_at),
            (convention.ends_at, values.ends_at),
        )
    )
    if not start_offset or start_offset != end_offset:
        return
    items = await context.session.scalars(
        select(AgendaItem).where(AgendaItem.event_id == convention.id)
    )
    for item in items:
        duration = item.ends_at - item.starts_at
        item.day += start_offset
        item.starts_at = (item.starts_at.astimezone(zone) + start_offset).astimezone(UTC)
        item.ends_at = item.starts_at + duration


async def update_convention(
    context: Context, officer: Profile, convention_id: UUID, values: ConventionInput
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    require_not_cancelled(convention)
    await move_agenda(context, convention, values)
    changed_names = {name for name, value in values if getattr(convention, name) != value}
    for name, value in values:
        setattr(convention, name, value)
    if changed_names & {"starts_at", "ends_at", "location"}:
        await notify_profiles(
            context,
            match_registrants(convention),
            NotificationKind.EVENT_CHANGED,
            ref_id=convention.id,
            actor=officer,
            subject=convention.title,
        )
    return await finish_edit(context, officer, convention)


async def publish_convention(
    context: Context, officer: Profile, convention_id: UUID
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    if not convention.published:
        if convention.ends_at < get_current_time():
            raise ConflictError("convention_ended", f"endsAt {convention.ends_at} is in the past")
        convention.published = True
        record_action(context, officer, "convention_published", None, convention.title)
        await broadcast_notification(
            context,
            NotificationKind.CONVENTION_PUBLISHED,
            ref_id=convention.id,
            actor=officer,
            subject=convention.title,
        )
    return await finish_edit(context, officer, convention)


async def notify_cancellation(context: Context, officer: Profile, convention: Event) -> None:
    await notify_profiles(
        context,
        match_registrants(convention),
        NotificationKind.EVENT_CANCELLED,
        ref_id=convention.id,
        actor=officer,
        subject=convention.title,
    )
    body = (
        f"{convention.title} is cancelled. If you paid for a ticket, the state officers will "
        "arrange your refund.\n\n"
        f"Write to Support in the app: {context.settings.build_app_url('')}\n"
    )
    emails = await context.session.scalars(
        select(Profile.email).where(match_registrants(convention))
    )
    for email in emails:
        queue_email(context, email, f"{convention.title} is cancelled", body)


async def cancel_convention(
    context: Context, officer: Profile, convention_id: UUID
) -> ConventionRead:
    """Stop sales and cancel unpaid registrations. Paid ones stay until an officer refunds them."""
    convention = await lock_convention(context, officer, convention_id)
    if not convention.published:
        raise ConflictError("convention_draft", "A draft is deleted, not cancelled")
    if not convention.cancelled:
        convention.cancelled = True
        record_action(context, officer, "convention_cancelled", None, convention.title)
        await notify_cancellation(context, officer, convention)
        await context.session.execute(
            update(Registration)
            .where(Registration.event_id == convention.id, IS_UNPAID)
            .values(status=RegistrationStatus.CANCELLED, expired=False)
        )
    return await finish_edit(context, officer, convention)


async def delete_draft(context: Context, officer: Profile, convention_id: UUID) -> None:
    convention = await lock_convention(context, officer, convention_id)
    if convention.published:
        raise ConflictError("convention_published", "A published convention can only be cancelled")
    await publish_convention_change(context, convention)
    await context.session.delete(convention)
