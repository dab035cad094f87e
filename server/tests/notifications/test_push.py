from uuid import uuid4

import pytest


@pytest.fixture
async def token(member):
    token = uuid4().hex
    await register_token(member, token)
    return token


async def register_token(client, token):
    body = {"token": token, "platform": "ios"}
    (await client.put("/me/push-token", json=body)).raise_for_status()


async def take_pushes(runtime, token):
    await runtime.wait_for_background_tasks()
    return runtime.services.push_sender.take_payloads(token)


async def test_push_and_socket_event_share_a_delivery_id(runtime, member, token, notify):
    socket = await member.connect_socket()

    await notify(member)

    [push] = await take_pushes(runtime, token)
    assert (await socket.wait_for_event("notification"))["deliveryId"] == str(push.delivery_id)


async def test_signing_out_stops_pushes(runtime, member, token, notify):
    await member.post("/auth/logout")

    await notify(member)

    assert await take_pushes(runtime, token) == []


async def test_token_moves_to_the_next_account_on_the_device(
    runtime, member, president, token, notify
):
    await register_token(president, token)

    await notify(member, subject="For Sam")
    await notify(president, subject="For Maya")

    assert [push.subject for push in await take_pushes(runtime, token)] == ["For Maya"]
