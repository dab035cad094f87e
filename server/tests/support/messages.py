"""Acts in one channel as one member."""

from uuid import UUID, uuid4

from rostrum.chat.message_moderation import update_message_visibility
from rostrum.media.models import Media
from rostrum.moderation.models import Report, ReportCase, ReportReason, TargetType


class Participant:
    def __init__(self, client, socket, channel_id):
        self.client = client
        self.socket = socket
        self.channel_id = channel_id

    def switch_channel(self, channel):
        return Participant(self.client, self.socket, channel["id"])

    async def send_message(self, text="Hello", **fields):
        """Send a message that must be accepted, and return it."""
        return (await self.socket.send_message(self.channel_id, text, **fields))["result"]

    async def send_messages(self, count):
        return [await self.send_message(str(index)) for index in range(1, count + 1)]

    async def change_message(self, event_type, message, **fields):
        return await self.socket.send_event(event_type, messageId=message["id"], **fields)

    async def get_page(self, resource="messages", **params):
        return await self.client.get_json(f"/channels/{self.channel_id}/{resource}", **params)

    async def list_texts(self, resource="messages", **params):
        return [message["text"] for message in (await self.get_page(resource, **params))["items"]]


async def connect_participant(client, channel_id=None):
    """`channel_id` defaults to the member's chapter channel."""
    channel_id = channel_id or (await client.find_channel("chapter"))["id"]
    return Participant(client, await client.connect_socket(), channel_id)


async def create_image(runtime, uploader):
    """Return the id of an image row, without a file."""
    image_id = uuid4()
    async with runtime.open_context() as context:
        context.session.add(
            Media(
                id=image_id,
                uploader_id=uploader.uuid,
                mime_type="image/jpeg",
                size_bytes=1,
                width=400,
                height=200,
            )
        )
    return str(image_id)


async def file_report(runtime, reporter, message, *, hidden=False):
    """Open a case on `message`. `hidden` stands for a case with three reporters."""
    message_id = UUID(message["id"])
    async with runtime.open_context() as context:
        case = ReportCase(target_type=TargetType.MESSAGE, target_id=message_id, hidden=hidden)
        context.session.add(case)
        await context.session.flush()
        context.session.add(
            Report(
                case_id=case.id,
                reporter_id=reporter.uuid,
                reason=ReportReason.SPAM,
                note="",
                copy_title="",
                copy_text=message["text"],
            )
        )
        await update_message_visibility(context, message_id, [reporter.uuid])
