"""The chat events of the socket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from rostrum.chat.message_schemas import MessageRead, MessageViewerState
from rostrum.realtime.protocol import ClientEvent
from rostrum.schemas import Schema, TrimmedText

# May be empty only in a message that has an image.
MessageText = Annotated[TrimmedText, Field(max_length=4000)]


class MessageSendEvent(ClientEvent):
    type: Literal["message.send"]
    channel_id: UUID
    client_id: str = Field(min_length=1, max_length=64)
    text: MessageText = ""
    image_id: UUID | None = None
    reply_to_id: UUID | None = None


class MessageEditEvent(ClientEvent):
    type: Literal["message.edit"]
    message_id: UUID
    text: MessageText


class MessageDeleteEvent(ClientEvent):
    type: Literal["message.delete"]
    message_id: UUID


class MessagePinEvent(ClientEvent):
    type: Literal["message.pin"]
    message_id: UUID
    pinned: bool


class ReactEvent(ClientEvent):
    """Sets the caller's reaction rather than toggling it, so that a repeat changes nothing."""

    type: Literal["react"]
    message_id: UUID
    emoji: str = Field(min_length=1, max_length=34)
    active: bool = True


class ReadEvent(ClientEvent):
    type: Literal["read"]
    channel_id: UUID
    sequence: int = Field(ge=0, lt=2**53)


class MessageNewEvent(Schema):
    type: Literal["message.new"] = "message.new"
    message: MessageRead


class MessageUpdatedEvent(Schema):
    type: Literal["message.updated"] = "message.updated"
    message: MessageRead


class MessageViewerEvent(Schema):
    """Sent only to the devices of the member whose own state changed."""

    type: Literal["message.viewer"] = "message.viewer"
    channel_id: UUID
    state: MessageViewerState


class UnreadEvent(Schema):
    """`unreadCount` covers the messages after `lastReadSequence`, up to `lastSequence`."""

    type: Literal["unread"] = "unread"
    channel_id: UUID
    last_read_sequence: int
    last_sequence: int
    unread_count: int


SERVER_EVENTS: list[type[Schema]] = [
    MessageNewEvent,
    MessageUpdatedEvent,
    MessageViewerEvent,
    UnreadEvent,
]
