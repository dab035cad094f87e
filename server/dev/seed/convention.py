"""A three-day convention about eight weeks away, with tickets in every state."""

from calendar import FRIDAY
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.fakes import APPROVED_CARD_TOKEN
from dev.seed.demo import Demo
from rostrum.clock import get_current_time
from rostrum.convention import conventions, payments, program, registrations, staff
from rostrum.convention.schemas import (
    AgendaItemInput,
    ConventionInput,
    RecordedPayment,
    TicketTypeInput,
)
from rostrum.federation.service import get_federation

# Name, price in cents and quantity.
TICKET_TYPES = [("Full weekend", 3500, 95), ("Saturday only", 2000, 44)]

# Day index, start hour, duration in hours, title and room.
AGENDA = [
    (0, 16, 2, "Check-in and chapter fair", "Atrium"),
    (0, 18, 1.5, "Welcome dinner", "Grand Hall"),
    (0, 20, 1.5, "Parliamentary procedure, the fun way", "Harbor Room"),
    (1, 9, 1.5, "Opening session", "Grand Hall"),
    (1, 11, 1.5, "Running a campus voter drive", "Harbor Room"),
    (1, 14, 2, "Debate championship final", "Grand Hall"),
    (1, 16.5, 1, "State board candidate forum", "Lighthouse Theater"),
    (2, 9.5, 2, "Board elections", "Grand Hall"),
    (2, 12, 1, "Awards and closing", "Grand Hall"),
]

# Member, ticket type index and how they paid. None leaves the registration unpaid.
SALES: list[tuple[str, int, str | None]] = [
    ("maya", 0, "card"),
    ("priya", 0, "card"),
    ("amara", 0, "card"),
    ("theo", 0, "cash"),
    ("ben", 1, "transfer"),
    ("grace", 0, "check"),
    ("jose", 1, "card"),
    ("imani", 0, "card"),
    ("maximiliana", 0, "card"),
    ("owen", 0, "card"),
    ("freya", 1, "cash"),
    ("andre", 0, "card"),
    ("caleb", 0, None),
    ("bianca", 1, None),
]
REFUNDED_MEMBER = "andre"


async def create_convention(demo: Demo) -> list[UUID]:
    """Return the ids of its ticket types."""
    async with demo.open_context(timedelta(days=16)) as context:
        officer = await demo.get_profile(context, "camille")
        time_zone = ZoneInfo((await get_federation(context)).time_zone)
        earliest_day = get_current_time().date() + timedelta(weeks=10)
        first_day = earliest_day + timedelta(days=(FRIDAY - earliest_day.weekday()) % 7)
        midnight = datetime(first_day.year, first_day.month, first_day.day, tzinfo=time_zone)
        convention = await conventions.create_convention(
            context,
            officer,
            ConventionInput(
                title=f"State Convention {first_day.year}",
                starts_at=midnight + timedelta(hours=16),
                ends_at=midnight + timedelta(days=2, hours=13),
                location="Port Ellery Civic Center",
                description=(
                    "Three days of debate, workshops and board elections with every chapter in "
                    "the state."
                ),
            ),
        )
        for name, price_cents, quantity in TICKET_TYPES:
            ticket_type = TicketTypeInput(
                name=name,
                price_cents=price_cents,
                quantity=quantity,
                sales_end=midnight - timedelta(days=13, hours=6),
            )
            await program.create_ticket_type(context, officer, convention.id, ticket_type)
        for day_index, hour, duration_hours, title, room in AGENDA:
            starts_at = midnight + timedelta(days=day_index, hours=hour)
            ends_at = starts_at + timedelta(hours=duration_hours)
            item = AgendaItemInput(title=title, room=room, starts_at=starts_at, ends_at=ends_at)
            await program.create_agenda_item(context, officer, convention.id, item)
        await staff.add_staff(context, officer, convention.id, demo.profile_ids["priya"])
        convention = await conventions.publish_convention(context, officer, convention.id)
    return [ticket_type.id for ticket_type in convention.ticket_types]


async def seed_convention(demo: Demo) -> None:
    ticket_type_ids = await create_convention(demo)
    for index, (first_name, type_index, method) in enumerate(SALES):
        async with demo.open_context(timedelta(days=len(SALES) - index)) as context:
            member = await demo.get_profile(context, first_name)
            officer = await demo.get_profile(context, "camille")
            registration = await registrations.create_registration(
                context, member, ticket_type_ids[type_index]
            )
            if method == "card":
                await payments.confirm_payment(
                    context, member, registration.id, APPROVED_CARD_TOKEN
                )
            elif method:
                payment = RecordedPayment(method=method, reference=f"Receipt {1040 + index}")
                await payments.record_payment(context, officer, registration.id, payment)
            if first_name == REFUNDED_MEMBER:
                await payments.refund_registration(context, officer, registration.id)
