"""Fetches an event and authorizes the caller in one step."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError, ForbiddenError, NotFoundError
from rostrum.events.models import Event, EventKind
from rostrum.members.models import Profile


def match_chapter_or_statewide(chapter_id: UUID) -> ColumnElement[bool]:
    return or_(Event.chapter_id == chapter_id, Event.chapter_id.is_(None))


def match_readable_events(viewer: Profile) -> ColumnElement[bool]:
    audience = true() if viewer.is_state_officer else match_chapter_or_statewide(viewer.chapter_id)
    return and_(Event.published, audience)


async def get_readable_event(
    context: Context, viewer: Profile, event_id: UUID, *, lock: bool = False
) -> Event:
    """`lock` serializes the event's edits, RSVPs and sign-ups."""
    statement = select(Event).where(Event.id == event_id, match_readable_events(viewer))
    event = await context.session.scalar(
        statement.with_for_update(key_share=True) if lock else statement
    )
    if event is None:
        raise NotFoundError("Event", event_id)
    return event


def require_changeable(event: Event) -> None:
    if event.kind == EventKind.CONVENTION:
        raise ForbiddenError("forbidden", "A convention changes only through /conventions")
    if event.cancelled:
        raise ConflictError("event_cancelled", f"Event {event.id} was cancelled")
    if event.ends_at <= get_current_time():
        raise ConflictError("event_ended", f"Event {event.id} ended at {event.ends_at}")


def require_chapter_leader(leader: Profile, chapter_id: UUID | None) -> None:
    if not leader.can_lead_chapter(chapter_id):
        raise ForbiddenError("forbidden", f"role {leader.role} does not lead chapter {chapter_id}")


def match_later_weeks(event: Event) -> ColumnElement[bool]:
    return and_(
        Event.series_id.is_not(None),
        Event.series_id == event.series_id,
        Event.week_index > event.week_index,
        ~Event.cancelled,
        Event.ends_at > get_current_time(),
    )


async def lock_editable_events(
    context: Context, leader: Profile, event_id: UUID, *, include_later_weeks: bool
) -> list[Event]:
    """Return the event, followed by its later occurrences if they are included."""
    event = await get_readable_event(context, leader, event_id, lock=True)
    require_chapter_leader(leader, event.chapter_id)
    require_changeable(event)
    if not include_later_weeks:
        return [event]
    later_events = await context.session.scalars(
        select(Event)
        .where(match_later_weeks(event))
        .order_by(Event.week_index)
        .with_for_update(key_share=True)
    )
    return [event, *later_events]
