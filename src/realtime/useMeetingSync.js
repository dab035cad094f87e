import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshLiveMeetings, storeMeetingSnapshot } from '../api/meetings';
import { useServices } from '../context/servicesContext';
import { getCurrentCall, useMeetingStore } from '../stores/meeting';
import { translate } from '../utils/translation';
import { CONNECTED_EVENT, useSocketEvent } from './events';
import createTaskQueue from './meetings/createTaskQueue';

// A stop that overtook its start would leave the service running.
const enqueueServiceTask = createTaskQueue();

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
    enqueueServiceTask(() =>
      localNotifications.startMeetingService({
        title: sessionName || translate('meetings.untitled'),
        body: translate('meetings.ongoing'),
        usesMicrophone,
      })
    );
    return () => {
      enqueueServiceTask(() => localNotifications.stopMeetingService());
    };
  }, [localNotifications, isJoined, sessionName, usesMicrophone]);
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
