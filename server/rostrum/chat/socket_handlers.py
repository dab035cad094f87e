from rostrum.accounts.authentication import Caller
from rostrum.chat import read_positions, sending
from rostrum.chat.events import MessageSendEvent, ReadEvent
from rostrum.chat.message_schemas import MessageRead
from rostrum.context import Context
from rostrum.websocket.handler_types import HandlerTable


async def handle_send(context: Context, caller: Caller, event: MessageSendEvent) -> MessageRead:
    return await sending.send_message(context, caller.profile, event)


async def handle_read(context: Context, caller: Caller, event: ReadEvent) -> None:
    await read_positions.mark_read(context, caller.profile, event.channel_id, event.sequence)


HANDLERS: HandlerTable = {
    "message.send": (MessageSendEvent, handle_send),
    "read": (ReadEvent, handle_read),
}
