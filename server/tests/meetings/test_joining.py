import asyncio
from uuid import uuid4

import pytest

from rostrum.chat.models import ChannelKind
from rostrum.friends.models import Block
from rostrum.meetings.joining import START_LIMIT
from rostrum.meetings.models import Meeting
from rostrum.notifications.models import Notification, NotificationKind
from tests.meetings.devices import connect_device, create_conversation


@pytest.fixture
def limit_of_two(monkeypatch, runtime):
    monkeypatch.setattr(runtime.settings, "meeting_max_participants", 2)


async def add_block(runtime, blocker, blocked):
    async with runtime.open_context() as context:
        context.session.add(Block(blocker_id=blocker.uuid, blocked_id=blocked.uuid))


async def test_channel_members_are_told_of_a_new_meeting(member, president, channel_id):
    observer = await connect_device(president)

    await (await connect_device(member)).start_meeting(channel_id, sessionName=" Debate prep ")

    meeting = await observer.wait_for_revision(1)
    assert meeting["sessionName"] == "Debate prep"
    assert [entry["profile"]["name"] for entry in meeting["participants"]] == ["Sam Delgado"]


async def test_participants_are_listed_in_join_order(host, guest):
    assert await host.list_participant_ids() == [[host.participant_id, guest.participant_id]]


async def test_simultaneous_starts_create_one_meeting(factory, channel_id):
    devices = [await connect_device(await factory.create_member()) for _ in range(5)]

    await asyncio.gather(*(device.start_meeting(channel_id) for device in devices))

    [meeting] = await factory.list_rows(Meeting)
    assert {device.meeting_id for device in devices} == {str(meeting.id)}


@pytest.mark.usefixtures("limit_of_two")
async def test_simultaneous_joins_respect_the_participant_limit(factory, host):
    devices = [await connect_device(await factory.create_member()) for _ in range(4)]

    replies = await asyncio.gather(*(device.join_meeting(host.meeting_id) for device in devices))

    assert sorted(reply.get("code", "ack") for reply in replies) == ["ack", *["meeting_full"] * 3]


@pytest.mark.usefixtures("limit_of_two")
async def test_second_device_replaces_the_first_even_in_a_full_meeting(factory, host, guest):
    laptop = await connect_device(await factory.log_in_again(host.client))

    await laptop.join_meeting(host.meeting_id)

    assert await guest.list_participant_ids() == [[guest.participant_id, laptop.participant_id]]


async def test_changing_device_while_alone_keeps_the_meeting(factory, host):
    laptop = await connect_device(await factory.log_in_again(host.client))

    reply = await laptop.join_meeting(host.meeting_id)

    assert reply["result"]["meeting"]["endedAt"] is None


async def test_starting_another_meeting_leaves_the_first(host, guest):
    statewide = await guest.client.find_channel("statewide")

    await guest.start_meeting(statewide["id"])

    assert await host.list_participant_ids() == [[host.participant_id], [guest.participant_id]]


@pytest.mark.usefixtures("limit_of_two", "guest")
async def test_refused_join_keeps_the_current_meeting(factory, host):
    device = await connect_device(await factory.create_member())
    await device.start_meeting((await device.client.find_channel("statewide"))["id"])

    await device.join_meeting(host.meeting_id)

    assert (await device.send_event("meeting.heartbeat"))["type"] == "ack"


async def test_ended_meeting_cannot_be_joined(host, president):
    await host.send_event("meeting.leave")

    reply = await (await connect_device(president)).join_meeting(host.meeting_id)

    assert reply["code"] == "meeting_ended"


async def test_meeting_of_another_chapter_looks_like_a_missing_one(factory, host):
    outsider = await connect_device(await factory.create_member(await factory.create_chapter()))

    replies = [await outsider.join_meeting(id_) for id_ in (host.meeting_id, uuid4())]

    assert [reply["code"] for reply in replies] == ["not_found", "not_found"]


@pytest.mark.usefixtures("host")
async def test_meeting_of_another_chapter_is_not_listed(factory):
    outsider = await factory.create_member(await factory.create_chapter())

    assert await outsider.list_items("/meetings") == []


async def test_member_cannot_start_in_a_read_only_channel(member):
    board = await member.find_channel("state_board")

    reply = await (await connect_device(member)).start_meeting(board["id"])

    assert reply["code"] == "channel_read_only"


async def test_member_can_join_in_a_read_only_channel(member, officer):
    host = await connect_device(officer)
    await host.start_meeting((await officer.find_channel("state_board"))["id"])

    reply = await (await connect_device(member)).join_meeting(host.meeting_id)

    assert reply["type"] == "ack"


async def test_overlong_name_is_refused(factory, member, channel_id):
    reply = await (await connect_device(member)).start_meeting(channel_id, sessionName="x" * 61)

    assert reply["type"] == "error"
    assert await factory.list_rows(Meeting) == []


async def test_repeated_starts_are_rate_limited(member, channel_id):
    device = await connect_device(member)
    for _ in range(START_LIMIT.max_attempts):
        await device.start_meeting(channel_id)

    assert (await device.start_meeting(channel_id))["code"] == "rate_limited"


@pytest.mark.parametrize("kind", [ChannelKind.DM, ChannelKind.GROUP])
async def test_private_call_notifies_the_others(factory, runtime, member, president, kind):
    channel_id = await create_conversation(runtime, kind, [member, president])

    await (await connect_device(member)).start_meeting(channel_id)

    rows = await factory.list_rows(Notification, Notification.type == NotificationKind.CALL)
    assert [(row.profile_id, row.ref_id) for row in rows] == [(president.uuid, channel_id)]


@pytest.mark.usefixtures("president", "host")
async def test_channel_meeting_creates_no_notification(factory):
    assert await factory.list_rows(Notification, Notification.type == NotificationKind.CALL) == []


async def test_block_stops_starting_a_dm_call(runtime, member, president):
    channel_id = await create_conversation(runtime, ChannelKind.DM, [member, president])
    await add_block(runtime, president, member)

    reply = await (await connect_device(member)).start_meeting(channel_id)

    assert reply["code"] == "cannot_message"


async def test_block_stops_joining_a_dm_call(runtime, member, president):
    channel_id = await create_conversation(runtime, ChannelKind.DM, [member, president])
    host = await connect_device(president)
    await host.start_meeting(channel_id)
    await add_block(runtime, president, member)

    reply = await (await connect_device(member)).join_meeting(host.meeting_id)

    assert reply["code"] == "cannot_message"


async def test_list_takes_the_same_queries_for_more_meetings(host, president, count_queries):
    query_count = await count_queries(host.client.get("/meetings"))
    statewide = await president.find_channel("statewide")
    await (await connect_device(president)).start_meeting(statewide["id"])

    assert await count_queries(host.client.get("/meetings")) == query_count
