import { useChannelSync } from '../../realtime/useChannelSync';
import { useCheckInSync } from '../../realtime/useCheckInSync';
import { useEventReminders } from '../../realtime/useEventReminders';
import { useMeetingSync } from '../../realtime/useMeetingSync';
import { useMessageSync } from '../../realtime/useMessageSync';

/** Background work for an active member. It unmounts on sign-out and on suspension. */
function MemberSync() {
  useMessageSync();
  useChannelSync();
  useMeetingSync();
  useEventReminders();
  useCheckInSync();
  return null;
}

export default MemberSync;
