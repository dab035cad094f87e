import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { markRead } from '../../api/messages';
import { useConnectionStore } from '../../stores/connection';

const READ_INTERVAL_MS = 1000;

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInForeground() {
  return AppState.currentState !== 'background';
}

/**
 * Marks the channel read up to `seenSequence` while it is in front. In a busy channel that happens at
 * most once an interval. `seenSequence` is null while the newest message is out of view.
 */
export function useReadPosition(channel, seenSequence) {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground
  );
  const isConnected = useConnectionStore(
    (state) => state.socketStatus === 'connected'
  );
  const isReading =
    isFocused && isInForeground && isConnected && seenSequence !== null;

  const sendPosition = useEffectEvent(() => {
    if (seenSequence > channel.lastReadSequence) {
      // After a failure the position is still behind, so the next interval tries again.
      markRead(channel.id, seenSequence).catch(() => {});
    }
  });

  useEffect(() => {
    if (!isReading) {
      return undefined;
    }
    sendPosition();
    const timer = setInterval(() => sendPosition(), READ_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      sendPosition();
    };
  }, [isReading]);
}
