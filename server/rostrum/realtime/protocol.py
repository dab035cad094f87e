"""What server processes send each other, and the socket events that belong to no domain."""

from enum import IntEnum, StrEnum
from typing import Any, Literal

from pydantic import Field

from rostrum.schemas import RequestSchema, Schema

NOTIFY_CHANNEL = "rostrum"
# A NOTIFY payload with this prefix holds the id of a `RealtimeEvent` row.
STORED_PAYLOAD_PREFIX = "@"


class Action(StrEnum):
    """What a process does to the sockets that subscribe to a payload's topics."""

    SEND = "send"
    SUBSCRIBE = "subscribe"
    UNSUBSCRIBE = "unsubscribe"
    CLOSE = "close"


class CloseCode(IntEnum):
    # Events may have been missed, or access changed. The client reconnects and refetches.
    RESYNCHRONIZE = 4000
    PROTOCOL_ERROR = 4400
    UNAUTHORIZED = 4401


class ClientEvent(RequestSchema):
    """Base of every client event. The reply repeats `requestId`."""

    request_id: int = Field(ge=0, lt=2**31)


class AuthenticateEvent(ClientEvent):
    type: Literal["authenticate"]
    token: str


class PingEvent(ClientEvent):
    type: Literal["ping"]


class AcknowledgementEvent(Schema):
    type: Literal["ack"] = "ack"
    request_id: int
    result: Any = None


class ErrorEvent(Schema):
    type: Literal["error"] = "error"
    request_id: int
    code: str
    message: str


class InvalidateEvent(Schema):
    """Tells the app to refetch the queries whose key starts with one of `resources`."""

    type: Literal["invalidate"] = "invalidate"
    resources: list[str]
