from sqlalchemy import select

from rostrum.accounts.authentication import Caller
from rostrum.context import Context
from rostrum.meetings.events import MeetingSignalEvent, RelayedSignalEvent
from rostrum.meetings.models import MeetingParticipant
from rostrum.meetings.presence import HAS_ACCESS, NotInMeetingError
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event


async def relay_signal(context: Context, caller: Caller, event: MeetingSignalEvent) -> None:
    """Deliver a signal to the recipient's device, if both participants are in the same meeting."""
    participants = await context.session.scalars(
        select(MeetingParticipant).where(
            MeetingParticipant.id.in_([event.participant_id, event.recipient_id]), HAS_ACCESS
        )
    )
    participants_by_id = {participant.id: participant for participant in participants}
    sender = participants_by_id.get(event.participant_id)
    recipient = participants_by_id.get(event.recipient_id)
    if sender is None or sender.session_id != caller.session_id:
        raise NotInMeetingError(event.participant_id)
    if recipient is None or recipient.meeting_id != sender.meeting_id:
        raise NotInMeetingError(event.recipient_id)

    assert recipient.session_id is not None
    await publish_event(
        context,
        [topics.get_session_topic(recipient.session_id)],
        RelayedSignalEvent(sender_id=sender.id, recipient_id=recipient.id, signal=event.signal),
    )
