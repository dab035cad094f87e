import asyncio

import pytest

from rostrum.chat import channel_conversations
from rostrum.chat.models import Channel, ChannelKind
from tests.support.channels import (
    block_member,
    create_group,
    get_listed_channel,
    list_names,
    open_dm,
)
from tests.support.clients import get_error


@pytest.fixture
async def guest(factory):
    return await factory.create_member(name="Noor Haddad")


@pytest.fixture
async def group(member, president, guest):
    return await create_group(member, president, guest, name="Carpool")


def add_member(client, group, other):
    return client.post(f"/groups/{group['id']}/members", json={"profileIds": [other.id]})


async def test_invitees_find_the_group_in_their_list(group, guest):
    assert (await get_listed_channel(guest, group))["name"] == "Carpool"


async def test_group_needs_two_distinct_other_members(member, president):
    response = await member.post("/groups", json={"profileIds": [president.id, president.id]})

    assert get_error(response) == (422, "invalid_input")


async def test_any_member_renames_the_group(group, member, guest):
    await guest.patch(f"/groups/{group['id']}", json={"name": "Road trip"})

    assert (await get_listed_channel(member, group))["name"] == "Road trip"


async def test_any_member_adds_people(group, guest, officer):
    await add_member(guest, group, officer)

    assert (await get_listed_channel(officer, group))["memberCount"] == 4


async def test_outsider_cannot_add_themselves(group, officer):
    assert get_error(await add_member(officer, group, officer)) == (404, "not_found")


async def test_dm_accepts_no_further_member(member, president, guest):
    channel = await open_dm(member, president)

    assert get_error(await add_member(member, channel, guest)) == (404, "not_found")


async def test_state_officer_does_not_moderate_a_group(group, member, officer):
    await add_member(member, group, officer)

    assert not (await get_listed_channel(officer, group))["canModerate"]


async def test_block_refuses_a_new_group(member, president, guest):
    await block_member(guest, member)

    response = await member.post("/groups", json={"profileIds": [president.id, guest.id]})

    assert get_error(response) == (403, "cannot_add_member")


async def test_block_refuses_an_invitation(group, member, officer):
    await block_member(officer, member)

    assert get_error(await add_member(member, group, officer)) == (403, "cannot_add_member")


async def test_simultaneous_invitations_respect_the_size_limit(monkeypatch, factory, group, member):
    monkeypatch.setattr(channel_conversations, "MAX_GROUP_SIZE", 4)
    invitees = [await factory.create_member() for _ in range(3)]

    responses = await asyncio.gather(*(add_member(member, group, other) for other in invitees))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


async def test_creator_removes_a_member(group, member, guest):
    await member.delete(f"/groups/{group['id']}/members/{guest.id}")

    names = await list_names(member, f"/channels/{group['id']}/members")
    assert names == ["Maya Okafor", "Sam Delgado"]


async def test_other_members_cannot_remove_people(group, president, guest):
    response = await president.delete(f"/groups/{group['id']}/members/{guest.id}")

    assert get_error(response) == (403, "forbidden")


async def test_removed_member_cannot_read_the_history(group, member, guest):
    await member.delete(f"/groups/{group['id']}/members/{guest.id}")

    assert get_error(await guest.get(f"/channels/{group['id']}/messages")) == (404, "not_found")


async def test_removed_member_gets_no_further_event(group, member, guest):
    guest_socket = await guest.connect_socket()
    sender_socket = await member.connect_socket()
    chapter_channel = await member.find_channel("chapter")

    await member.delete(f"/groups/{group['id']}/members/{guest.id}")
    await sender_socket.send_message(group["id"], "Private")
    await sender_socket.send_message(chapter_channel["id"], "Public")

    # Events arrive in order, so the group's message would have come first.
    assert (await guest_socket.wait_for_event("message.new"))["message"]["text"] == "Public"


async def test_group_outlives_its_creator_leaving(group, member, guest):
    await member.delete(f"/channels/{group['id']}/membership")

    assert (await get_listed_channel(guest, group))["memberCount"] == 2


async def test_last_member_to_leave_deletes_the_group(factory, group, member, president, guest):
    await (await member.connect_socket()).send_message(group["id"], "Goodbye")
    path = f"/channels/{group['id']}/membership"

    await asyncio.gather(*(client.delete(path) for client in (member, president, guest)))

    assert await factory.list_rows(Channel, Channel.kind == ChannelKind.GROUP) == []
