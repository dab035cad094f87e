from functools import cache

from rostrum.accounts.authentication import Caller
from rostrum.batching import Batcher
from rostrum.chat import message_editing, reactions, read_positions
from rostrum.chat.events import (
    MessageDeleteEvent,
    MessageEditEvent,
    MessagePinEvent,
    MessageSendEvent,
    ReactEvent,
    ReadEvent,
)
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.sending import SendRequest, send_messages
from rostrum.context import Context, Runtime
from rostrum.websocket.handler_types import HandlerTable


@cache
def get_send_batcher(runtime: Runtime) -> Batcher[SendRequest, MessageRead]:
    return Batcher(runtime, send_messages)


async def handle_send(context: Context, caller: Caller, event: MessageSendEvent) -> MessageRead:
    return await get_send_batcher(context.runtime).submit(SendRequest(caller.profile, event))


async def handle_edit(context: Context, caller: Caller, event: MessageEditEvent) -> MessageRead:
    return await message_editing.edit_message(context, caller.profile, event.message_id, event.text)


async def handle_delete(context: Context, caller: Caller, event: MessageDeleteEvent) -> MessageRead:
    return await message_editing.delete_message(context, caller.profile, event.message_id)


async def handle_pin(context: Context, caller: Caller, event: MessagePinEvent) -> MessageRead:
    return await message_editing.set_message_pinned(
        context, caller.profile, event.message_id, event.pinned
    )


async def handle_react(context: Context, caller: Caller, event: ReactEvent) -> MessageRead:
    return await reactions.set_reaction(
        context, caller.profile, event.message_id, event.emoji, event.active
    )


async def handle_read(context: Context, caller: Caller, event: ReadEvent) -> None:
    await read_positions.mark_read(context, caller.profile, event.channel_id, event.sequence)


HANDLERS: HandlerTable = {
    "message.send": (MessageSendEvent, handle_send),
    "message.edit": (MessageEditEvent, handle_edit),
    "message.delete": (MessageDeleteEvent, handle_delete),
    "message.pin": (MessagePinEvent, handle_pin),
    "react": (ReactEvent, handle_react),
    "read": (ReadEvent, handle_read),
}
