"""What leaders do: create, edit and cancel events, with their weekly repeats and shifts."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, false, or_

from rostrum.chapters.models import Chapter
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.events import announcements
from rostrum.events.access import lock_editable_events, require_chapter_leader
from rostrum.events.attendance import count_rsvps, count_volunteers_by_slot
from rostrum.events.detail import list_slots, load_event
from rostrum.events.models import Event, EventKind, TablingSlot
from rostrum.events.schedule import add_weeks, validate_schedule
from rostrum.events.schemas import EventCreate, EventFields, EventRead, EventUpdate, SlotFields
from rostrum.members.models import Profile
from rostrum.notifications.models import NotificationKind

EDITABLE_FIELDS = ("title", "starts_at", "ends_at", "location", "description", "capacity")
# A change to one of these notifies everyone who joined the event.
ANNOUNCED_FIELDS = ("title", "starts_at", "ends_at", "location")


def assign_fields(event: Event, values: EventFields) -> None:
    for name in EDITABLE_FIELDS:
        setattr(event, name, getattr(values, name))


def build_slot(event: Event, values: SlotFields) -> TablingSlot:
    return TablingSlot(
        event_id=event.id,
        starts_at=values.starts_at,
        ends_at=values.ends_at,
        max_volunteers=values.max_volunteers,
    )


async def create_event(context: Context, leader: Profile, values: EventCreate) -> EventRead:
    chapter_id = None if values.kind == EventKind.STATE else values.chapter_id or leader.chapter_id
    require_chapter_leader(leader, chapter_id)
    if chapter_id and not await context.session.get(Chapter, chapter_id):
        raise NotFoundError("Chapter", chapter_id)
    validate_schedule(values.kind, values)

    zone = await announcements.get_federation_zone(context)
    series_id = uuid4() if values.week_count > 1 else None
    events: list[Event] = []
    slots: list[TablingSlot] = []
    for week_index in range(values.week_count):
        week_values = add_weeks(values, week_index, zone)
        event = Event(
            id=uuid4(),
            kind=values.kind,
            chapter_id=chapter_id,
            series_id=series_id,
            week_index=week_index,
        )
        assign_fields(event, week_values)
        events.append(event)
        slots += [build_slot(event, slot_values) for slot_values in week_values.slots]
    context.session.add_all(events)
    await context.session.flush()
    context.session.add_all(slots)

    await announcements.announce_new_event(context, leader, events[0])
    await announcements.publish_event_change(context, chapter_id)
    return await load_event(context, leader, events[0])


async def update_slots(
    context: Context,
    leader: Profile,
    event: Event,
    slots_by_id: dict[UUID, TablingSlot],
    slot_values: list[SlotFields],
) -> list[TablingSlot]:
    """Make the event's slots equal `slot_values`, and return those whose times changed."""
    volunteer_counts = await count_volunteers_by_slot(context, event)
    unmatched_slots = dict(slots_by_id)
    moved_slots = []
    for values in slot_values:
        slot = unmatched_slots.pop(values.id, None) if values.id else None
        if slot is None:
            context.session.add(build_slot(event, values))
            continue
        if values.max_volunteers < volunteer_counts[slot.id]:
            raise ConflictError(
                "shift_below_volunteers", f"Slot {slot.id} has more volunteers than maxVolunteers"
            )
        if (slot.starts_at, slot.ends_at) != (values.starts_at, values.ends_at):
            moved_slots.append(slot)
        slot.starts_at, slot.ends_at = values.starts_at, values.ends_at
        slot.max_volunteers = values.max_volunteers
    for slot in unmatched_slots.values():
        if volunteer_counts[slot.id]:
            await announcements.announce_cancelled_shift(context, leader, event, slot)
        await context.session.delete(slot)
    return moved_slots


def pair_slots(references: list[SlotFields], slots: list[TablingSlot]) -> dict[UUID, TablingSlot]:
    """Key `slots` by the id of the reference with the same times; pair the rest in time order.

    A slot without a reference is keyed by its own id.
    """
    slots_by_id: dict[UUID, TablingSlot] = {}
    unpaired_slots = list(slots)
    for requires_same_times in (True, False):
        for reference in references:
            times = (reference.starts_at, reference.ends_at)
            candidates = [
                slot
                for slot in unpaired_slots
                if not requires_same_times or (slot.starts_at, slot.ends_at) == times
            ]
            if candidates and reference.id and reference.id not in slots_by_id:
                slots_by_id[reference.id] = candidates[0]
                unpaired_slots.remove(candidates[0])
    return slots_by_id | {slot.id: slot for slot in unpaired_slots}


async def update_occurrence(
    context: Context,
    leader: Profile,
    event: Event,
    values: EventFields,
    reference_slots: list[SlotFields],
) -> ColumnElement[bool]:
    """Apply `values` to `event`, and return a condition on the members whom the change affects.

    `reference_slots` are the slots of the occurrence that the leader opened, as they were before
    the edit, moved to the week of `event`.
    """
    if values.capacity is not None and values.capacity < await count_rsvps(context, event):
        raise ConflictError("capacity_below_rsvps", f"Event {event.id} has more RSVPs")
    is_announced = any(getattr(event, name) != getattr(values, name) for name in ANNOUNCED_FIELDS)
    assign_fields(event, values)
    event.revision += 1

    slots_by_id = pair_slots(reference_slots, await list_slots(context, event))
    moved_slots = await update_slots(context, leader, event, slots_by_id, values.slots)
    if is_announced:
        return announcements.match_participants([event])
    return announcements.match_volunteers(moved_slots)


async def update_event(
    context: Context, leader: Profile, event_id: UUID, values: EventUpdate
) -> EventRead:
    events = await lock_editable_events(
        context, leader, event_id, include_later_weeks=values.include_later_weeks
    )
    first_event = events[0]
    if values.revision != first_event.revision:
        raise ConflictError("event_edited", f"The current revision is {first_event.revision}")
    validate_schedule(first_event.kind, values)

    zone = await announcements.get_federation_zone(context)
    previous_slots = [
        SlotFields.model_validate(slot, from_attributes=True, by_name=True)
        for slot in await list_slots(context, first_event)
    ]
    previous_values = values.model_copy(
        update={"starts_at": first_event.starts_at, "slots": previous_slots}
    )
    is_notified: ColumnElement[bool] = false()
    for event in events:
        week_count = event.week_index - first_event.week_index
        is_affected = await update_occurrence(
            context,
            leader,
            event,
            add_weeks(values, week_count, zone),
            add_weeks(previous_values, week_count, zone).slots,
        )
        await announcements.notify_about_event(
            context, leader, event, and_(is_affected, ~is_notified), NotificationKind.EVENT_CHANGED
        )
        is_notified = or_(is_notified, is_affected)
    await announcements.publish_event_change(context, first_event.chapter_id)
    return await load_event(context, leader, first_event)


async def cancel_event(
    context: Context, leader: Profile, event_id: UUID, *, include_later_weeks: bool
) -> EventRead:
    events = await lock_editable_events(
        context, leader, event_id, include_later_weeks=include_later_weeks
    )
    for event in events:
        event.cancelled = True
    await announcements.announce_cancellation(context, leader, events)
    await announcements.publish_event_change(context, events[0].chapter_id)
    return await load_event(context, leader, events[0])
