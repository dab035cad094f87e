"""The chat events of the socket."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from rostrum.chat.message_schemas import MessageRead
from rostrum.realtime.protocol import ClientEvent
from rostrum.schemas import Schema, TrimmedText


class MessageSendEvent(ClientEvent):
    type: Literal["message.send"]
    channel_id: UUID
    client_id: str = Field(min_length=1, max_length=64)
    text: TrimmedText = Field(min_length=1, max_length=4000)


class ReadEvent(ClientEvent):
    type: Literal["read"]
    channel_id: UUID
    sequence: int = Field(ge=0, lt=2**53)


class MessageNewEvent(Schema):
    type: Literal["message.new"] = "message.new"
    message: MessageRead


class UnreadEvent(Schema):
    """`unreadCount` covers the messages after `lastReadSequence`, up to `lastSequence`."""

    type: Literal["unread"] = "unread"
    channel_id: UUID
    last_read_sequence: int
    last_sequence: int
    unread_count: int


SERVER_EVENTS: list[type[Schema]] = [MessageNewEvent, UnreadEvent]
