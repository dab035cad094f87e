import pytest
from sqlalchemy import delete

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from rostrum.chat.models import ChannelMember
from rostrum.meetings.events import MAX_SDP_LENGTH
from tests.meetings.devices import OFFER, connect_device
from tests.support.server import run_server

CANDIDATE = {"kind": "candidate", "candidate": "candidate:1 1 udp 1", "sdpMid": "0"}


@pytest.mark.parametrize("signal", [OFFER, CANDIDATE, {"kind": "restart"}])
async def test_signal_reaches_its_recipient(host, guest, signal):
    await guest.send_signal(host, signal)

    assert await host.socket.wait_for_event("meeting.signal") == {
        "type": "meeting.signal",
        "senderId": guest.participant_id,
        "recipientId": host.participant_id,
        "signal": signal,
    }


async def test_signal_does_not_reach_a_third_participant(factory, host, guest):
    third = await connect_device(await factory.create_member())
    await third.join_meeting(host.meeting_id)

    await guest.send_signal(host, OFFER)
    await guest.send_signal(third, CANDIDATE)

    assert (await third.socket.wait_for_event("meeting.signal"))["signal"] == CANDIDATE


async def test_large_offer_crosses_server_processes(settings, host, president):
    offer = {**OFFER, "sdp": "a" * MAX_SDP_LENGTH}
    async with run_server(create_dev_app(settings, FakeMailer())) as other_server:
        guest = await connect_device(president, other_server.url)
        await guest.join_meeting(host.meeting_id)

        await host.send_signal(guest, offer)

        assert (await guest.socket.wait_for_event("meeting.signal"))["signal"] == offer


@pytest.mark.parametrize(
    "signal", [{"kind": "unknown"}, {**OFFER, "sdp": "a" * (MAX_SDP_LENGTH + 1)}, "offer"]
)
async def test_malformed_signal_is_refused(host, guest, signal):
    assert (await guest.send_signal(host, signal))["code"] == "invalid_input"


async def test_signal_to_another_meeting_is_refused(host, guest):
    await guest.start_meeting((await guest.client.find_channel("statewide"))["id"])

    assert (await guest.send_signal(host))["code"] == "not_in_meeting"


async def test_signal_under_another_participants_id_is_refused(host, guest):
    guest.participant_id = host.participant_id

    assert (await guest.send_signal(host))["code"] == "not_in_meeting"


async def test_signals_stop_in_both_directions_on_removal_from_the_channel(runtime, host, guest):
    async with runtime.open_context() as context:
        await context.session.execute(
            delete(ChannelMember).where(ChannelMember.profile_id == guest.client.uuid)
        )

    replies = [await guest.send_signal(host), await host.send_signal(guest)]

    assert [reply["code"] for reply in replies] == ["not_in_meeting", "not_in_meeting"]
