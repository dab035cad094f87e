import asyncio

import pytest
from sqlalchemy import update

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from rostrum.chat.models import Channel
from tests.support.messages import connect_participant, create_image
from tests.support.server import run_server


async def test_message_reaches_another_member(reader, message):
    assert (await reader.socket.wait_for_event("message.new"))["message"] == message


async def test_broadcast_equals_the_stored_message(runtime, sender, message):
    image_id = await create_image(runtime, sender.client)

    reply = await sender.send_message("Look", imageId=image_id, replyToId=message["id"])

    assert (await sender.get_page())["items"] == [message, reply]


async def test_4000_emoji_cross_two_servers_intact(settings, sender, president):
    async with run_server(create_dev_app(settings, FakeMailer())) as second_server:
        recipient_socket = await president.connect_socket(second_server.url)

        await sender.send_message("🎉" * 4000)

        received = await recipient_socket.wait_for_event("message.new")
    assert received["message"]["text"] == "🎉" * 4000


async def test_4001_characters_are_refused(sender):
    reply = await sender.socket.send_message(sender.channel_id, "🎉" * 4001)

    assert reply["type"] == "error"


@pytest.mark.parametrize("text", ["", " \n "])
async def test_blank_message_is_refused(sender, text):
    assert (await sender.socket.send_message(sender.channel_id, text))["code"] == "message_empty"


async def test_image_needs_no_text(runtime, sender):
    message = await sender.send_message("", imageId=await create_image(runtime, sender.client))

    assert (message["image"]["width"], message["image"]["height"]) == (400, 200)


async def test_image_of_another_member_is_refused(runtime, sender, president):
    image_id = await create_image(runtime, president)

    reply = await sender.socket.send_message(sender.channel_id, "", imageId=image_id)

    assert reply["code"] == "upload_not_found"


async def test_reply_to_another_channel_is_refused(outsider, message):
    reply = await outsider.socket.send_message(outsider.channel_id, "Hi", replyToId=message["id"])

    assert reply["code"] == "reply_not_found"


async def test_repeated_client_id_returns_the_original(sender):
    first = await sender.send_message(clientId="retry")

    second = await sender.send_message(clientId="retry")

    assert (await sender.get_page())["items"] == [first] == [second]


async def test_repeated_client_id_leaves_no_sequence_gap(sender):
    await sender.send_message(clientId="retry")
    await sender.send_message(clientId="retry")

    assert (await sender.send_message())["sequence"] == 2


async def test_retry_succeeds_after_the_channel_is_archived(runtime, sender):
    original = await sender.send_message(clientId="retry")
    async with runtime.open_context() as context:
        await context.session.execute(update(Channel).values(archived=True))

    assert await sender.send_message(clientId="retry") == original


async def test_concurrent_senders_get_consecutive_sequences(sender, reader, moderator):
    batches = await asyncio.gather(
        *(each.send_messages(10) for each in (sender, reader, moderator))
    )

    sequences = sorted(message["sequence"] for batch in batches for message in batch)
    assert sequences == list(range(1, 31))


async def test_member_cannot_post_in_the_state_board(member):
    board = await connect_participant(member, (await member.find_channel("state_board"))["id"])

    reply = await board.socket.send_message(board.channel_id, "Hello")

    assert reply["code"] == "channel_read_only"
