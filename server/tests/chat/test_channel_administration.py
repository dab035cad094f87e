import asyncio
from uuid import uuid4

import pytest

from rostrum.members.models import Status
from tests.support.channels import (
    create_committee,
    create_group,
    get_listed_channel,
    join_channel,
    list_names,
)
from tests.support.clients import get_error


def add_chapter_channel(client, chapter_id, name="tabling"):
    return client.post("/channels", json={"name": name, "chapterId": str(chapter_id)})


def update_channel(client, channel, **fields):
    return client.patch(f"/channels/{channel['id']}", json=fields)


async def test_name_is_normalized(officer):
    assert (await create_committee(officer, " #Voter  Outreach "))["name"] == "voter-outreach"


@pytest.mark.parametrize("name", ["", "# #", "a" * 41, None])
async def test_invalid_name_is_refused(officer, name):
    assert get_error(await officer.post("/channels", json={"name": name})) == (422, "invalid_input")


async def test_simultaneous_committees_cannot_share_a_name(officer):
    requests = [officer.post("/channels", json={"name": name}) for name in ("Debate", "debate")]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_rename_to_a_taken_name_is_refused(officer):
    response = await update_channel(officer, await create_committee(officer), name="the-commons")

    assert get_error(response) == (409, "channel_name_taken")


async def test_chapters_may_use_the_same_name(officer, chapter):
    await add_chapter_channel(officer, officer.profile["chapterId"])

    assert (await add_chapter_channel(officer, chapter.id)).status_code == 200


async def test_chapter_leader_cannot_create_a_committee(president):
    response = await president.post("/channels", json={"name": "debate"})

    assert get_error(response) == (403, "forbidden")


async def test_member_cannot_add_a_channel(member, chapter):
    assert get_error(await add_chapter_channel(member, chapter.id)) == (403, "forbidden")


async def test_leader_cannot_add_a_channel_to_another_chapter(president, officer):
    response = await add_chapter_channel(president, officer.profile["chapterId"])

    assert get_error(response) == (403, "forbidden")


async def test_unknown_chapter_is_refused(officer):
    assert get_error(await add_chapter_channel(officer, uuid4())) == (404, "not_found")


async def test_new_chapter_channel_holds_the_approved_members(factory, member, president, chapter):
    await factory.create_member(status=Status.PENDING)

    channel = (await add_chapter_channel(president, chapter.id)).json()

    assert (await get_listed_channel(member, channel))["memberCount"] == 2


async def test_rename_keeps_the_description(officer):
    committee = await officer.post_json("/channels", {"name": "debate", "description": "Motions"})

    await update_channel(officer, committee, name="forensics")

    listed = await get_listed_channel(officer, committee)
    assert (listed["name"], listed["description"]) == ("forensics", "Motions")


async def test_chapter_leader_cannot_rename_a_committee(officer, president):
    response = await update_channel(president, await create_committee(officer), name="ours")

    assert get_error(response) == (404, "not_found")


async def test_state_officer_cannot_archive_a_group(officer, member, president):
    group = await create_group(officer, member, president)

    assert get_error(await update_channel(officer, group, archived=True)) == (404, "not_found")


async def test_archived_committee_refuses_messages(officer, member):
    committee = await join_channel(member, await create_committee(officer))

    await update_channel(officer, committee, archived=True)

    reply = await (await member.connect_socket()).send_message(committee["id"], "Hello")
    assert reply["code"] == "channel_archived"


async def test_archived_committee_is_in_the_catalog_for_moderators_only(officer, member):
    await update_channel(officer, await create_committee(officer), archived=True)

    names = [
        await list_names(client, "/channel-catalog", query="debate") for client in (officer, member)
    ]

    assert names == [["debate"], []]


async def test_restored_committee_accepts_messages(officer):
    committee = await create_committee(officer)
    await update_channel(officer, committee, archived=True)

    await update_channel(officer, committee, archived=False)

    assert (await get_listed_channel(officer, committee))["canPost"]


@pytest.mark.parametrize("kind", ["chapter", "state_board", "statewide"])
async def test_last_channel_of_a_kind_cannot_be_archived(officer, kind):
    response = await update_channel(officer, await officer.find_channel(kind), archived=True)

    assert get_error(response) == (409, "channel_required")


async def test_simultaneous_archiving_leaves_a_chapter_one_channel(president, chapter):
    channels = [await president.find_channel("chapter")]
    channels.append((await add_chapter_channel(president, chapter.id)).json())

    responses = await asyncio.gather(
        *(update_channel(president, channel, archived=True) for channel in channels)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
