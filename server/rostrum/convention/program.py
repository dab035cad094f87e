"""State officers' edits to a convention's ticket types and agenda."""

from datetime import date
from typing import TypeVar
from uuid import UUID

from sqlalchemy import exists, func, select

from rostrum.context import Context
from rostrum.convention.access import lock_convention
from rostrum.convention.conventions import finish_edit
from rostrum.convention.models import AgendaItem, Registration, TicketType
from rostrum.convention.schemas import AgendaItemInput, ConventionRead, TicketTypeInput
from rostrum.convention.seats import count_taken_seats
from rostrum.errors import ConflictError, InvalidInputError, NotFoundError
from rostrum.events.announcements import get_federation_zone
from rostrum.events.models import Event
from rostrum.members.models import Profile

MAX_TICKET_TYPE_COUNT = 12
MAX_AGENDA_ITEM_COUNT = 200

Entry = TypeVar("Entry", TicketType, AgendaItem)


async def get_entry(
    context: Context, model: type[Entry], convention: Event, entry_id: UUID
) -> Entry:
    entry = await context.session.get(model, entry_id)
    if entry is None or entry.event_id != convention.id:
        raise NotFoundError(model.__name__, entry_id)
    return entry


async def count_entries(context: Context, model: type[Entry], convention: Event) -> int:
    result = await context.session.execute(
        select(func.count()).where(model.event_id == convention.id)
    )
    return result.scalar_one()


async def create_ticket_type(
    context: Context, officer: Profile, convention_id: UUID, values: TicketTypeInput
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    if await count_entries(context, TicketType, convention) >= MAX_TICKET_TYPE_COUNT:
        raise ConflictError("too_many_ticket_types", f"The limit is {MAX_TICKET_TYPE_COUNT}")
    context.session.add(TicketType(event_id=convention.id, **dict(values)))
    return await finish_edit(context, officer, convention)


async def update_ticket_type(
    context: Context,
    officer: Profile,
    convention_id: UUID,
    ticket_type_id: UUID,
    values: TicketTypeInput,
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    ticket_type = await get_entry(context, TicketType, convention, ticket_type_id)
    taken_count = await count_taken_seats(context, ticket_type)
    if values.quantity < taken_count:
        raise ConflictError(
            "quantity_below_sold",
            f"quantity {values.quantity} is below the {taken_count} seats paid or reserved",
        )
    for name, value in values:
        setattr(ticket_type, name, value)
    return await finish_edit(context, officer, convention)


async def delete_ticket_type(
    context: Context, officer: Profile, convention_id: UUID, ticket_type_id: UUID
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    ticket_type = await get_entry(context, TicketType, convention, ticket_type_id)
    is_referenced = exists().where(Registration.ticket_type_id == ticket_type.id)
    if await context.session.scalar(select(is_referenced)):
        raise ConflictError("ticket_type_in_use", f"TicketType {ticket_type.id} has registrations")
    await context.session.delete(ticket_type)
    return await finish_edit(context, officer, convention)


async def resolve_agenda_day(context: Context, convention: Event, values: AgendaItemInput) -> date:
    """Return the item's date in the federation's time zone, which must be a convention day."""
    time_zone = await get_federation_zone(context)
    first_day, day, last_day = (
        timestamp.astimezone(time_zone).date()
        for timestamp in (convention.starts_at, values.starts_at, convention.ends_at)
    )
    if not first_day <= day <= last_day:
        raise InvalidInputError(
            "outside_convention_days", f"startsAt is on {day}, outside {first_day} to {last_day}"
        )
    return day


async def create_agenda_item(
    context: Context, officer: Profile, convention_id: UUID, values: AgendaItemInput
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    if await count_entries(context, AgendaItem, convention) >= MAX_AGENDA_ITEM_COUNT:
        raise ConflictError("too_many_agenda_items", f"The limit is {MAX_AGENDA_ITEM_COUNT}")
    day = await resolve_agenda_day(context, convention, values)
    context.session.add(AgendaItem(event_id=convention.id, day=day, **dict(values)))
    return await finish_edit(context, officer, convention)


async def update_agenda_item(
    context: Context, officer: Profile, convention_id: UUID, item_id: UUID, values: AgendaItemInput
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    item = await get_entry(context, AgendaItem, convention, item_id)
    item.day = await resolve_agenda_day(context, convention, values)
    for name, value in values:
        setattr(item, name, value)
    return await finish_edit(context, officer, convention)


async def delete_agenda_item(
    context: Context, officer: Profile, convention_id: UUID, item_id: UUID
) -> ConventionRead:
    convention = await lock_convention(context, officer, convention_id)
    await context.session.delete(await get_entry(context, AgendaItem, convention, item_id))
    return await finish_edit(context, officer, convention)
