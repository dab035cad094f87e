import asyncio
from uuid import uuid4

import pytest

from rostrum.chat import channel_conversations
from rostrum.chat.models import Channel, ChannelKind
from rostrum.members.models import Status
from rostrum.rate_limits import RateLimit
from tests.support.channels import block_member, get_listed_channel, open_dm
from tests.support.clients import get_error


def request_dm(client, profile_id):
    return client.post("/direct-messages", json={"profileId": profile_id})


async def test_dm_is_the_same_from_both_sides(member, president):
    first = await open_dm(member, president)

    assert (await open_dm(president, member))["id"] == first["id"]


async def test_simultaneous_requests_create_one_dm(factory, member, president):
    pairs = [(member, president), (president, member)] * 4

    channels = await asyncio.gather(*(open_dm(*pair) for pair in pairs))

    rows = await factory.list_rows(Channel, Channel.kind == ChannelKind.DM)
    assert [channel["id"] for channel in channels] == [str(row.id) for row in rows] * len(pairs)


async def test_dm_names_the_other_member(member, president):
    channel = await open_dm(member, president)

    assert [profile["name"] for profile in channel["participants"]] == ["Maya Okafor"]


async def test_first_message_reaches_an_already_open_socket(member, president):
    recipient_socket = await president.connect_socket()
    channel = await open_dm(member, president)

    await (await member.connect_socket()).send_message(channel["id"], "Hello")

    assert (await recipient_socket.wait_for_event("message.new"))["message"]["text"] == "Hello"


async def test_state_officer_cannot_read_a_dm(officer, member, president):
    channel = await open_dm(member, president)

    response = await officer.get(f"/channels/{channel['id']}/messages")

    assert get_error(response) == (404, "not_found")


async def test_state_officer_cannot_join_a_dm(officer, member, president):
    channel = await open_dm(member, president)

    response = await officer.put(f"/channels/{channel['id']}/membership")

    assert get_error(response) == (404, "not_found")


async def test_dm_with_oneself_is_refused(member):
    assert get_error(await request_dm(member, member.id)) == (422, "own_profile")


async def test_dm_with_an_unknown_profile_is_refused(member):
    assert get_error(await request_dm(member, str(uuid4()))) == (403, "cannot_message")


@pytest.mark.parametrize("status", [Status.PENDING, Status.SUSPENDED])
async def test_dm_with_an_inactive_account_is_refused(factory, member, status):
    other = await factory.create_member(status=status)

    assert get_error(await request_dm(member, other.id)) == (403, "cannot_message")


async def test_dm_with_a_deleted_account_is_read_only(member, president):
    channel = await open_dm(president, member)

    await member.delete("/me")

    listed = await get_listed_channel(president, channel)
    assert (listed["participants"], listed["postingRestriction"]) == ([], "cannot_message")


async def test_new_conversations_are_rate_limited(monkeypatch, member, president, officer):
    limit = channel_conversations.NEW_CONVERSATION_LIMIT
    single_attempt = RateLimit(limit.name, 1, limit.window)
    monkeypatch.setattr(channel_conversations, "NEW_CONVERSATION_LIMIT", single_attempt)
    await open_dm(member, president)

    assert get_error(await request_dm(member, officer.id)) == (429, "rate_limited")


async def test_block_refuses_a_new_dm_in_both_directions(member, president):
    await block_member(president, member)

    responses = [await request_dm(member, president.id), await request_dm(president, member.id)]

    assert [get_error(response) for response in responses] == [(403, "cannot_message")] * 2


async def test_block_refuses_messages_in_both_directions(member, president):
    channel = await open_dm(member, president)
    await block_member(president, member)

    replies = [
        await (await sender.connect_socket()).send_message(channel["id"], "Hello")
        for sender in (member, president)
    ]

    assert [reply["code"] for reply in replies] == ["cannot_message"] * 2
    assert await president.list_items(f"/channels/{channel['id']}/messages") == []


async def test_only_the_blocker_sees_the_restriction(member, president):
    channel = await open_dm(member, president)

    await block_member(president, member)

    listed = [await get_listed_channel(client, channel) for client in (president, member)]
    assert [entry["postingRestriction"] for entry in listed] == ["cannot_message", None]


async def test_unblocking_allows_messages_again(member, president):
    channel = await open_dm(member, president)
    await block_member(president, member)

    await president.delete(f"/blocks/{member.id}")

    reply = await (await member.connect_socket()).send_message(channel["id"], "Hello")
    assert reply["type"] == "ack"
