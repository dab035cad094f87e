import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useServices } from '../../../src/context/servicesContext';
import { useMeetingSync } from '../../../src/realtime/useMeetingSync';
import { NO_MEETING, useMeetingStore } from '../../../src/stores/meeting';

jest.mock('../../../src/context/servicesContext');

const JOINED_STATE = { meeting: { sessionName: 'Debate night prep' } };

let appStateListeners;
let localNotifications;

function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () =>
    [...appStateListeners].forEach((listener) => listener(appState))
  );
}

function setMeetingState(state) {
  return act(async () => useMeetingStore.setState(state));
}

beforeEach(async () => {
  appStateListeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  localNotifications = {
    startMeetingService: jest.fn(),
    stopMeetingService: jest.fn(),
  };
  useServices.mockReturnValue({ localNotifications, webRtc: {} });
  useMeetingStore.setState(NO_MEETING);
  await renderHook(useMeetingSync);
});

test('a microphone granted later updates the service without stopping it', async () => {
  await setMeetingState(JOINED_STATE);

  await setMeetingState({ hasMicrophone: true });

  expect(localNotifications.startMeetingService).toHaveBeenLastCalledWith(
    expect.objectContaining({ usesMicrophone: true })
  );
  expect(localNotifications.stopMeetingService).not.toHaveBeenCalled();
});

test('an admission in the background starts the service once the app is active', async () => {
  await setAppState('background');
  await setMeetingState(JOINED_STATE);
  expect(localNotifications.startMeetingService).not.toHaveBeenCalled();

  await setAppState('active');

  expect(localNotifications.startMeetingService).toHaveBeenCalledTimes(1);
});

test('leaving in the background cancels the deferred service start', async () => {
  await setAppState('background');
  await setMeetingState(JOINED_STATE);
  await setMeetingState(NO_MEETING);

  await setAppState('active');

  expect(localNotifications.startMeetingService).not.toHaveBeenCalled();
});
