import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { closeScreen } from '../../navigation/navigationRef';
import { useMeetingStore } from '../../stores/meeting';
import ScreenFrame from '../Screens/ScreenFrame';
import MeetingLobby from './MeetingLobby';
import MeetingRoom from './MeetingRoom';

/** The room while this device is in the channel's meeting, and the lobby before that. */
function MeetingContent({ channelId }) {
  const isFocused = useIsFocused();
  const isInCall = useMeetingStore((state) => state.channelId === channelId);
  const [wasInCall, setWasInCall] = useState(isInCall);
  if (isInCall && !wasInCall) {
    setWasInCall(true);
  }
  const hasLeft = wasInCall && !isInCall;

  useEffect(() => {
    if (hasLeft && isFocused) {
      closeScreen();
    }
  }, [hasLeft, isFocused]);

  if (hasLeft) {
    return <ScreenFrame hasCallBar={false} />;
  }
  return isInCall ? <MeetingRoom /> : <MeetingLobby channelId={channelId} />;
}

export default MeetingContent;
