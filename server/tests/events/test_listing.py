from datetime import timedelta

import pytest
import time_machine

from tests.support.clients import get_error
from tests.support.conventions import create_convention
from tests.support.events import (
    add_rsvp,
    build_slot,
    cancel_event,
    create_event,
    create_tabling,
    get_time,
    list_titles,
    sign_up,
)


async def test_events_are_listed_soonest_first(president, member):
    await create_event(president, title="Later", startsAt=get_time(12))
    await create_event(president, title="Sooner", startsAt=get_time(9))

    assert await list_titles(member) == ["Sooner", "Later"]


@pytest.mark.parametrize("kind", ["chapter", "state", "tabling"])
async def test_filter_keeps_one_kind(officer, president, member, kind):
    await create_event(president, title="chapter")
    await create_event(officer, title="state", kind="state")
    await create_tabling(president, build_slot(10, 12), title="tabling")

    assert await list_titles(member, filter=kind) == [kind]


async def test_mine_lists_rsvps_and_shifts(president, member):
    await create_event(president, title="Not joined")
    await add_rsvp(member, await create_event(president, title="RSVP", startsAt=get_time(9)))
    await sign_up(member, await create_tabling(president, build_slot(10, 12), title="Shift"))

    assert await list_titles(member, filter="mine") == ["RSVP", "Shift"]


async def test_ended_event_moves_to_the_past_list(president, member):
    await create_event(president)

    with time_machine.travel(timedelta(days=4)):
        assert await list_titles(member) == []
        assert await list_titles(member, past=True) == ["Debate night"]


async def test_chapter_event_is_not_listed_for_another_chapter(factory, president):
    outsider = await factory.create_member(await factory.create_chapter())
    await create_event(president)

    assert await list_titles(outsider) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/attendees"), ("PUT", "/rsvp")]
)
async def test_chapter_event_is_not_found_for_another_chapter(factory, president, method, suffix):
    outsider = await factory.create_member(await factory.create_chapter())
    event = await create_event(president)

    response = await outsider.request(method, f"/events/{event['id']}{suffix}")

    assert get_error(response) == (404, "not_found")


async def test_state_officer_lists_any_chapter(officer, president, chapter):
    await create_event(president)

    assert await list_titles(officer, chapterId=str(chapter.id)) == ["Debate night"]


async def test_member_cannot_list_another_chapter(officer, member):
    response = await member.get("/events", params={"chapterId": officer.profile["chapterId"]})

    assert get_error(response) == (404, "not_found")


async def test_distant_cancelled_event_is_listed_only_for_those_who_joined(president, member):
    event = await create_event(president, startsAt=get_time(10, 30), endsAt=get_time(12, 30))
    await add_rsvp(member, event)

    await cancel_event(president, event)

    assert (await list_titles(member), await list_titles(president)) == (["Debate night"], [])


async def test_summary_counts_open_spots_across_shifts(president, member):
    event = await create_tabling(president, build_slot(10, 12, 2), build_slot(12, 14, 3))
    await sign_up(member, event)

    [summary] = await member.list_items("/events")

    assert (summary["openSpotCount"], summary["volunteering"]) == (4, True)


async def test_list_query_count_does_not_grow(president, member, count_queries):
    await create_event(president)
    initial_count = await count_queries(member.get("/events"))
    await sign_up(member, await create_tabling(president, build_slot(10, 12), weekCount=5))

    assert await count_queries(member.get("/events")) == initial_count


async def test_detail_query_count_does_not_grow(president, member, count_queries):
    small = await create_tabling(president, build_slot(10, 12))
    large = await create_tabling(president, *[build_slot(hour, hour + 1) for hour in range(10, 16)])
    await sign_up(president, large)

    small_count = await count_queries(member.get(f"/events/{small['id']}"))

    assert await count_queries(member.get(f"/events/{large['id']}")) == small_count


async def test_shift_replaces_its_event_among_commitments(president, member):
    event = await create_tabling(president, build_slot(12, 14))
    await add_rsvp(member, event)
    await sign_up(member, event)

    [commitment] = await member.list_items("/me/commitments")

    assert commitment["startsAt"] == event["slots"][0]["startsAt"]


async def test_cancelled_event_leaves_the_commitments(president, member):
    kept_event, cancelled_event = await create_event(president), await create_event(president)
    await add_rsvp(member, kept_event)
    await add_rsvp(member, cancelled_event)

    await cancel_event(president, cancelled_event)

    assert [item["id"] for item in await member.list_items("/me/commitments")] == [kept_event["id"]]


async def test_join_link_opens_sign_up_for_the_chapter(member, chapter):
    link = await member.get_json(f"/chapters/{chapter.id}/join-link")

    assert link["url"] == f"https://rostrum.example/app/join?chapterId={chapter.id}"


async def test_draft_convention_is_not_listed(officer, member):
    await create_convention(officer, published=False)

    assert await list_titles(member) == []


async def test_paid_ticket_is_a_commitment(officer, member):
    convention = await create_convention(officer)

    await convention.buy_ticket(member)

    assert [item["id"] for item in await member.list_items("/me/commitments")] == [convention.id]
