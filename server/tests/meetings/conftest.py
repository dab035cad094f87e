import pytest

from tests.meetings.devices import connect_device


@pytest.fixture
async def channel_id(member):
    return (await member.find_channel("chapter"))["id"]


@pytest.fixture
async def host(member, channel_id):
    """A device that has started a meeting in its chapter's channel."""
    device = await connect_device(member)
    await device.start_meeting(channel_id, sessionName="Debate night prep")
    return device


@pytest.fixture
async def guest(president, host):
    """A device that has joined the meeting of `host`."""
    device = await connect_device(president)
    await device.join_meeting(host.meeting_id)
    return device
