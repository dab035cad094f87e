import asyncio
from uuid import UUID, uuid4

import pytest

from rostrum.batching import Batcher
from rostrum.chat.events import MessageSendEvent
from rostrum.chat.sending import SendRequest, send_messages
from rostrum.members.models import Profile


@pytest.fixture
def submit_together(factory, runtime):
    """Return a function that submits `(client, channel id, fields)` requests as one batch."""

    async def submit_requests(*entries):
        requests = []
        for client, channel_id, fields in entries:
            [sender] = await factory.list_rows(Profile, Profile.id == client.uuid)
            values = {"client_id": str(uuid4()), "text": "Hello", **fields}
            event = MessageSendEvent(
                type="message.send", request_id=0, channel_id=UUID(channel_id), **values
            )
            requests.append(SendRequest(sender, event))
        batcher = Batcher(runtime, send_messages)
        return await asyncio.gather(*map(batcher.submit, requests), return_exceptions=True)

    return submit_requests


@pytest.fixture
async def channel_id(member):
    return (await member.find_channel("chapter"))["id"]


async def test_refused_message_leaves_no_gap_in_its_batch(submit_together, member, channel_id):
    first, refusal, last = await submit_together(
        (member, channel_id, {}), (member, channel_id, {"text": ""}), (member, channel_id, {})
    )

    assert (first.sequence, refusal.code, last.sequence) == (1, "message_empty", 2)


async def test_access_is_checked_per_sender(submit_together, member, officer, channel_id):
    refusal, message = await submit_together((officer, channel_id, {}), (member, channel_id, {}))

    assert (refusal.code, message.sender_id) == ("not_found", member.uuid)


async def test_retry_in_the_same_batch_returns_the_original(submit_together, member, channel_id):
    request = (member, channel_id, {"client_id": "retry"})

    original, retry = await submit_together(request, request)

    assert retry == original


async def test_two_direct_messages_in_a_batch_share_one_inbox_row(submit_together, member, officer):
    dm_id = (await member.post_json("/direct-messages", {"profileId": officer.id}))["id"]

    await submit_together((member, dm_id, {"text": "First"}), (member, dm_id, {"text": "Second"}))

    inbox = await officer.list_items("/notifications")
    [row] = [row for row in inbox if row["type"] == "direct_message"]
    assert (row["itemCount"], row["subject"]) == (2, "Second")


async def test_retry_after_removal_from_a_group_returns_the_original(
    submit_together, member, president, officer
):
    group = await president.post_json("/groups", {"profileIds": [member.id, officer.id]})
    request = (member, group["id"], {"client_id": "retry"})
    originals = await submit_together(request)
    await president.delete(f"/groups/{group['id']}/members/{member.id}")

    assert await submit_together(request) == originals
