"""The `/ws` endpoint: authentication, then one reader and one writer per socket."""

import asyncio
import json
from contextlib import suppress
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect

from rostrum.accounts.authentication import Caller, load_caller
from rostrum.accounts.tokens import decode_token
from rostrum.context import Runtime
from rostrum.errors import RateLimitError, UnauthorizedError
from rostrum.logs import log_error
from rostrum.realtime import topics
from rostrum.realtime.hub import Hub
from rostrum.realtime.protocol import (
    AcknowledgementEvent,
    AuthenticateEvent,
    ClientEvent,
    CloseCode,
)
from rostrum.realtime.subscriber import Subscriber
from rostrum.websocket.dispatch import dispatch_event
from rostrum.websocket.subscriptions import list_member_topics

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 2


async def receive_frame(websocket: WebSocket) -> Any:
    """Return the next frame's JSON value. Raises `ValueError` for any other content."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    # Unlike orjson, this accepts a lone surrogate, so that validation can refuse the one event.
    return json.loads(message.get("text") or "")


async def authenticate_socket(
    websocket: WebSocket, runtime: Runtime, hub: Hub, subscriber: Subscriber
) -> Caller:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        event = AuthenticateEvent.model_validate(await receive_frame(websocket))
    claims = decode_token(runtime.settings, event.token)
    # Subscribing before reading means that no access change can fall between the two.
    hub.subscribe(
        subscriber,
        [topics.get_session_topic(claims.session_id), topics.get_profile_topic(claims.profile_id)],
    )
    if not hub.is_listening:
        subscriber.request_close(CloseCode.RESYNCHRONIZE)
    async with runtime.open_context() as context:
        caller = await load_caller(context, claims)
        member_topics = await list_member_topics(context, caller.profile)
    hub.subscribe(subscriber, member_topics)
    subscriber.is_ready = True
    subscriber.queue_event(AcknowledgementEvent(request_id=event.request_id).model_dump_json())
    return caller


async def read_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Handle client events one at a time, which keeps a device's messages in order."""
    runtime: Runtime = websocket.app.state.runtime
    try:
        caller = await authenticate_socket(websocket, runtime, websocket.app.state.hub, subscriber)
        while True:
            frame = await receive_frame(websocket)
            if subscriber.close_code:
                return
            request_id = ClientEvent.model_validate(frame).request_id
            reply = await dispatch_event(runtime, caller, request_id, frame)
            subscriber.queue_event(reply.model_dump_json())
    except UnauthorizedError:
        subscriber.request_close(CloseCode.UNAUTHORIZED)
    except (ValueError, RecursionError, TimeoutError):
        subscriber.request_close(CloseCode.PROTOCOL_ERROR)
    except (WebSocketDisconnect, RateLimitError):
        pass
    except Exception as error:
        log_error(error)
    finally:
        subscriber.request_close(CloseCode.RESYNCHRONIZE)


async def write_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    # Starlette raises RuntimeError for a send after the client has disconnected.
    with suppress(WebSocketDisconnect, RuntimeError):
        while frame := await subscriber.take_frame():
            await websocket.send_text(frame)
        await websocket.close(subscriber.close_code or CloseCode.RESYNCHRONIZE)


async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    # Sending blocks forever on a client that has stopped reading, so closing has a deadline.
    with suppress(TimeoutError):
        async with asyncio.timeout(None) as deadline:
            loop = asyncio.get_running_loop()
            subscriber = Subscriber(
                lambda: deadline.reschedule(loop.time() + CLOSE_TIMEOUT_SECONDS)
            )
            writer = asyncio.create_task(write_events(websocket, subscriber))
            try:
                await read_events(websocket, subscriber)
                await writer
            finally:
                writer.cancel()
                websocket.app.state.hub.unsubscribe(subscriber, subscriber.topics)
