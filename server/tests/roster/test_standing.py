from rostrum.members.models import Role
from rostrum.notifications.models import Notification, NotificationKind
from tests.support.clients import get_error


def set_standing(leader, standing, **fields):
    return leader.post("/roster/standing", json={"standing": standing, **fields})


async def get_standing(client):
    return (await client.get_json("/me"))["standing"]


async def test_leader_sets_a_members_standing(president, member):
    await set_standing(president, "lapsed", profileIds=[member.id])

    assert await get_standing(member) == "lapsed"


async def test_history_shows_each_change_newest_first(president, member):
    await set_standing(president, "lapsed", profileIds=[member.id], note="Dues unpaid")
    await set_standing(president, "good", profileIds=[member.id])

    history = await president.list_items(f"/roster/members/{member.id}/history")
    assert [(entry["detail"], entry["note"], entry["actor"]["name"]) for entry in history] == [
        ("good", "", "Maya Okafor"),
        ("lapsed", "Dues unpaid", "Maya Okafor"),
    ]


async def test_repeating_a_change_notifies_once(factory, president, member):
    await set_standing(president, "probation", profileIds=[member.id])
    await set_standing(president, "probation", profileIds=[member.id])

    rows = await factory.list_rows(
        Notification, Notification.type == NotificationKind.STANDING_CHANGED
    )
    assert [(row.profile_id, row.subject) for row in rows] == [(member.uuid, "probation")]


async def test_open_app_of_the_member_is_refreshed(president, member):
    socket = await member.connect_socket()

    await set_standing(president, "lapsed", profileIds=[member.id])

    event = await socket.take_event(lambda event: "me" in event.get("resources", []))
    assert event["type"] == "invalidate"


async def test_officer_cannot_set_their_own_standing(officer):
    response = await set_standing(officer, "lapsed", profileIds=[officer.id])

    assert get_error(response) == (403, "own_account")


async def test_chapter_leader_cannot_set_a_leaders_standing(factory, president):
    leader = await factory.create_member(role=Role.CHAPTER_OFFICER)

    response = await set_standing(president, "lapsed", profileIds=[leader.id])

    assert get_error(response) == (403, "state_officer_required")


async def test_filter_changes_every_member_and_skips_the_caller(factory, president, member):
    await factory.create_member()

    response = await set_standing(president, "lapsed", filter={})

    assert response.json() == {"changedCount": 2, "skippedCount": 1}


async def test_excluded_member_keeps_their_standing(factory, president, member):
    other_member = await factory.create_member()

    await set_standing(president, "lapsed", filter={}, excludedIds=[member.id])

    assert (await get_standing(member), await get_standing(other_member)) == ("good", "lapsed")


async def test_selection_cannot_reach_another_chapter(factory, president, member):
    other_member = await factory.create_member(await factory.create_chapter())

    await set_standing(president, "lapsed", profileIds=[member.id, other_member.id])

    assert await get_standing(other_member) == "good"


async def test_request_without_a_selection_is_refused(president):
    assert get_error(await set_standing(president, "lapsed")) == (422, "invalid_input")


async def test_query_count_does_not_grow_with_the_selection(
    factory, president, member, count_queries
):
    query_count = await count_queries(set_standing(president, "lapsed", filter={}))
    await factory.create_member()

    assert await count_queries(set_standing(president, "probation", filter={})) == query_count
