"""Seat counts. They decide a sale only while the convention's row is locked."""

from datetime import datetime

from sqlalchemy import func, or_, select

from rostrum.context import Context
from rostrum.convention.filters import IS_PAID, match_reserved
from rostrum.convention.models import Registration, TicketType
from rostrum.errors import ConflictError
from rostrum.events.models import Event


def get_sales_end(convention: Event, ticket_type: TicketType) -> datetime:
    return min(ticket_type.sales_end, convention.ends_at)


async def count_taken_seats(context: Context, ticket_type: TicketType) -> int:
    result = await context.session.execute(
        select(func.count()).where(
            Registration.ticket_type_id == ticket_type.id, or_(IS_PAID, match_reserved())
        )
    )
    return result.scalar_one()


async def count_available_seats(context: Context, ticket_type: TicketType) -> int:
    return ticket_type.quantity - await count_taken_seats(context, ticket_type)


def build_sold_out_error(ticket_type: TicketType) -> ConflictError:
    return ConflictError("sold_out", f"All {ticket_type.quantity} seats are paid or reserved")


async def has_seat(context: Context, registration: Registration) -> bool:
    """Return whether the unpaid `registration` holds a seat or can take an available one."""
    if registration.is_reserved:
        return True
    return await count_available_seats(context, registration.ticket_type) > 0
