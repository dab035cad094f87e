import pytest

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from tests.support.clients import get_error
from tests.support.server import run_server


@pytest.fixture
async def channel_id(member):
    return (await member.find_channel("chapter"))["id"]


async def test_message_reaches_another_member(member, president, channel_id):
    recipient_socket = await president.connect_socket()

    await (await member.connect_socket()).send_message(channel_id, "Hello")

    assert (await recipient_socket.wait_for_event("message.new"))["message"]["text"] == "Hello"


async def test_4000_emoji_cross_two_servers_intact(settings, member, president, channel_id):
    async with run_server(create_dev_app(settings, FakeMailer())) as second_server:
        recipient_socket = await president.connect_socket(second_server.url)

        await (await member.connect_socket()).send_message(channel_id, "🎉" * 4000)

        event = await recipient_socket.wait_for_event("message.new")
    assert event["message"]["text"] == "🎉" * 4000


async def test_repeated_client_id_stores_one_message(member, channel_id):
    socket = await member.connect_socket()

    first = await socket.send_message(channel_id, "Hello", clientId="retry")
    second = await socket.send_message(channel_id, "Hello", clientId="retry")

    assert await member.list_items(f"/channels/{channel_id}/messages") == [first["result"]]
    assert second["result"] == first["result"]


async def test_member_cannot_post_in_the_state_board(member):
    channel = await member.find_channel("state_board")

    reply = await (await member.connect_socket()).send_message(channel["id"], "Hello")

    assert reply["code"] == "channel_read_only"


async def test_member_of_another_chapter_cannot_read_history(factory, channel_id):
    outsider = await factory.create_member(await factory.create_chapter())

    assert get_error(await outsider.get(f"/channels/{channel_id}/messages")) == (404, "not_found")


async def test_history_pages_cover_every_message_once(member, channel_id):
    socket = await member.connect_socket()
    for index in range(51):
        await socket.send_message(channel_id, str(index))

    path = f"/channels/{channel_id}/messages"
    latest_page = await member.get_json(path)
    older_page = await member.get_json(path, cursor=latest_page["nextCursor"])

    texts = [message["text"] for message in older_page["items"] + latest_page["items"]]
    assert texts == [str(index) for index in range(51)]


async def test_own_messages_are_not_unread(member, president, channel_id):
    await (await member.connect_socket()).send_message(channel_id, "Hello")

    channels = [await client.find_channel("chapter") for client in (member, president)]

    assert [channel["unreadCount"] for channel in channels] == [0, 1]


async def test_read_position_only_moves_forward(member, president, channel_id):
    await (await member.connect_socket()).send_message(channel_id, "Hello")
    socket = await president.connect_socket()

    await socket.send_event("read", channelId=channel_id, sequence=1)
    await socket.send_event("read", channelId=channel_id, sequence=0)

    assert (await president.find_channel("chapter"))["unreadCount"] == 0
