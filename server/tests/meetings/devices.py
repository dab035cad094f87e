"""A client and its socket, acting as one device in a meeting."""

from sqlalchemy import insert

from rostrum.chat.models import Channel, ChannelMember

MEDIA_STATE = {"microphoneOn": True, "cameraOn": False}
OFFER = {"kind": "offer", "offerNumber": 1, "sdp": "v=0"}


class Device:
    def __init__(self, client, socket):
        self.client = client
        self.socket = socket
        self.participant_id = None
        self.meeting_id = None

    async def request_admission(self, event_type, **fields):
        reply = await self.socket.send_event(event_type, **MEDIA_STATE, **fields)
        if reply["type"] == "ack":
            self.participant_id = reply["result"]["participantId"]
            self.meeting_id = reply["result"]["meeting"]["id"]
        return reply

    async def start_meeting(self, channel_id, **fields):
        return await self.request_admission("meeting.start", channelId=channel_id, **fields)

    async def join_meeting(self, meeting_id):
        return await self.request_admission("meeting.join", meetingId=meeting_id)

    async def send_event(self, event_type, **fields):
        return await self.socket.send_event(event_type, participantId=self.participant_id, **fields)

    async def send_signal(self, recipient, signal=OFFER):
        return await self.send_event(
            "meeting.signal", recipientId=recipient.participant_id, signal=signal
        )

    async def wait_for_revision(self, revision):
        event = await self.socket.take_event(
            lambda event: event.get("meeting", {}).get("revision") == revision
        )
        return event["meeting"]

    async def list_participant_ids(self):
        """Return the participant ids of each live meeting that this member can see."""
        meetings = await self.client.list_items("/meetings")
        return [[entry["id"] for entry in meeting["participants"]] for meeting in meetings]


async def connect_device(client, server_url=None):
    return Device(client, await client.connect_socket(server_url))


async def create_conversation(runtime, kind, clients):
    """Return the id of a new DM or group of `clients`."""
    async with runtime.open_context() as context:
        channel = Channel(kind=kind, name="")
        context.session.add(channel)
        await context.session.flush()
        rows = [{"channel_id": channel.id, "profile_id": client.uuid} for client in clients]
        await context.session.execute(insert(ChannelMember), rows)
    return channel.id
