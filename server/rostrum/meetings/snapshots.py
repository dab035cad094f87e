"""Reads meetings with their participants, and publishes them."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from rostrum.chat.models import ChannelMember
from rostrum.context import Context
from rostrum.meetings.events import MeetingParticipantsEvent
from rostrum.meetings.models import Meeting, MeetingParticipant
from rostrum.meetings.schemas import MeetingParticipantRead, MeetingRead
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.pagination import Page
from rostrum.realtime.publishing import publish_event


def build_empty_snapshot(context: Context, meeting: Meeting) -> MeetingRead:
    return MeetingRead(
        id=meeting.id,
        channel_id=meeting.channel_id,
        session_name=meeting.session_name,
        started_by=meeting.started_by,
        started_at=meeting.created_at,
        ended_at=meeting.ended_at,
        revision=meeting.revision,
        max_participants=context.settings.meeting_max_participants,
        participants=[],
    )


async def load_snapshots(context: Context, *conditions: ColumnElement[bool]) -> list[MeetingRead]:
    """Read in one statement, so that each `revision` matches its participants without a lock."""
    rows = await context.session.execute(
        select(Meeting, MeetingParticipant, Profile)
        .outerjoin(MeetingParticipant, MeetingParticipant.meeting_id == Meeting.id)
        .outerjoin(Profile, Profile.id == MeetingParticipant.profile_id)
        .where(*conditions)
        .order_by(Meeting.created_at, MeetingParticipant.join_revision)
    )
    snapshots_by_id: dict[UUID, MeetingRead] = {}
    for meeting, participant, profile in rows:
        if meeting.id not in snapshots_by_id:
            snapshots_by_id[meeting.id] = build_empty_snapshot(context, meeting)
        if profile:
            snapshots_by_id[meeting.id].participants.append(
                MeetingParticipantRead(
                    id=participant.id,
                    profile=build_profile_summary(context, profile),
                    microphone_on=participant.microphone_on,
                    camera_on=participant.camera_on,
                )
            )
    return list(snapshots_by_id.values())


async def load_snapshot(context: Context, meeting_id: UUID) -> MeetingRead:
    [snapshot] = await load_snapshots(context, Meeting.id == meeting_id)
    return snapshot


async def list_live_meetings(context: Context, viewer: Profile) -> Page[MeetingRead]:
    """Return one page: there is at most one live meeting per channel that `viewer` has joined."""
    channel_ids = select(ChannelMember.channel_id).where(ChannelMember.profile_id == viewer.id)
    snapshots = await load_snapshots(
        context, Meeting.ended_at.is_(None), Meeting.channel_id.in_(channel_ids)
    )
    return Page(items=snapshots, next_cursor=None)


async def publish_revision(
    context: Context, meeting: Meeting, topic_names: list[str]
) -> MeetingRead:
    """Raise the revision and publish the snapshot. Requires `lock_meetings`."""
    meeting.revision += 1
    snapshot = await load_snapshot(context, meeting.id)
    await publish_event(context, topic_names, MeetingParticipantsEvent(meeting=snapshot))
    return snapshot
