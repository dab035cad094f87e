"""What survives the failure of a process, the database, a client or the disk."""

import io
import json
from unittest import mock

import pytest
from PIL import Image
from sqlalchemy import text

from rostrum.chat.message_models import Message
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from tests.support.clients import get_error
from tests.support.production import build_environment, run_production_server
from tests.support.server import wait_until

MESSAGE_COUNT = 40


@pytest.fixture
async def channel_id(member):
    return (await member.find_channel("chapter"))["id"]


@pytest.fixture
async def acknowledged_ids(settings, member, channel_id):
    """Kill a server process while it handles messages, and return the acknowledged client ids."""
    environment = build_environment(settings.database_url, settings)
    async with run_production_server(environment) as (url, process):
        socket = await member.connect_socket(url)
        for index in range(MESSAGE_COUNT):
            fields = {"channelId": channel_id, "clientId": str(index), "text": str(index)}
            await socket.connection.send(
                json.dumps({"type": "message.send", "requestId": 1, **fields})
            )
        replies = [await socket.wait_for_event("ack") for _ in range(3)]
        process.kill()
        await socket.wait_for_close()
    replies += [event for event in socket.unread_events if event["type"] == "ack"]
    return {reply["result"]["clientId"] for reply in replies}


async def test_acknowledged_messages_survive_a_killed_process(factory, acknowledged_ids):
    stored_ids = {message.client_id for message in await factory.list_rows(Message)}

    assert acknowledged_ids <= stored_ids


async def test_resending_after_a_killed_process_stores_each_message_once(
    member, channel_id, acknowledged_ids
):
    socket = await member.connect_socket()

    for index in range(MESSAGE_COUNT):
        await socket.send_message(channel_id, str(index), clientId=str(index))

    messages = await member.list_items(f"/channels/{channel_id}/messages")
    assert [message["text"] for message in messages] == list(map(str, range(MESSAGE_COUNT)))


async def test_server_recovers_after_losing_every_database_connection(
    server, runtime, member, channel_id
):
    socket = await member.connect_socket()
    async with runtime.open_context() as context:
        await context.session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = user"
            )
        )
    await socket.wait_for_close()

    await wait_until(lambda: server.hub.is_listening)

    reply = await (await member.connect_socket()).send_message(channel_id, "Hello")
    assert reply["result"]["text"] == "Hello"


async def test_client_that_stops_reading_is_dropped(server, runtime, member):
    socket = await member.connect_socket()
    socket.connection.transport.pause_reading()
    topic = topics.get_profile_topic(member.uuid)

    with mock.patch("rostrum.realtime.subscriber.MAX_QUEUED_EVENTS", 5):
        # Enough to fill the socket buffers of both ends.
        for _ in range(100):
            async with runtime.open_context() as context:
                await publish_invalidation(context, [topic], "x" * 200_000)

        await wait_until(lambda: not server.hub.find_subscribers([topic]))

    socket.connection.transport.abort()
    assert (await member.get("/me")).status_code == 200


async def test_uploads_fail_only_while_the_media_directory_is_unwritable(
    settings, tmp_path, member
):
    image_file = io.BytesIO()
    Image.new("RGB", (8, 8)).save(image_file, "PNG")
    files = {"file": image_file.getvalue()}
    # A regular file in the path fails the write for root too, which ignores permissions.
    (tmp_path / "file").touch()

    with mock.patch.object(settings, "media_directory", tmp_path / "file" / "media"):
        refusal = await member.post("/media", files=files)

    assert get_error(refusal) == (503, "server_error")
    assert (await member.post("/media", files=files)).status_code == 201
