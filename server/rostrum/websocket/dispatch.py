"""Runs one client event and builds its reply."""

from typing import Any

from rostrum.accounts.authentication import Caller, require_active_status
from rostrum.chat import socket_handlers as chat
from rostrum.context import Runtime
from rostrum.error_handlers import describe_error
from rostrum.errors import InvalidInputError
from rostrum.meetings import socket_handlers as meetings
from rostrum.realtime.protocol import AcknowledgementEvent, ErrorEvent
from rostrum.schemas import Schema

# Event type to (schema, handler). A handler takes the context, the caller and the parsed event.
HANDLERS = {**chat.HANDLERS, **meetings.HANDLERS}


async def run_handler(runtime: Runtime, caller: Caller, frame: dict[str, Any]) -> Schema | None:
    runtime.throttle.count_call(caller.session_id)
    event_type = str(frame.get("type"))
    if event_type == "ping":
        return None
    if event_type not in HANDLERS:
        raise InvalidInputError("unknown_event", f"type must be one of {sorted(HANDLERS)}")
    require_active_status(caller.profile)
    event_class, handler = HANDLERS[event_type]
    event = event_class.model_validate(frame)
    async with runtime.open_context() as context:
        return await handler(context, caller, event)


async def dispatch_event(
    runtime: Runtime, caller: Caller, request_id: int, frame: dict[str, Any]
) -> Schema:
    try:
        result = await run_handler(runtime, caller, frame)
    except Exception as error:
        _, body = describe_error(error)
        return ErrorEvent(request_id=request_id, code=body.code, message=body.message)
    return AcknowledgementEvent(request_id=request_id, result=result)
