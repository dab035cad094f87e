"""Starts and joins meetings."""

from datetime import timedelta

from sqlalchemy import delete, select

from rostrum.accounts.authentication import Caller
from rostrum.chat.access import (
    get_readable_channel,
    match_channel_members,
    require_posting_access,
    require_reachable_recipient,
)
from rostrum.chat.models import Channel, ChannelMember
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.meetings.events import MediaStateEvent, MeetingJoinEvent, MeetingStartEvent
from rostrum.meetings.ice import build_rtc_configuration
from rostrum.meetings.models import Meeting, MeetingParticipant
from rostrum.meetings.presence import count_participants, lock_meetings, remove_participants
from rostrum.meetings.schemas import MeetingAdmission
from rostrum.meetings.snapshots import publish_revision
from rostrum.members.models import Profile
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.rate_limits import RateLimit, count_attempt
from rostrum.realtime import topics

START_LIMIT = RateLimit("meeting_start", max_attempts=20, window=timedelta(minutes=10))


async def admit_participant(
    context: Context, caller: Caller, meeting: Meeting, media_state: MediaStateEvent
) -> MeetingAdmission:
    """Add the caller's device, replacing the account's presence in this or any other meeting."""
    is_same_account = MeetingParticipant.profile_id == caller.profile.id
    is_same_meeting = MeetingParticipant.meeting_id == meeting.id
    await context.session.execute(
        delete(MeetingParticipant).where(is_same_account, is_same_meeting)
    )
    max_participants = context.settings.meeting_max_participants
    if await count_participants(context, meeting.id) >= max_participants:
        raise ConflictError(
            "meeting_full", f"Meeting {meeting.id} has {max_participants} participants"
        )
    await remove_participants(context, is_same_account)

    participant = MeetingParticipant(
        meeting_id=meeting.id,
        profile_id=caller.profile.id,
        session_id=caller.session_id,
        join_revision=meeting.revision,
        microphone_on=media_state.microphone_on,
        camera_on=media_state.camera_on,
    )
    context.session.add(participant)
    channel_topic = topics.get_channel_topic(meeting.channel_id)
    snapshot = await publish_revision(context, meeting, [channel_topic])
    return MeetingAdmission(
        participant_id=participant.id,
        meeting=snapshot,
        rtc_configuration=build_rtc_configuration(context.settings, participant.id),
    )


async def notify_call_recipients(context: Context, starter: Profile, meeting: Meeting) -> None:
    is_unmuted_member = match_channel_members(meeting.channel_id, include_muted=False)
    await notify_profiles(
        context,
        is_unmuted_member & match_unblocked_profiles(starter.id),
        NotificationKind.CALL,
        ref_id=meeting.channel_id,
        channel_id=meeting.channel_id,
        actor=starter,
        subject=meeting.session_name,
    )


async def create_meeting(
    context: Context, starter: Profile, channel: Channel, session_name: str
) -> Meeting:
    meeting = Meeting(channel_id=channel.id, session_name=session_name, started_by=starter.id)
    context.session.add(meeting)
    await context.session.flush()
    if channel.is_private:
        await notify_call_recipients(context, starter, meeting)
    return meeting


async def start_meeting(
    context: Context, caller: Caller, event: MeetingStartEvent
) -> MeetingAdmission:
    await count_attempt(context, START_LIMIT, caller.profile.id)
    channel = await get_readable_channel(context, caller.profile, event.channel_id)
    await require_posting_access(context, caller.profile, channel)
    await lock_meetings(context)
    meeting = await context.session.scalar(
        select(Meeting).where(Meeting.channel_id == channel.id, Meeting.ended_at.is_(None))
    )
    if meeting is None:
        meeting = await create_meeting(context, caller.profile, channel, event.session_name)
    return await admit_participant(context, caller, meeting, event)


async def join_meeting(
    context: Context, caller: Caller, event: MeetingJoinEvent
) -> MeetingAdmission:
    await lock_meetings(context)
    meeting = await context.session.scalar(
        select(Meeting)
        .join(ChannelMember, ChannelMember.channel_id == Meeting.channel_id)
        .where(Meeting.id == event.meeting_id, ChannelMember.profile_id == caller.profile.id)
    )
    if meeting is None:
        raise NotFoundError("Meeting", event.meeting_id)
    if meeting.ended_at:
        raise ConflictError("meeting_ended", f"Meeting {meeting.id} ended at {meeting.ended_at}")
    channel = await get_readable_channel(context, caller.profile, meeting.channel_id)
    await require_reachable_recipient(context, caller.profile, channel)
    return await admit_participant(context, caller, meeting, event)
