import pytest

from rostrum.chat.message_updates import expire_member_messages
from tests.support.channels import block_member, open_dm


@pytest.fixture
async def dm(sender, moderator):
    """`sender`, in a DM with `moderator`."""
    return sender.switch_channel(await open_dm(sender.client, moderator.client))


async def list_received_texts(socket):
    await socket.wait_for_close()
    events = [event for event in socket.unread_events if event["type"] == "message.new"]
    return [event["message"]["text"] for event in events]


async def test_suspended_member_gets_no_further_message(president, sender, reader):
    await president.post(f"/roster/members/{reader.client.id}/suspend", json={"reason": "Spam"})

    await sender.send_message()

    assert await list_received_texts(reader.socket) == []


async def test_moved_member_gets_no_further_message(factory, officer, sender, reader):
    chapter_id = str((await factory.create_chapter()).id)
    await officer.put(f"/roster/members/{reader.client.id}/chapter", json={"chapterId": chapter_id})

    await sender.send_message()

    assert await list_received_texts(reader.socket) == []


async def test_either_member_of_a_dm_can_pin(dm):
    await dm.change_message("message.pin", await dm.send_message("Room 120"), pinned=True)

    assert await dm.list_texts("pins") == ["Room 120"]


async def test_leader_does_not_moderate_a_dm(dm, moderator):
    reply = await moderator.change_message("message.delete", await dm.send_message())

    assert reply["code"] == "forbidden"


@pytest.mark.parametrize(
    ("event_type", "fields"),
    [
        ("react", {"emoji": "🎉"}),
        ("message.edit", {"text": "Hi"}),
        ("message.pin", {"pinned": True}),
    ],
)
async def test_block_stops_changes_in_a_dm(dm, member, president, event_type, fields):
    message = await dm.send_message()
    await block_member(president, member)

    assert (await dm.change_message(event_type, message, **fields))["code"] == "cannot_message"


async def test_blocked_member_can_delete_their_own_message(dm, member, president):
    message = await dm.send_message()
    await block_member(president, member)

    assert (await dm.change_message("message.delete", message))["result"]["deleted"]


async def test_expiry_raises_the_revision_of_a_shared_channel(runtime, member, reader, message):
    async with runtime.open_context() as context:
        await expire_member_messages(context, member.uuid)

    assert (await reader.get_page())["revision"] == message["revision"] + 1
