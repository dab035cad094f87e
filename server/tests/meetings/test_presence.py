from datetime import timedelta

import time_machine
from sqlalchemy import delete, update

from rostrum.chat.models import ChannelMember
from rostrum.clock import get_current_time
from rostrum.jobs import run_job
from rostrum.meetings.presence import PRESENCE_TIMEOUT, remove_stale_participants
from rostrum.members.models import Profile, Status
from tests.meetings.devices import connect_device


async def wait_for_remaining_ids(runtime, device):
    """Run the expiry job and return the participant ids in the event that follows two joins."""
    await run_job(runtime, remove_stale_participants)
    meeting = await device.wait_for_revision(3)
    return [entry["id"] for entry in meeting["participants"]]


async def test_leaving_removes_the_participant(host, guest):
    await guest.send_event("meeting.leave")

    meeting = await host.wait_for_revision(3)
    assert [entry["id"] for entry in meeting["participants"]] == [host.participant_id]


async def test_empty_meeting_ends(host):
    await host.send_event("meeting.leave")

    assert (await host.wait_for_revision(2))["endedAt"] is not None
    assert await host.list_participant_ids() == []


async def test_leaving_twice_is_harmless(host):
    await host.send_event("meeting.leave")

    assert (await host.send_event("meeting.leave"))["type"] == "ack"


async def test_member_cannot_remove_another_participant(host, guest):
    await guest.socket.send_event("meeting.leave", participantId=host.participant_id)

    assert await host.list_participant_ids() == [[host.participant_id, guest.participant_id]]


async def test_media_state_reaches_the_other_participants(host, guest):
    await guest.send_event("meeting.update", microphoneOn=False, cameraOn=True)

    participant = (await host.wait_for_revision(3))["participants"][1]
    assert (participant["microphoneOn"], participant["cameraOn"]) == (False, True)


async def test_media_state_is_not_sent_to_the_rest_of_the_channel(host, president):
    observer = await connect_device(president)

    await host.send_event("meeting.update", microphoneOn=False, cameraOn=False)
    await host.send_event("meeting.leave")

    assert (await observer.socket.wait_for_event("meeting.participants"))["meeting"]["endedAt"]


async def test_new_socket_of_the_same_device_continues_the_meeting(host):
    await host.socket.connection.close()
    host.socket = await host.client.connect_socket()

    reply = await host.send_event("meeting.heartbeat")

    assert [entry["id"] for entry in reply["result"]["participants"]] == [host.participant_id]


async def test_heartbeat_after_leaving_is_refused(host):
    await host.send_event("meeting.leave")

    assert (await host.send_event("meeting.heartbeat"))["code"] == "not_in_meeting"


async def test_participant_stays_within_the_timeout(runtime, host):
    with time_machine.travel(get_current_time() + PRESENCE_TIMEOUT / 2):
        await run_job(runtime, remove_stale_participants)

    assert await host.list_participant_ids() == [[host.participant_id]]


async def test_participant_without_heartbeats_is_removed(runtime, host, guest):
    with time_machine.travel(get_current_time() + PRESENCE_TIMEOUT + timedelta(seconds=1)):
        await host.send_event("meeting.heartbeat")

        assert await wait_for_remaining_ids(runtime, host) == [host.participant_id]


async def test_signed_out_participant_is_removed(runtime, host, guest):
    (await guest.client.post("/auth/logout")).raise_for_status()

    assert await wait_for_remaining_ids(runtime, host) == [host.participant_id]


async def test_deleted_participant_is_removed(runtime, host, guest):
    async with runtime.open_context() as context:
        await context.session.execute(delete(Profile).where(Profile.id == host.client.uuid))

    assert await wait_for_remaining_ids(runtime, guest) == [guest.participant_id]


async def test_suspended_participant_is_removed(runtime, host, guest):
    async with runtime.open_context() as context:
        await context.session.execute(
            update(Profile).where(Profile.id == host.client.uuid).values(status=Status.SUSPENDED)
        )

    assert await wait_for_remaining_ids(runtime, guest) == [guest.participant_id]


async def test_participant_who_left_the_channel_is_removed(runtime, host, guest):
    async with runtime.open_context() as context:
        await context.session.execute(
            delete(ChannelMember).where(ChannelMember.profile_id == guest.client.uuid)
        )

    assert await wait_for_remaining_ids(runtime, host) == [host.participant_id]
