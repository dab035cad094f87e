"""Builds the full view of one event, in a fixed number of queries."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.events.access import get_readable_event, match_later_weeks
from rostrum.events.listing import build_summary, select_shifts, select_summaries
from rostrum.events.models import Event, EventKind, Rsvp, TablingSlot, Volunteer
from rostrum.events.schemas import CommitmentRead, EventRead, SlotRead
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary

PREVIEW_PROFILE_COUNT = 3


async def list_slots(context: Context, event: Event) -> list[TablingSlot]:
    slots = await context.session.scalars(
        select(TablingSlot)
        .where(TablingSlot.event_id == event.id)
        .order_by(TablingSlot.starts_at, TablingSlot.ends_at, TablingSlot.id)
    )
    return list(slots)


async def list_shifts_during(
    context: Context, member: Profile, event: Event
) -> list[CommitmentRead]:
    rows = await context.session.execute(
        select_shifts(member.id)
        .where(TablingSlot.starts_at < event.ends_at, TablingSlot.ends_at > event.starts_at)
        .order_by(TablingSlot.starts_at)
    )
    return [CommitmentRead.model_validate(row) for row in rows]


def find_overlap(slot: TablingSlot, shifts: list[CommitmentRead]) -> CommitmentRead | None:
    """Return the first other shift that overlaps `slot`. Shifts that only touch do not overlap."""
    overlaps = (
        shift
        for shift in shifts
        if shift.id != slot.id and shift.starts_at < slot.ends_at and shift.ends_at > slot.starts_at
    )
    return next(overlaps, None)


async def load_slots(context: Context, viewer: Profile, event: Event) -> list[SlotRead]:
    volunteer_rows = await context.session.execute(
        select(Volunteer.slot_id, Profile)
        .join(Profile)
        .join(TablingSlot)
        .where(TablingSlot.event_id == event.id)
        .order_by(Volunteer.created_at)
    )
    volunteers: dict[UUID, list[Profile]] = defaultdict(list)
    for slot_id, profile in volunteer_rows:
        volunteers[slot_id].append(profile)
    shifts = await list_shifts_during(context, viewer, event)
    return [
        SlotRead(
            id=slot.id,
            starts_at=slot.starts_at,
            ends_at=slot.ends_at,
            max_volunteers=slot.max_volunteers,
            volunteer_count=len(volunteers[slot.id]),
            volunteers=[
                build_profile_summary(context, profile)
                for profile in volunteers[slot.id][:PREVIEW_PROFILE_COUNT]
            ],
            signed_up=any(profile.id == viewer.id for profile in volunteers[slot.id]),
            overlap=find_overlap(slot, shifts),
        )
        for slot in await list_slots(context, event)
    ]


async def load_event(context: Context, viewer: Profile, event: Event) -> EventRead:
    session = context.session
    summary_row = await session.execute(select_summaries(viewer).where(Event.id == event.id))
    later_week_count = await session.execute(select(func.count()).where(match_later_weeks(event)))
    attendees = await session.scalars(
        select(Profile)
        .join(Rsvp)
        .where(Rsvp.event_id == event.id)
        .order_by(Rsvp.created_at)
        .limit(PREVIEW_PROFILE_COUNT)
    )
    is_upcoming = not event.cancelled and event.ends_at > get_current_time()
    is_editable = is_upcoming and event.kind != EventKind.CONVENTION
    return EventRead(
        **dict(build_summary(*summary_row.one())),
        description=event.description,
        revision=event.revision,
        later_week_count=later_week_count.scalar_one(),
        can_edit=is_editable and viewer.can_lead_chapter(event.chapter_id),
        share_url=context.settings.build_app_url(f"events/{event.id}"),
        attendees=[build_profile_summary(context, profile) for profile in attendees],
        slots=await load_slots(context, viewer, event) if event.kind == EventKind.TABLING else [],
    )


async def get_event(context: Context, viewer: Profile, event_id: UUID) -> EventRead:
    return await load_event(context, viewer, await get_readable_event(context, viewer, event_id))
