from rostrum.accounts.authentication import Caller
from rostrum.context import Context
from rostrum.meetings import events, joining, presence, signaling
from rostrum.meetings.schemas import MeetingRead
from rostrum.websocket.handler_types import HandlerTable


async def handle_heartbeat(
    context: Context, caller: Caller, event: events.MeetingHeartbeatEvent
) -> MeetingRead:
    return await presence.record_heartbeat(context, caller, event.participant_id)


async def handle_leave(context: Context, caller: Caller, event: events.MeetingLeaveEvent) -> None:
    await presence.leave_meeting(context, caller, event.participant_id)


HANDLERS: HandlerTable = {
    "meeting.start": (events.MeetingStartEvent, joining.start_meeting),
    "meeting.join": (events.MeetingJoinEvent, joining.join_meeting),
    "meeting.update": (events.MeetingUpdateEvent, presence.update_media_state),
    "meeting.heartbeat": (events.MeetingHeartbeatEvent, handle_heartbeat),
    "meeting.leave": (events.MeetingLeaveEvent, handle_leave),
    "meeting.signal": (events.MeetingSignalEvent, signaling.relay_signal),
}
