from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets import frames

from rostrum.members.models import Status
from rostrum.realtime import topics
from rostrum.realtime.protocol import CloseCode
from rostrum.realtime.publishing import publish_invalidation
from rostrum.realtime.subscriber import MAX_QUEUED_EVENTS, Subscriber
from rostrum.serving import MAX_FRAME_BYTES
from tests.support.server import wait_until


async def test_invalid_token_closes_the_socket(visitor):
    socket = await visitor.open_socket()

    await socket.connection.send('{"type": "authenticate", "requestId": 0, "token": "forged"}')

    assert await socket.wait_for_close() == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("frame", ["not json", "[]", '{"type": "ping"}', b"\x00"])
async def test_malformed_frame_closes_the_socket(member, frame):
    socket = await member.connect_socket()

    await socket.connection.send(frame)

    assert await socket.wait_for_close() == CloseCode.PROTOCOL_ERROR


async def test_oversized_frame_is_refused_before_its_payload_arrives(member):
    socket = await member.connect_socket()
    frame = frames.Frame(frames.Opcode.TEXT, b"x" * (MAX_FRAME_BYTES + 1)).serialize(mask=True)

    socket.connection.transport.write(frame[:100])

    assert await socket.wait_for_close() == frames.CloseCode.MESSAGE_TOO_BIG


async def test_unknown_event_gets_a_coded_error(member):
    socket = await member.connect_socket()

    assert (await socket.send_event("unknown"))["code"] == "unknown_event"


@pytest.mark.parametrize("status", [Status.PENDING, Status.REJECTED, Status.SUSPENDED])
async def test_inactive_account_cannot_send_events(factory, status):
    socket = await (await factory.create_member(status=status)).connect_socket()

    assert (await socket.send_message(uuid4(), "Hello"))["code"] == "inactive_account"


async def test_event_of_a_rolled_back_transaction_is_not_delivered(runtime, member):
    socket = await member.connect_socket()

    async with runtime.open_context() as context:
        await publish_invalidation(context, [topics.get_profile_topic(member.uuid)], "rolled back")
        await context.session.rollback()
        await publish_invalidation(context, [topics.get_profile_topic(member.uuid)], "committed")

    assert (await socket.wait_for_event("invalidate"))["resources"] == ["committed"]


async def test_lost_listen_connection_closes_sockets(server, runtime, member):
    socket = await member.connect_socket()

    async with runtime.open_context() as context:
        await context.session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = 'rostrum listener'"
            )
        )

    assert await socket.wait_for_close() == CloseCode.RESYNCHRONIZE
    await wait_until(lambda: server.hub.is_listening)


def test_queue_overflow_requests_resynchronization():
    subscriber = Subscriber(on_close=lambda: None)

    for _ in range(MAX_QUEUED_EVENTS + 1):
        subscriber.queue_event("{}")

    assert subscriber.close_code == CloseCode.RESYNCHRONIZE


async def test_queued_events_share_one_frame():
    subscriber = Subscriber(on_close=lambda: None)

    subscriber.queue_event("1")
    subscriber.queue_event("2")

    assert await subscriber.take_frame() == "[1,2]"
