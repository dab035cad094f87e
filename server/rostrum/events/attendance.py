"""RSVPs and shift sign-ups. Each locks first and counts in a second statement."""

from collections import Counter
from uuid import UUID

from sqlalchemy import delete, func, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.events.access import get_readable_event, match_readable_events, require_changeable
from rostrum.events.announcements import publish_attendance_change, publish_event_change
from rostrum.events.detail import find_overlap, list_shifts_during, load_event
from rostrum.events.models import Event, Rsvp, TablingSlot, Volunteer
from rostrum.events.schemas import EventRead
from rostrum.members.models import Profile, Status


async def count_rsvps(context: Context, event: Event) -> int:
    result = await context.session.execute(select(func.count()).where(Rsvp.event_id == event.id))
    return result.scalar_one()


async def count_volunteers_by_slot(context: Context, event: Event) -> Counter[UUID]:
    slot_ids = await context.session.scalars(
        select(Volunteer.slot_id).join(TablingSlot).where(TablingSlot.event_id == event.id)
    )
    return Counter(slot_ids)


async def add_rsvp(context: Context, member: Profile, event_id: UUID) -> EventRead:
    event = await get_readable_event(context, member, event_id, lock=True)
    require_changeable(event)
    if not await context.session.get(Rsvp, (event.id, member.id)):
        if event.capacity is not None and await count_rsvps(context, event) >= event.capacity:
            raise ConflictError("event_full", f"Event {event.id} has {event.capacity} RSVPs")
        context.session.add(Rsvp(event_id=event.id, profile_id=member.id))
        await publish_attendance_change(context, member, event)
    return await load_event(context, member, event)


async def withdraw_rsvp(context: Context, member: Profile, event_id: UUID) -> EventRead:
    event = await get_readable_event(context, member, event_id)
    require_changeable(event)
    await context.session.execute(
        delete(Rsvp).where(Rsvp.event_id == event.id, Rsvp.profile_id == member.id)
    )
    await publish_attendance_change(context, member, event)
    return await load_event(context, member, event)


async def get_upcoming_slot(context: Context, event: Event, slot_id: UUID) -> TablingSlot:
    slot = await context.session.get(TablingSlot, slot_id)
    if slot is None or slot.event_id != event.id:
        raise NotFoundError("Slot", slot_id)
    require_changeable(event)
    if slot.ends_at <= get_current_time():
        raise ConflictError("shift_ended", f"Slot {slot.id} ended at {slot.ends_at}")
    return slot


async def lock_member(context: Context, member: Profile) -> None:
    """Serialize one member's sign-ups, which may be for different events."""
    await context.session.execute(
        select(Profile.id).where(Profile.id == member.id).with_for_update(key_share=True)
    )


async def add_volunteer(
    context: Context, member: Profile, event_id: UUID, slot_id: UUID
) -> EventRead:
    await lock_member(context, member)
    event = await get_readable_event(context, member, event_id, lock=True)
    slot = await get_upcoming_slot(context, event, slot_id)
    if not await context.session.get(Volunteer, (slot.id, member.id)):
        volunteer_counts = await count_volunteers_by_slot(context, event)
        if volunteer_counts[slot.id] >= slot.max_volunteers:
            raise ConflictError("shift_full", f"Slot {slot.id} has {slot.max_volunteers} members")
        if overlap := find_overlap(slot, await list_shifts_during(context, member, event)):
            raise ConflictError("shift_overlap", f"Slot {slot.id} overlaps slot {overlap.id}")
        context.session.add(Volunteer(slot_id=slot.id, profile_id=member.id))
        await publish_attendance_change(context, member, event)
    return await load_event(context, member, event)


async def withdraw_volunteer(
    context: Context, member: Profile, event_id: UUID, slot_id: UUID
) -> EventRead:
    event = await get_readable_event(context, member, event_id)
    slot = await get_upcoming_slot(context, event, slot_id)
    await context.session.execute(
        delete(Volunteer).where(Volunteer.slot_id == slot.id, Volunteer.profile_id == member.id)
    )
    await publish_attendance_change(context, member, event)
    return await load_event(context, member, event)


async def release_commitments(context: Context, member: Profile) -> None:
    """Free the spots that `member` holds in upcoming events that they can no longer open.

    Call it after changing the member's status, role or chapter.
    """
    event_ids = select(Event.id).where(Event.ends_at > get_current_time())
    if member.status == Status.ACTIVE:
        event_ids = event_ids.where(~match_readable_events(member))
    slot_ids = select(TablingSlot.id).where(TablingSlot.event_id.in_(event_ids))
    released_rsvps = await context.session.scalars(
        delete(Rsvp)
        .where(Rsvp.profile_id == member.id, Rsvp.event_id.in_(event_ids))
        .returning(Rsvp.event_id)
    )
    released_shifts = await context.session.scalars(
        delete(Volunteer)
        .where(Volunteer.profile_id == member.id, Volunteer.slot_id.in_(slot_ids))
        .returning(Volunteer.slot_id)
    )
    if released_rsvps.all() or released_shifts.all():
        await publish_event_change(context, None)
