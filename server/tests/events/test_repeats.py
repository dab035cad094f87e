from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import time_machine
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from rostrum.events.schedule import add_weeks
from rostrum.events.schemas import EventFields
from rostrum.notifications.models import Notification, NotificationKind
from tests.support.events import (
    add_rsvp,
    build_slot,
    cancel_event,
    create_event,
    create_tabling,
    get_event,
    sign_up,
    update_event,
)

NEW_YORK = ZoneInfo("America/New_York")


def format_local(timestamp):
    return datetime.fromisoformat(timestamp).astimezone(NEW_YORK).strftime("%b %d %H:%M")


async def list_weeks(client):
    return [await get_event(client, event) for event in await client.list_items("/events")]


async def test_repeat_keeps_the_local_time_across_daylight_saving(factory):
    with time_machine.travel(datetime(2027, 10, 1, tzinfo=UTC)):
        leader = await factory.create_member(role="chapter_officer")
        await create_event(
            leader,
            startsAt="2027-11-02T19:00:00-04:00",
            endsAt="2027-11-02T21:00:00-04:00",
            weekCount=2,
        )
        events = await leader.list_items("/events")

    assert [format_local(event["startsAt"]) for event in events] == ["Nov 02 19:00", "Nov 09 19:00"]


@seed(1)
@settings(deadline=None)
@given(
    local_start=st.datetimes(datetime(2026, 1, 1), datetime(2030, 1, 1)),  # noqa: DTZ001
    minutes=st.integers(1, 2000),
    week_count=st.integers(0, 25),
    zone=st.sampled_from([NEW_YORK, ZoneInfo("Australia/Lord_Howe"), ZoneInfo("UTC")]),
)
def test_repeat_keeps_the_duration(local_start, minutes, week_count, zone):
    start = local_start.replace(tzinfo=zone).astimezone(UTC)
    duration = timedelta(minutes=minutes)
    values = EventFields(title="A", location="B", starts_at=start, ends_at=start + duration)

    repeated = add_weeks(values, week_count, zone)

    assert repeated.ends_at - repeated.starts_at == duration


async def test_each_week_has_its_own_shifts(president, member):
    first_week = await create_tabling(president, build_slot(10, 12), weekCount=3)

    await sign_up(member, first_week)

    weeks = await list_weeks(member)
    assert [week["slots"][0]["volunteerCount"] for week in weeks] == [1, 0, 0]


async def test_series_is_announced_once(factory, president, member):
    await create_event(president, weekCount=4)

    is_announcement = Notification.type == NotificationKind.CHAPTER_EVENT
    assert len(await factory.list_rows(Notification, is_announcement)) == 1


async def test_edit_changes_one_week_by_default(president):
    first_week = await create_event(president, location="Hall", weekCount=2)

    await update_event(president, first_week, location="Library")

    assert [week["location"] for week in await list_weeks(president)] == ["Library", "Hall"]


async def test_edit_of_later_weeks_leaves_earlier_ones(president):
    await create_event(president, location="Hall", weekCount=3)
    second_week = (await list_weeks(president))[1]

    await update_event(president, second_week, location="Library", includeLaterWeeks=True)

    locations = [week["location"] for week in await list_weeks(president)]
    assert locations == ["Hall", "Library", "Library"]


async def test_edit_of_later_weeks_keeps_their_volunteers(president, member):
    first_week = await create_tabling(
        president, build_slot(10, 12), build_slot(12, 14), weekCount=2
    )
    await sign_up(member, (await list_weeks(member))[1], 1)

    slots = [first_week["slots"][1] | {"maxVolunteers": 5}]
    await update_event(president, first_week, slots=slots, includeLaterWeeks=True)

    [slot] = (await list_weeks(member))[1]["slots"]
    assert (slot["maxVolunteers"], slot["signedUp"]) == (5, True)


async def test_edit_of_later_weeks_keeps_volunteers_of_a_week_with_fewer_shifts(president, member):
    first_week = await create_tabling(
        president, build_slot(10, 12), build_slot(12, 14), weekCount=2
    )
    second_week = (await list_weeks(president))[1]
    await sign_up(member, second_week, 1)
    await update_event(president, second_week, slots=second_week["slots"][1:])

    await update_event(president, first_week, location="Library", includeLaterWeeks=True)

    slots = (await list_weeks(member))[1]["slots"]
    assert [slot["signedUp"] for slot in slots] == [False, True]


async def test_edit_of_later_weeks_keeps_volunteers_of_a_moved_shift(president, member):
    first_week = await create_tabling(president, build_slot(10, 12), weekCount=2)
    second_week = (await list_weeks(president))[1]
    await sign_up(member, second_week)
    moved_slot = second_week["slots"][0] | {"endsAt": second_week["endsAt"]}
    await update_event(president, second_week, slots=[moved_slot])

    await update_event(president, first_week, location="Library", includeLaterWeeks=True)

    assert [slot["signedUp"] for slot in (await list_weeks(member))[1]["slots"]] == [True]


async def test_edit_of_later_weeks_notifies_a_member_once(factory, president, member):
    first_week = await create_event(president, weekCount=3)
    for week in (await list_weeks(member))[1:]:
        await add_rsvp(member, week)

    await update_event(president, first_week, location="Library", includeLaterWeeks=True)

    is_change = Notification.type == NotificationKind.EVENT_CHANGED
    assert len(await factory.list_rows(Notification, is_change)) == 1


async def test_cancellation_of_later_weeks_leaves_earlier_ones(president):
    await create_event(president, weekCount=3)
    weeks = await list_weeks(president)

    await cancel_event(president, weeks[1], includeLaterWeeks=True)

    states = [(await get_event(president, week))["cancelled"] for week in weeks]
    assert states == [False, True, True]


async def test_cancellation_of_later_weeks_emails_a_member_once(factory, president, member):
    first_week = await create_event(president, weekCount=3)
    for week in await list_weeks(member):
        await add_rsvp(member, week)

    await cancel_event(president, first_week, includeLaterWeeks=True)

    emails = await factory.list_emails(member.profile["email"])
    assert len([email for email in emails if "is cancelled" in email]) == 1


async def test_later_weeks_of_a_single_event_are_no_other_events(president):
    event, other_event = await create_event(president), await create_event(president)

    await cancel_event(president, event, includeLaterWeeks=True)

    assert not (await get_event(president, other_event))["cancelled"]
