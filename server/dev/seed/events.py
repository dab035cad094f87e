"""Demo events, at local times on days relative to today."""

from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from dev.seed.demo import Demo
from rostrum.clock import get_current_time
from rostrum.events.attendance import add_rsvp, add_volunteer
from rostrum.events.editing import cancel_event, create_event
from rostrum.events.models import EventKind
from rostrum.events.schemas import EventCreate, EventRead, SlotFields

ZONE = ZoneInfo("America/New_York")


def build_period(day_offset: int, start_hour: int, end_hour: int) -> dict[str, Any]:
    day = get_current_time().astimezone(ZONE).date() + timedelta(days=day_offset)
    return {
        "starts_at": datetime.combine(day, time(start_hour), ZONE),
        "ends_at": datetime.combine(day, time(end_hour), ZONE),
    }


async def add_event(
    demo: Demo, leader_name: str, age_days: int, attendee_names: str, values: EventCreate
) -> EventRead:
    async with demo.open_context(timedelta(days=age_days)) as context:
        event = await create_event(context, await demo.get_profile(context, leader_name), values)
        for name in attendee_names.split():
            await add_rsvp(context, await demo.get_profile(context, name), event.id)
    return event


async def seed_tabling(demo: Demo) -> None:
    values = EventCreate(
        kind=EventKind.TABLING,
        title="Voter registration drive",
        location="Main Quad, by the library steps",
        description="Help classmates register before the spring deadline. No experience needed: "
        "we bring the forms, the script and the snacks.",
        slots=[
            SlotFields(**build_period(1, hour, hour + 2), max_volunteers=3) for hour in (10, 12, 14)
        ],
        **build_period(1, 10, 16),
    )
    event = await add_event(demo, "priya", 4, "priya theo sam wen ava", values)
    async with demo.open_context(timedelta(days=1)) as context:
        for slot, names in zip(event.slots, ("theo noor eli", "maya priya", "sam"), strict=True):
            for name in names.split():
                volunteer = await demo.get_profile(context, name)
                await add_volunteer(context, volunteer, event.id, slot.id)


async def seed_cancelled_event(demo: Demo) -> None:
    values = EventCreate(
        kind=EventKind.CHAPTER,
        title="Picnic on the green",
        location="Founders’ Green",
        description="Sandwiches, lawn games and no agenda.",
        **build_period(6, 12, 14),
    )
    event = await add_event(demo, "theo", 9, "eli", values)
    async with demo.open_context(timedelta(days=2)) as context:
        leader = await demo.get_profile(context, "theo")
        await cancel_event(context, leader, event.id, include_later_weeks=False)


# Leader, days since the announcement, attendees and values.
def list_demo_events() -> list[tuple[str, int, str, EventCreate]]:
    return [
        (
            "maya",
            20,
            "maya priya theo sam noor eli wen",
            EventCreate(
                kind=EventKind.CHAPTER,
                title="Chapter meeting",
                location="Hollis Hall 120",
                description="Officer reports, committee updates and open floor. Pizza at 6.",
                week_count=6,
                **build_period(-9, 18, 19),
            ),
        ),
        (
            "theo",
            5,
            "maya theo noor eli wen ava jose sam",
            EventCreate(
                kind=EventKind.CHAPTER,
                title="Debate night",
                location="Hollis Hall 120",
                description="This house would lower the voting age to 16. Sides are drawn at the "
                "door, so come ready to argue either one. Doors open at 6:45.",
                capacity=40,
                **build_period(2, 19, 21),
            ),
        ),
        (
            "camille",
            7,
            "camille amara caleb ben grace owen priya",
            EventCreate(
                kind=EventKind.STATE,
                title="Day at the statehouse",
                location="Capitol steps, east entrance",
                description="Sit in on a committee hearing, then meet legislators from both sides "
                "of the aisle. Bring a photo ID.",
                **build_period(4, 9, 15),
            ),
        ),
        (
            "maya",
            3,
            "priya theo noor wen",
            EventCreate(
                kind=EventKind.CHAPTER,
                title="Coffee with the city clerk",
                location="Union Café, back room",
                description="A small table and an hour of questions about how elections are run.",
                capacity=4,
                **build_period(8, 9, 10),
            ),
        ),
        (
            "amara",
            2,
            "amara caleb imani",
            EventCreate(
                kind=EventKind.CHAPTER,
                title="Mock city council",
                location="Juniper Commons",
                description="One budget, seven council seats and a very loud public gallery.",
                **build_period(3, 17, 19),
            ),
        ),
    ]


async def seed_events(demo: Demo) -> None:
    for leader_name, age_days, attendee_names, values in list_demo_events():
        await add_event(demo, leader_name, age_days, attendee_names, values)
    await seed_tabling(demo)
    await seed_cancelled_event(demo)
