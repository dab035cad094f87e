import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { markRead } from '../../api/messages';
import { useConnectionStore } from '../../stores/connection';

const MIN_READ_INTERVAL_MS = 1000;

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInForeground() {
  return AppState.currentState !== 'background';
}

/**
 * Marks the channel read up to `seenSequence` while it is in front: at once, then at most once an
 * interval, and on leaving. `seenSequence` is null while the newest message is out of view.
 *
 * Returns `{lastReadSequence, unreadCount}` as they were before the member last started reading, which
 * keeps the "New" divider in place although its messages are marked read.
 */
export function useReadPosition(
  { id, lastReadSequence, unreadCount },
  seenSequence
) {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground
  );
  const isConnected = useConnectionStore(
    (state) => state.socketStatus === 'connected'
  );
  const isInFront = isFocused && isInForeground && isConnected;
  const sentAtRef = useRef(0);

  const [unread, setUnread] = useState({ lastReadSequence, unreadCount });
  const isReading = isInFront && seenSequence !== null;
  const hasChanged =
    unread.lastReadSequence !== lastReadSequence ||
    unread.unreadCount !== unreadCount;
  if (!isReading && unreadCount > 0 && hasChanged) {
    setUnread({ lastReadSequence, unreadCount });
  }

  const sendPosition = useEffectEvent(() => {
    if (seenSequence > lastReadSequence) {
      sentAtRef.current = Date.now();
      // After a failure the position is still behind, so the next connection sends it again.
      markRead(id, seenSequence).catch(() => {});
    }
  });

  useEffect(() => {
    if (!isInFront) {
      return undefined;
    }
    const timer = setTimeout(
      () => sendPosition(),
      Math.max(0, sentAtRef.current + MIN_READ_INTERVAL_MS - Date.now())
    );
    return () => clearTimeout(timer);
  }, [isInFront, seenSequence]);

  useEffect(() => (isInFront ? () => sendPosition() : undefined), [isInFront]);

  return unread;
}
