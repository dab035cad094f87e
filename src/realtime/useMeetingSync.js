import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshLiveMeetings, storeMeetingSnapshot } from '../api/meetings';
import { useServices } from '../context/servicesContext';
import { getCurrentCall, useMeetingStore } from '../stores/meeting';
import { translate } from '../utils/translation';
import { CONNECTED_EVENT, useSocketEvent } from './events';
import createTaskQueue from './meetings/createTaskQueue';

// A stop that ran before its start would leave the service running.
const enqueueServiceTask = createTaskQueue();

/** Calls `task` now, or when the app next becomes active. Returns a function that cancels it. */
function runInForeground(task) {
  if (AppState.currentState !== 'background') {
    task();
    return () => {};
  }
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      subscription.remove();
      task();
    }
  });
  return () => subscription.remove();
}

/** Runs Android's foreground service, without which the system cuts the audio in the background. */
function useMeetingService() {
  const { localNotifications } = useServices();
  const isJoined = useMeetingStore((state) => state.meeting !== null);
  const sessionName = useMeetingStore((state) => state.meeting?.sessionName);
  const usesMicrophone = useMeetingStore((state) => state.hasMicrophone);

  useEffect(() => {
    if (!isJoined) {
      return undefined;
    }
    const options = {
      title: sessionName || translate('meetings.untitled'),
      body: translate('meetings.ongoing'),
      usesMicrophone,
    };
    // Android throws when an app in the background starts a microphone service.
    return runInForeground(() =>
      enqueueServiceTask(() => localNotifications.startMeetingService(options))
    );
  }, [localNotifications, isJoined, sessionName, usesMicrophone]);

  // A separate effect, so that a change of options updates the service without stopping it.
  useEffect(() => {
    if (!isJoined) {
      return undefined;
    }
    return () => {
      enqueueServiceTask(() => localNotifications.stopMeetingService());
    };
  }, [localNotifications, isJoined]);
}

/** Turns the camera off where the system would freeze it, so that others see the avatar instead. */
function useBackgroundCameraPause() {
  const { webRtc } = useServices();

  useEffect(() => {
    if (webRtc.canCaptureInBackground) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        getCurrentCall()?.localMedia.pauseCamera();
      } else if (appState === 'active') {
        getCurrentCall()?.localMedia.resumeCamera();
      }
    });
    return () => subscription.remove();
  }, [webRtc]);
}

/** Feeds socket events to the current call and the live meeting list. Unmounting leaves the call. */
export function useMeetingSync() {
  useSocketEvent('meeting.participants', (event) => {
    storeMeetingSnapshot(event.meeting);
    getCurrentCall()?.receiveEvent(event);
  });
  useSocketEvent('meeting.signal', (event) =>
    getCurrentCall()?.receiveEvent(event)
  );
  useSocketEvent(CONNECTED_EVENT, () => getCurrentCall()?.resynchronize());
  useSocketEvent('invalidate', ({ resources }) => {
    // A channel that the member has just joined may have a live meeting.
    if (resources.includes('channels')) {
      refreshLiveMeetings();
    }
  });
  useMeetingService();
  useBackgroundCameraPause();

  useEffect(() => () => getCurrentCall()?.leave(), []);
}
