"""The rules for an event's times. Nothing here touches the database."""

from datetime import UTC, timedelta
from typing import TypeVar
from zoneinfo import ZoneInfo

from rostrum.clock import get_current_time
from rostrum.errors import InvalidInputError
from rostrum.events.models import EventKind
from rostrum.events.schemas import EventFields, SlotFields

MAX_DURATION = timedelta(days=14)

Period = TypeVar("Period", EventFields, SlotFields)


def validate_schedule(kind: EventKind, values: EventFields) -> None:
    periods: list[EventFields | SlotFields] = [values, *values.slots]
    if any(period.ends_at <= period.starts_at for period in periods):
        raise InvalidInputError("end_before_start", "endsAt must be after startsAt")
    if values.ends_at <= get_current_time():
        raise InvalidInputError("event_in_past", "endsAt must be in the future")
    if values.ends_at - values.starts_at > MAX_DURATION:
        raise InvalidInputError("event_too_long", f"The duration exceeds {MAX_DURATION.days} days")
    if kind == EventKind.TABLING and not values.slots:
        raise InvalidInputError("shifts_required", "slots must not be empty for the kind tabling")
    if kind != EventKind.TABLING and values.slots:
        raise InvalidInputError("invalid_input", f"slots must be empty for the kind {kind}")
    if any(s.starts_at < values.starts_at or s.ends_at > values.ends_at for s in values.slots):
        raise InvalidInputError("shift_outside_event", "Each slot must lie within the event")
    slot_ids = [slot.id for slot in values.slots if slot.id]
    if len(set(slot_ids)) < len(slot_ids):
        raise InvalidInputError("invalid_input", "slots repeats an id")


def offset_period(period: Period, offset: timedelta) -> Period:
    times = {"starts_at": period.starts_at + offset, "ends_at": period.ends_at + offset}
    return period.model_copy(update=times)


def add_weeks(values: EventFields, week_count: int, zone: ZoneInfo) -> EventFields:
    """Return `values` at the same local start time, `week_count` weeks later.

    Durations are kept, so a daylight-saving change cannot put an end before its start.
    """
    if week_count == 0:
        return values
    local_start = values.starts_at.astimezone(zone) + timedelta(weeks=week_count)
    offset = local_start.astimezone(UTC) - values.starts_at
    slots = [offset_period(slot, offset) for slot in values.slots]
    return offset_period(values, offset).model_copy(update={"slots": slots})
