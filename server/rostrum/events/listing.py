"""The event list, the caller's commitments, and the members who joined an event."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select, true, union_all

from rostrum.chapters.models import Chapter
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.filters import IS_PAID
from rostrum.convention.models import Registration
from rostrum.errors import NotFoundError
from rostrum.events.access import (
    get_readable_event,
    match_chapter_or_statewide,
    match_readable_events,
)
from rostrum.events.models import Event, EventKind, Rsvp, TablingSlot, Volunteer
from rostrum.events.schemas import CommitmentList, CommitmentRead, EventFilter, EventSummary
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page, PageRequest, fetch_page

# How far ahead a cancelled event stays listed for members who had not joined it.
CANCELLATION_NOTICE = timedelta(days=7)
# iOS keeps at most 64 scheduled notifications for an app.
MAX_COMMITMENT_COUNT = 50

RSVP_COUNT = select(func.count()).where(Rsvp.event_id == Event.id).scalar_subquery()
VOLUNTEER_COUNT = select(func.count()).where(Volunteer.slot_id == TablingSlot.id).scalar_subquery()

KIND_CONDITIONS: dict[EventFilter, ColumnElement[bool]] = {
    EventFilter.ALL: true(),
    EventFilter.CHAPTER: Event.kind == EventKind.CHAPTER,
    EventFilter.STATE: Event.kind.in_([EventKind.STATE, EventKind.CONVENTION]),
    EventFilter.TABLING: Event.kind == EventKind.TABLING,
}


def match_going(viewer: Profile) -> ColumnElement[bool]:
    """Match the events for which `viewer` has an RSVP or a paid ticket."""
    return or_(
        exists().where(Rsvp.event_id == Event.id, Rsvp.profile_id == viewer.id),
        exists().where(
            Registration.event_id == Event.id, Registration.profile_id == viewer.id, IS_PAID
        ),
    )


def match_volunteering(viewer: Profile) -> ColumnElement[bool]:
    return exists().where(
        TablingSlot.event_id == Event.id,
        Volunteer.slot_id == TablingSlot.id,
        Volunteer.profile_id == viewer.id,
    )


def select_summaries(viewer: Profile) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_summary`."""
    open_spot_count = (
        select(func.coalesce(func.sum(TablingSlot.max_volunteers - VOLUNTEER_COUNT), 0))
        .where(TablingSlot.event_id == Event.id, TablingSlot.ends_at > get_current_time())
        .scalar_subquery()
    )
    return select(
        Event,
        Chapter.name,
        RSVP_COUNT,
        open_spot_count,
        match_going(viewer),
        match_volunteering(viewer),
    ).outerjoin(Chapter)


def build_summary(
    event: Event,
    chapter_name: str | None,
    rsvp_count: int,
    open_spot_count: int,
    going: bool,
    volunteering: bool,
) -> EventSummary:
    return EventSummary(
        id=event.id,
        kind=event.kind,
        chapter_id=event.chapter_id,
        chapter_name=chapter_name,
        title=event.title,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        location=event.location,
        capacity=event.capacity,
        cancelled=event.cancelled,
        series_id=event.series_id,
        rsvp_count=rsvp_count,
        open_spot_count=open_spot_count,
        going=going,
        volunteering=volunteering,
    )


async def list_events(
    context: Context,
    viewer: Profile,
    page_request: PageRequest,
    *,
    event_filter: EventFilter,
    past: bool,
    chapter_id: UUID | None,
) -> Page[EventSummary]:
    """List statewide events and those of `chapter_id`, which defaults to the viewer's chapter."""
    if chapter_id and not viewer.can_read_chapter(chapter_id):
        raise NotFoundError("Chapter", chapter_id)
    now = get_current_time()
    is_joined = or_(match_going(viewer), match_volunteering(viewer))
    if event_filter == EventFilter.MINE:
        selection = is_joined
    else:
        audience = match_chapter_or_statewide(chapter_id or viewer.chapter_id)
        selection = and_(audience, KIND_CONDITIONS[event_filter])
    if past:
        period = and_(Event.ends_at <= now, ~Event.cancelled)
    else:
        is_soon = Event.starts_at < now + CANCELLATION_NOTICE
        period = and_(Event.ends_at > now, or_(~Event.cancelled, is_soon, is_joined))
    return await fetch_page(
        context.session,
        select_summaries(viewer).where(match_readable_events(viewer), selection, period),
        page_request,
        sort_columns=[Event.starts_at, Event.id],
        descending=past,
        build_item=build_summary,
    )


def select_shifts(profile_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select a member's shifts in events that are not cancelled, as `CommitmentRead` rows."""
    return (
        select(
            TablingSlot.id,
            TablingSlot.event_id,
            Event.title,
            Event.location,
            TablingSlot.starts_at,
            TablingSlot.ends_at,
        )
        .join(Event)
        .join(Volunteer)
        .where(Volunteer.profile_id == profile_id, ~Event.cancelled)
    )


async def list_commitments(context: Context, viewer: Profile) -> CommitmentList:
    """List what the viewer joined and has yet to start. A shift stands in for its event."""
    events = select(
        Event.id,
        Event.id.label("event_id"),
        Event.title,
        Event.location,
        Event.starts_at,
        Event.ends_at,
    ).where(match_going(viewer), ~match_volunteering(viewer), ~Event.cancelled)
    is_readable = match_readable_events(viewer)
    commitments = union_all(
        events.where(is_readable), select_shifts(viewer.id).where(is_readable)
    ).subquery()
    rows = await context.session.execute(
        select(commitments)
        .where(commitments.c.starts_at > get_current_time())
        .order_by(commitments.c.starts_at, commitments.c.id)
        .limit(MAX_COMMITMENT_COUNT)
    )
    return CommitmentList(items=[CommitmentRead.model_validate(row) for row in rows])


async def list_attendees(
    context: Context,
    viewer: Profile,
    event_id: UUID,
    slot_id: UUID | None,
    page_request: PageRequest,
) -> Page[ProfileSummary]:
    """List the members who are going, or the volunteers of `slot_id`."""
    event = await get_readable_event(context, viewer, event_id)
    if slot_id:
        statement = (
            select(Profile)
            .join(Volunteer)
            .join(TablingSlot)
            .where(TablingSlot.id == slot_id, TablingSlot.event_id == event.id)
        )
    else:
        statement = select(Profile).join(Rsvp).where(Rsvp.event_id == event.id)
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=[Profile.search_name, Profile.id],
        build_item=lambda profile: build_profile_summary(context, profile),
    )
