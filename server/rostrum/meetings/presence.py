"""Keeps the participants of live meetings current: state, heartbeats, leaving and expiry."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select, update

from rostrum.accounts.authentication import Caller
from rostrum.chat.models import ChannelMember
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.meetings.events import MeetingUpdateEvent
from rostrum.meetings.models import Meeting, MeetingParticipant
from rostrum.meetings.schemas import MeetingRead
from rostrum.meetings.snapshots import load_snapshot, publish_revision
from rostrum.members.models import Profile, Status
from rostrum.realtime import topics

PRESENCE_TIMEOUT = timedelta(seconds=30)

# True while a participant is signed in, active and a member of the meeting's channel.
HAS_ACCESS = and_(
    MeetingParticipant.session_id.is_not(None),
    exists()
    .where(
        Meeting.id == MeetingParticipant.meeting_id,
        ChannelMember.channel_id == Meeting.channel_id,
        ChannelMember.profile_id == MeetingParticipant.profile_id,
        Profile.id == MeetingParticipant.profile_id,
        Profile.status == Status.ACTIVE,
    )
    .correlate(MeetingParticipant),
)


class NotInMeetingError(ConflictError):
    def __init__(self, participant_id: UUID) -> None:
        super().__init__("not_in_meeting", f"Participant {participant_id} is not in the meeting")


async def lock_meetings(context: Context) -> None:
    """Serialize participant changes until the transaction ends.

    One lock covers all meetings because a join can change two of them, and a start has no row to
    lock yet. Heartbeats and signals do not take it.
    """
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("meetings"))))


def match_own_participant(caller: Caller, participant_id: UUID) -> ColumnElement[bool]:
    return and_(
        MeetingParticipant.id == participant_id, MeetingParticipant.session_id == caller.session_id
    )


async def update_own_participant(
    context: Context, caller: Caller, participant_id: UUID, **values: bool
) -> UUID:
    """Set `values` and `last_seen_at`, and return the id of the participant's meeting."""
    meeting_id: UUID | None = await context.session.scalar(
        update(MeetingParticipant)
        .where(match_own_participant(caller, participant_id), HAS_ACCESS)
        .values(last_seen_at=get_current_time(), **values)
        .returning(MeetingParticipant.meeting_id)
    )
    if meeting_id is None:
        raise NotInMeetingError(participant_id)
    return meeting_id


async def record_heartbeat(context: Context, caller: Caller, participant_id: UUID) -> MeetingRead:
    meeting_id = await update_own_participant(context, caller, participant_id)
    return await load_snapshot(context, meeting_id)


async def update_media_state(context: Context, caller: Caller, event: MeetingUpdateEvent) -> None:
    """Publish to the participants only, since the channel may have thousands of members."""
    await lock_meetings(context)
    meeting_id = await update_own_participant(
        context,
        caller,
        event.participant_id,
        microphone_on=event.microphone_on,
        camera_on=event.camera_on,
    )
    session_ids = await context.session.scalars(
        select(MeetingParticipant.session_id).where(
            MeetingParticipant.meeting_id == meeting_id, HAS_ACCESS
        )
    )
    session_topics = [topics.get_session_topic(id_) for id_ in session_ids if id_]
    meeting = await context.session.get_one(Meeting, meeting_id)
    await publish_revision(context, meeting, session_topics)


async def count_participants(context: Context, meeting_id: UUID) -> int:
    result = await context.session.execute(
        select(func.count()).where(MeetingParticipant.meeting_id == meeting_id)
    )
    return result.scalar_one()


async def remove_participants(context: Context, condition: ColumnElement[bool]) -> None:
    """Remove those that match `condition`, and end the meetings that become empty."""
    await lock_meetings(context)
    meeting_ids = await context.session.scalars(
        delete(MeetingParticipant).where(condition).returning(MeetingParticipant.meeting_id)
    )
    for meeting_id in set(meeting_ids):
        meeting = await context.session.get_one(Meeting, meeting_id)
        if await count_participants(context, meeting_id) == 0:
            meeting.ended_at = get_current_time()
        await publish_revision(context, meeting, [topics.get_channel_topic(meeting.channel_id)])


async def leave_meeting(context: Context, caller: Caller, participant_id: UUID) -> None:
    await remove_participants(context, match_own_participant(caller, participant_id))


async def remove_stale_participants(context: Context) -> None:
    cutoff = get_current_time() - PRESENCE_TIMEOUT
    await remove_participants(context, or_(MeetingParticipant.last_seen_at < cutoff, ~HAS_ACCESS))
