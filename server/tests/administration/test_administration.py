import asyncio

import pytest

from rostrum.chat.models import Channel
from rostrum.workflows.chapter_creation import build_channel_name
from tests.support.clients import get_error

SETTINGS = {
    "name": "Civic Clubs",
    "timeZone": "America/Chicago",
    "codeOfConduct": "Be kind.",
    "paymentInstructions": "Pay the treasurer.",
}


def add_chapter(officer, name="Birch College"):
    return officer.post("/administration/chapters", json={"name": name, "campus": "Birch"})


def update_chapter(officer, chapter, **fields):
    body = {"name": chapter.name, "campus": chapter.campus, "active": True, **fields}
    return officer.put(f"/administration/chapters/{chapter.id}", json=body)


async def list_public_chapter_names(visitor):
    return [chapter["name"] for chapter in await visitor.list_items("/chapters")]


async def list_completed_steps(officer):
    checklist = await officer.get_json("/administration/checklist")
    return [name for name, is_complete in checklist.items() if is_complete]


async def list_audit_actions(officer, **params):
    entries = await officer.list_items("/administration/audit-log", **params)
    return [entry["action"] for entry in entries]


async def test_settings_are_saved(officer):
    await officer.put("/administration/settings", json=SETTINGS)

    assert await officer.get_json("/administration/settings") == SETTINGS


async def test_unknown_time_zone_is_refused(officer):
    response = await officer.put("/administration/settings", json=SETTINGS | {"timeZone": "Mars"})

    assert list(response.json()["fields"]) == ["timeZone"]


async def test_new_chapter_joins_the_sign_up_list(officer, visitor):
    await add_chapter(officer)

    assert "Birch College" in await list_public_chapter_names(visitor)


async def test_new_chapter_has_a_channel(factory, officer):
    chapter_id = (await add_chapter(officer)).json()["id"]

    [channel] = await factory.list_rows(Channel, Channel.chapter_id == chapter_id)
    assert channel.name == "birch-general"


@pytest.mark.parametrize(
    ("chapter_name", "expected_name"),
    [
        ("The University of Texas", "texas-general"),
        ("UC Davis", "davis-general"),
        ("UW", "uw-general"),
    ],
)
def test_channel_is_named_after_a_distinctive_word(chapter_name, expected_name):
    assert build_channel_name(chapter_name) == expected_name


async def test_chapter_name_is_unique_regardless_of_case(officer):
    assert get_error(await add_chapter(officer, "ALDER state")) == (409, "chapter_name_taken")


async def test_concurrent_requests_create_one_chapter(officer):
    responses = await asyncio.gather(add_chapter(officer), add_chapter(officer))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_renamed_chapter_shows_on_its_members(officer, chapter, member):
    await update_chapter(officer, chapter, name="Alder University")

    assert (await member.get_json("/me"))["chapter"]["name"] == "Alder University"


async def test_inactive_chapter_leaves_the_sign_up_list(officer, chapter, visitor):
    await update_chapter(officer, chapter, active=False)

    assert await list_public_chapter_names(visitor) == ["Port Ellery"]


async def test_inactive_chapter_keeps_its_members(officer, chapter, member):
    await update_chapter(officer, chapter, active=False)

    assert (await member.find_channel("chapter"))["name"] == "alder-general"


async def test_overview_shows_the_president_and_member_count(officer, president, member):
    overview, _ = await officer.list_items("/administration/chapters")

    assert (overview["president"]["id"], overview["memberCount"]) == (president.id, 2)


async def test_checklist_of_a_new_federation_shows_only_the_added_chapter(officer):
    assert await list_completed_steps(officer) == ["hasChapters"]


async def test_checklist_follows_the_federations_data(officer, president):
    await officer.put("/administration/settings", json=SETTINGS)
    await officer.put(f"/roster/members/{officer.id}/role", json={"role": "chapter_president"})
    await officer.put(f"/roster/members/{president.id}/role", json={"role": "state_officer"})

    assert await list_completed_steps(officer) == [
        "hasReviewedSettings",
        "hasChapters",
        "hasRoster",
        "hasPresidents",
        "hasSecondStateOfficer",
    ]


async def test_checklist_stays_dismissed(officer):
    await officer.post("/administration/checklist/dismiss")

    assert "dismissed" in await list_completed_steps(officer)


async def test_audit_log_lists_the_newest_action_first(officer, president, member):
    await add_chapter(officer)
    await president.post_json(f"/roster/members/{member.id}/suspend", {"reason": "Spam"})

    assert await list_audit_actions(officer) == ["member_suspended", "chapter_created"]


async def test_audit_log_filters_by_category(officer, member):
    await add_chapter(officer)
    await officer.post_json(f"/roster/members/{member.id}/suspend", {"reason": "Spam"})

    assert await list_audit_actions(officer, category="settings") == ["chapter_created"]


async def test_audit_log_searches_by_member_name(officer, member):
    await add_chapter(officer)
    await officer.post_json(f"/roster/members/{member.id}/suspend", {"reason": "Spam"})

    assert await list_audit_actions(officer, query="delgado") == ["member_suspended"]


async def test_audit_log_query_count_does_not_grow(officer, president, member, count_queries):
    query_count = await count_queries(officer.get("/administration/audit-log"))
    await president.post_json(f"/roster/members/{member.id}/suspend", {"reason": "Spam"})

    assert await count_queries(officer.get("/administration/audit-log")) == query_count
