from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from rostrum.meetings.schemas import MeetingAdmission, MeetingRead
from rostrum.realtime.protocol import ClientEvent
from rostrum.schemas import RequestSchema, Schema, TrimmedText

MAX_SESSION_NAME_LENGTH = 60
MAX_SDP_LENGTH = 50_000


class DescriptionSignal(RequestSchema):
    """An SDP offer, or the answer that repeats the offer's `offerNumber`."""

    kind: Literal["offer", "answer"]
    offer_number: int = Field(ge=0, lt=2**31)
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class CandidateSignal(RequestSchema):
    kind: Literal["candidate"]
    candidate: str = Field(max_length=1000)
    sdp_mid: str = Field(max_length=32)


class RestartSignal(RequestSchema):
    """Asks the offering side of a pair for an ICE restart."""

    kind: Literal["restart"]


Signal = Annotated[DescriptionSignal | CandidateSignal | RestartSignal, Field(discriminator="kind")]


class MediaStateEvent(ClientEvent):
    microphone_on: bool
    camera_on: bool


class MeetingStartEvent(MediaStateEvent):
    """Starts the channel's meeting, or joins it if it is already live."""

    type: Literal["meeting.start"]
    channel_id: UUID
    session_name: TrimmedText = Field(default="", max_length=MAX_SESSION_NAME_LENGTH)


class MeetingJoinEvent(MediaStateEvent):
    type: Literal["meeting.join"]
    meeting_id: UUID


class MeetingUpdateEvent(MediaStateEvent):
    type: Literal["meeting.update"]
    participant_id: UUID


class MeetingHeartbeatEvent(ClientEvent):
    type: Literal["meeting.heartbeat"]
    participant_id: UUID


class MeetingLeaveEvent(ClientEvent):
    type: Literal["meeting.leave"]
    participant_id: UUID


class MeetingSignalEvent(ClientEvent):
    type: Literal["meeting.signal"]
    participant_id: UUID
    recipient_id: UUID
    signal: Signal


class MeetingParticipantsEvent(Schema):
    type: Literal["meeting.participants"] = "meeting.participants"
    meeting: MeetingRead


class RelayedSignalEvent(Schema):
    """`senderId` and `recipientId` are participant ids."""

    type: Literal["meeting.signal"] = "meeting.signal"
    sender_id: UUID
    recipient_id: UUID
    signal: Signal


SERVER_EVENTS: list[type[Schema]] = [MeetingParticipantsEvent, RelayedSignalEvent]
ACKNOWLEDGEMENT_RESULTS: list[type[Schema]] = [MeetingAdmission]
