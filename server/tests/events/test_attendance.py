import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest
import time_machine

from rostrum.events.attendance import release_commitments
from rostrum.members.models import Profile, Status
from tests.support.clients import get_error
from tests.support.events import (
    add_rsvp,
    build_slot,
    cancel_event,
    create_event,
    create_tabling,
    get_event,
    get_signup_path,
    get_time,
    list_titles,
    sign_up,
)


@pytest.fixture
async def twenty_members(factory):
    """Their connections, and the server's pooled ones, are already open when a race starts."""
    members = [await factory.create_member() for _ in range(20)]
    await asyncio.gather(*(member.get("/events") for member in members))
    return members


def count_outcomes(responses):
    return Counter(response.json().get("code", "ok") for response in responses)


async def test_rsvp_lists_the_member_as_going(president, member):
    event = await create_event(president)

    await add_rsvp(member, event)

    attendees = await president.list_items(f"/events/{event['id']}/attendees")
    assert [attendee["name"] for attendee in attendees] == ["Sam Delgado"]


async def test_repeated_rsvp_counts_once(president, member):
    event = await create_event(president, capacity=1)
    await add_rsvp(member, event)

    assert (await add_rsvp(member, event)).json()["rsvpCount"] == 1


async def test_full_event_refuses_an_rsvp(president, member):
    event = await create_event(president, capacity=1)
    await add_rsvp(president, event)

    assert get_error(await add_rsvp(member, event)) == (409, "event_full")


async def test_withdrawn_rsvp_frees_the_seat(president, member):
    event = await create_event(president, capacity=1)
    await add_rsvp(president, event)

    await president.delete(f"/events/{event['id']}/rsvp")

    assert (await add_rsvp(member, event)).json()["going"]


async def test_cancelled_event_refuses_an_rsvp(president, member):
    event = await create_event(president)
    await cancel_event(president, event)

    assert get_error(await add_rsvp(member, event)) == (409, "event_cancelled")


async def test_ended_event_refuses_an_rsvp(president, member):
    event = await create_event(president)

    with time_machine.travel(timedelta(days=4)):
        assert get_error(await add_rsvp(member, event)) == (409, "event_ended")


async def test_rsvp_refreshes_other_open_apps(president, member):
    event = await create_event(president)
    socket = await president.connect_socket()

    await add_rsvp(member, event)

    assert (await socket.wait_for_event("invalidate"))["resources"] == ["events", "event"]


async def test_third_volunteer_for_two_spots_is_refused(officer, president, member):
    event = await create_tabling(president, build_slot(10, 12, max_volunteers=2))
    await sign_up(officer, event)
    await sign_up(president, event)

    assert get_error(await sign_up(member, event)) == (409, "shift_full")


async def test_withdrawn_volunteer_frees_the_spot(president, member):
    event = await create_tabling(president, build_slot(10, 12, max_volunteers=1))
    await sign_up(president, event)

    await president.delete(get_signup_path(event))

    assert (await sign_up(member, event)).json()["slots"][0]["signedUp"]


async def test_repeated_sign_up_counts_once(president, member):
    event = await create_tabling(president, build_slot(10, 12, max_volunteers=1))
    await sign_up(member, event)

    assert (await sign_up(member, event)).json()["slots"][0]["volunteerCount"] == 1


async def test_shift_that_overlaps_one_in_another_event_is_refused(president, member):
    await sign_up(member, await create_tabling(president, build_slot(10, 12)))
    event = await create_tabling(president, build_slot(11, 13))

    assert get_error(await sign_up(member, event)) == (409, "shift_overlap")


async def test_slot_names_the_shift_that_it_overlaps(president, member):
    await sign_up(member, await create_tabling(president, build_slot(10, 12), title="Club fair"))
    event = await create_tabling(president, build_slot(11, 13))

    assert (await get_event(member, event))["slots"][0]["overlap"]["title"] == "Club fair"


async def test_shifts_that_only_touch_do_not_overlap(president, member):
    event = await create_tabling(president, build_slot(10, 12), build_slot(12, 14))
    await sign_up(member, event, 0)

    assert (await sign_up(member, event, 1)).status_code == 200


async def test_shift_of_a_cancelled_event_does_not_overlap(president, member):
    cancelled_event = await create_tabling(president, build_slot(10, 12))
    await sign_up(member, cancelled_event)
    await cancel_event(president, cancelled_event)

    response = await sign_up(member, await create_tabling(president, build_slot(10, 12)))

    assert response.status_code == 200


async def test_ended_shift_refuses_a_volunteer(president, member):
    event = await create_tabling(president, build_slot(10, 12))

    with time_machine.travel(datetime.fromisoformat(get_time(13))):
        assert get_error(await sign_up(member, event)) == (409, "shift_ended")


async def test_slot_of_another_event_is_not_found(officer, president, member):
    hidden_event = await create_tabling(officer, build_slot(10, 12))
    event = await create_event(president)

    response = await sign_up(member, {"id": event["id"], "slots": hidden_event["slots"]})

    assert get_error(response) == (404, "not_found")


async def test_volunteers_are_listed_by_slot(president, member):
    event = await create_tabling(president, build_slot(10, 12), build_slot(12, 14))
    await sign_up(member, event, 0)
    await sign_up(president, event, 1)

    path = f"/events/{event['id']}/attendees"
    [volunteer] = await member.list_items(path, slotId=event["slots"][1]["id"])

    assert volunteer["name"] == "Maya Okafor"


async def test_one_of_twenty_members_gets_the_last_seat(president, twenty_members):
    event = await create_event(president, capacity=1)

    responses = await asyncio.gather(*(add_rsvp(member, event) for member in twenty_members))

    assert count_outcomes(responses) == {"ok": 1, "event_full": 19}


async def test_one_of_twenty_members_gets_the_last_shift(president, twenty_members):
    event = await create_tabling(president, build_slot(10, 12, max_volunteers=1))

    responses = await asyncio.gather(*(sign_up(member, event) for member in twenty_members))

    assert count_outcomes(responses) == {"ok": 1, "shift_full": 19}


async def test_member_gets_one_of_ten_simultaneous_overlapping_shifts(president, member):
    events = [await create_tabling(president, build_slot(10, 12)) for _ in range(10)]
    await asyncio.gather(*(get_event(member, event) for event in events))

    responses = await asyncio.gather(*(sign_up(member, event) for event in events))

    assert count_outcomes(responses) == {"ok": 1, "shift_overlap": 9}


async def test_suspension_frees_the_members_shift(runtime, president, member):
    event = await create_tabling(president, build_slot(10, 12))
    await sign_up(member, event)

    async with runtime.open_context() as context:
        profile = await context.session.get_one(Profile, member.uuid)
        profile.status = Status.SUSPENDED
        await release_commitments(context, profile)

    assert (await get_event(president, event))["slots"][0]["volunteerCount"] == 0


async def test_chapter_move_frees_only_the_old_chapters_seats(factory, officer, president, member):
    chapter_event = await create_event(president)
    await add_rsvp(member, chapter_event)
    await add_rsvp(member, await create_event(officer, kind="state", title="Statehouse"))
    new_chapter = await factory.create_chapter()

    async with factory.runtime.open_context() as context:
        profile = await context.session.get_one(Profile, member.uuid)
        profile.chapter_id = new_chapter.id
        await release_commitments(context, profile)

    assert (await get_event(president, chapter_event))["rsvpCount"] == 0
    assert await list_titles(member, filter="mine") == ["Statehouse"]


async def test_account_deletion_frees_the_members_shift(president, member):
    event = await create_tabling(president, build_slot(10, 12))
    await sign_up(member, event)

    (await member.delete("/me")).raise_for_status()

    assert (await get_event(president, event))["slots"][0]["volunteerCount"] == 0
