from datetime import datetime
from uuid import UUID

from rostrum.config import IceTransportPolicy
from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import Schema


class MeetingParticipantRead(Schema):
    id: UUID
    profile: ProfileSummary
    microphone_on: bool
    camera_on: bool


class MeetingRead(Schema):
    """A snapshot of a meeting. `participants` is in join order."""

    id: UUID
    channel_id: UUID
    session_name: str
    started_by: UUID | None
    started_at: datetime
    ended_at: datetime | None
    revision: int
    max_participants: int
    participants: list[MeetingParticipantRead]


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class RtcConfiguration(Schema):
    """The argument of the `RTCPeerConnection` constructor."""

    ice_servers: list[IceServer]
    ice_transport_policy: IceTransportPolicy


class MeetingAdmission(Schema):
    participant_id: UUID
    meeting: MeetingRead
    rtc_configuration: RtcConfiguration
