import asyncio

import pytest

from rostrum.chat import channel_list
from rostrum.chat.membership import update_chapter_channels
from rostrum.members.models import Profile, Role, Status
from tests.support.channels import (
    create_committee,
    create_group,
    get_listed_channel,
    join_channel,
    list_names,
    open_dm,
)
from tests.support.clients import get_error


@pytest.fixture
async def committee(officer):
    return await create_committee(officer)


async def change_profile(runtime, client, **fields):
    async with runtime.open_context() as context:
        profile = await context.session.get_one(Profile, client.uuid)
        for name, value in fields.items():
            setattr(profile, name, value)
        await update_chapter_channels(context, profile)


async def test_member_joins_a_committee_and_posts_without_an_invitation(member, committee):
    socket = await member.connect_socket()

    await join_channel(member, committee)
    await socket.send_message(committee["id"], "Hello")

    assert (await socket.wait_for_event("message.new"))["message"]["text"] == "Hello"


async def test_joining_twice_adds_one_member(member, committee):
    await join_channel(member, committee)

    assert (await join_channel(member, committee))["memberCount"] == 2


async def test_messages_from_before_joining_are_not_unread(member, officer, committee):
    await (await officer.connect_socket()).send_message(committee["id"], "Hello")

    assert (await join_channel(member, committee))["unreadCount"] == 0


async def test_catalog_lists_public_channels_and_the_own_chapter(member, president, committee):
    await open_dm(member, president)

    items = await member.list_items("/channel-catalog")

    assert [(item["name"], item["joined"]) for item in items] == [
        ("debate", False),
        ("state-board", True),
        ("the-commons", True),
        ("alder-general", True),
    ]


async def test_catalog_pages_cover_every_channel_once(member, committee):
    first_page = await member.get_json("/channel-catalog", limit=2)

    names = await list_names(member, "/channel-catalog", cursor=first_page["nextCursor"])

    assert names == ["the-commons", "alder-general"]


async def test_catalog_search_matches_the_description(member, officer):
    await officer.post_json("/channels", {"name": "media", "description": "Résumé reviews"})

    assert await list_names(member, "/channel-catalog", query="resume") == ["media"]


async def test_catalog_entry_of_another_chapter_is_not_found(member, officer):
    channel = await officer.find_channel("chapter")

    assert get_error(await member.get(f"/channel-catalog/{channel['id']}")) == (404, "not_found")


async def test_member_cannot_join_another_chapter(member, officer):
    channel = await officer.find_channel("chapter")

    response = await member.put(f"/channels/{channel['id']}/membership")

    assert get_error(response) == (404, "not_found")


async def test_state_officer_joins_and_moderates_any_chapter(member, officer):
    channel = await join_channel(officer, await member.find_channel("chapter"))

    assert channel["canModerate"]


async def test_chapter_leader_moderates_only_chapter_channels(president):
    channels = await president.list_items("/channels")

    assert [channel["kind"] for channel in channels if channel["canModerate"]] == ["chapter"]


async def test_member_leaves_a_committee(member, committee):
    await join_channel(member, committee)

    await member.delete(f"/channels/{committee['id']}/membership")

    assert await get_listed_channel(member, committee) is None


@pytest.mark.parametrize("kind", ["chapter", "state_board", "statewide"])
async def test_default_channel_cannot_be_left(member, kind):
    channel = await member.find_channel(kind)

    response = await member.delete(f"/channels/{channel['id']}/membership")

    assert get_error(response) == (403, "cannot_leave_channel")


async def test_muting_affects_only_the_caller(member, president):
    channel = await member.find_channel("chapter")

    await member.patch(f"/channels/{channel['id']}/membership", json={"muted": True})

    listed = [await get_listed_channel(client, channel) for client in (member, president)]
    assert [entry["muted"] for entry in listed] == [True, False]


async def test_joining_refreshes_the_members_other_device(member, committee):
    socket = await member.connect_socket()

    await join_channel(member, committee)

    assert "channels" in (await socket.wait_for_event("invalidate"))["resources"]


async def test_moved_member_swaps_chapter_channels(factory, runtime, member):
    chapter = await factory.create_chapter("Juniper College")

    await change_profile(runtime, member, chapter_id=chapter.id)

    names = await list_names(member, "/channels")
    assert sorted(names) == ["juniper-general", "state-board", "the-commons"]


async def test_demoted_state_officer_loses_other_chapters(runtime, member, officer):
    channel = await join_channel(officer, await member.find_channel("chapter"))

    await change_profile(runtime, officer, role=Role.MEMBER)

    assert await get_listed_channel(officer, channel) is None


async def test_join_simultaneous_with_a_demotion_does_not_survive(runtime, member, officer):
    channel = await member.find_channel("chapter")

    await asyncio.gather(
        officer.put(f"/channels/{channel['id']}/membership"),
        change_profile(runtime, officer, role=Role.MEMBER),
    )

    assert await get_listed_channel(officer, channel) is None


async def test_member_list_starts_with_leaders(factory, president):
    await factory.create_member(name="Ava Kessler")
    path = f"/channels/{(await president.find_channel('chapter'))['id']}/members"

    first_page = await president.get_json(path, limit=1)
    later_names = await list_names(president, path, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["name"], *later_names] == ["Maya Okafor", "Ava Kessler"]


async def test_suspended_members_are_neither_listed_nor_counted(factory, member):
    await factory.create_member(status=Status.SUSPENDED)

    channel = await member.find_channel("chapter")

    names = await list_names(member, f"/channels/{channel['id']}/members")
    assert (names, channel["memberCount"]) == (["Sam Delgado"], 1)


async def test_outsider_cannot_list_members(member, committee):
    response = await member.get(f"/channels/{committee['id']}/members")

    assert get_error(response) == (404, "not_found")


async def test_channel_pages_cover_every_channel_once(monkeypatch, member):
    monkeypatch.setattr(channel_list, "CHANNEL_PAGE_SIZE", 2)

    first_page = await member.get_json("/channels")
    later_names = await list_names(member, "/channels", cursor=first_page["nextCursor"])

    names = [channel["name"] for channel in first_page["items"]] + later_names
    assert sorted(names) == ["alder-general", "state-board", "the-commons"]


@pytest.mark.parametrize("path", ["/channels", "/channel-catalog", "/channels/{id}/members"])
async def test_query_count_is_independent_of_list_length(
    factory, member, officer, count_queries, path
):
    path = path.format(id=(await member.find_channel("chapter"))["id"])
    socket = await member.connect_socket()
    await socket.send_message((await open_dm(member, officer))["id"], "Hello")
    initial_count = await count_queries(member.get(path))

    for index in range(3):
        other = await factory.create_member()
        await join_channel(member, await create_committee(officer, f"committee-{index}"))
        await socket.send_message((await create_group(member, other, officer))["id"], "Hello")

    assert await count_queries(member.get(path)) == initial_count
