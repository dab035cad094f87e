import { useJoinMeeting } from '../../realtime/meetings/useJoinMeeting';
import { useMeetingStore } from '../../stores/meeting';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { isMeetingFull } from '../../utils/meetings';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';

/** Joins a live meeting with the camera off, or returns to it. Other props go to PillButton. */
function JoinMeetingButton({ meeting, ...props }) {
  const viewer = useViewer();
  const joinMeeting = useJoinMeeting();
  const { channelId, id: meetingId, maxParticipants } = meeting;
  const isInCall = useMeetingStore((state) => state.channelId === channelId);

  if (isMeetingFull(meeting, viewer.id)) {
    const message = translate('meetings.fullMessage', {
      count: maxParticipants,
    });
    return (
      <PillButton
        isSmall
        {...props}
        tone="neutral"
        label={translate('meetings.full')}
        aria-label={message}
        onPress={() => showSnackbar(message)}
      />
    );
  }
  return (
    <PillButton
      isSmall
      tone="success"
      label={translate(isInCall ? 'meetings.return' : 'meetings.join')}
      aria-label={translate(
        isInCall ? 'meetings.returnToMeeting' : 'meetings.joinMeeting'
      )}
      onPress={() => joinMeeting({ channelId, meetingId })}
      {...props}
    />
  );
}

export default JoinMeetingButton;
