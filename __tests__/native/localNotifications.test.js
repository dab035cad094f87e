import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { waitFor } from '@testing-library/react-native';
import localNotifications from '../../src/native/localNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);

const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
const DATA = { screen: 'EventDetail', params: { eventId: '1', filter: null } };
const NOTIFICATION = {
  id: 'first',
  title: 'Debate night',
  body: '',
  data: DATA,
};
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

function mockPermission(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function createReminder(id, minutesFromNow) {
  return {
    ...NOTIFICATION,
    id,
    date: new Date(Date.now() + minutesFromNow * 60_000),
  };
}

/** Passes the arguments through Notifee's own validators, which its Jest mock omits. */
function getDisplayedNotification() {
  return validateNotification(notifee.displayNotification.mock.lastCall[0]);
}

function listScheduledIds() {
  return notifee.createTriggerNotification.mock.calls.map(
    ([notification, trigger]) => {
      validateTrigger(trigger);
      return validateNotification(notification).id;
    }
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission(AuthorizationStatus.AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'default'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])(
  'reports authorization status %i as %s',
  async (status, expectedPermission) => {
    mockPermission(status);

    expect(await localNotifications.getPermission()).toBe(expectedPermission);
  }
);

test('displays nothing when permission is denied', async () => {
  mockPermission(AuthorizationStatus.DENIED);

  await localNotifications.displayNotification(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('keeps markup in a message as text', async () => {
  await localNotifications.displayNotification({
    ...NOTIFICATION,
    body: '<b> & co',
  });

  expect(getDisplayedNotification().body).toBe(
    Platform.select({ android: '&lt;b> &amp; co', ios: '<b> & co' })
  );
});

test('passes the data of a pressed notification to the listener', async () => {
  const listener = jest.fn();
  const unsubscribe = localNotifications.subscribeToPresses(listener);
  await localNotifications.displayNotification(NOTIFICATION);

  await emitBackgroundEvent({
    type: EventType.PRESS,
    detail: { notification: getDisplayedNotification() },
  });

  unsubscribe();
  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('delivers the press that started the app once', async () => {
  await localNotifications.displayNotification(NOTIFICATION);
  const detail = { notification: getDisplayedNotification() };
  notifee.getInitialNotification.mockResolvedValue(detail);
  await emitBackgroundEvent({ type: EventType.PRESS, detail });
  const listener = jest.fn();

  const unsubscribe = localNotifications.subscribeToPresses(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[DATA]]));
  unsubscribe();
});

test('schedules only future reminders, earliest first', async () => {
  await localNotifications.replaceReminders([
    createReminder('later', 90),
    createReminder('past', -5),
    createReminder('soon', 5),
  ]);

  expect(listScheduledIds()).toEqual(['soon', 'later']);
});

test('schedules no more reminders than Android allows', async () => {
  await localNotifications.replaceReminders(
    Array.from({ length: 60 }, (_, index) =>
      createReminder(`${index}`, index + 5)
    )
  );

  expect(listScheduledIds()).toHaveLength(50);
});

test('clearing also cancels reminders that are still being scheduled', async () => {
  localNotifications.replaceReminders([createReminder('soon', 5)]);

  await localNotifications.clearNotifications();

  expect(
    notifee.cancelTriggerNotifications.mock.invocationCallOrder.at(-1)
  ).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder.at(-1)
  );
});

testOnAndroid(
  'runs a playback-only service for a member without a microphone',
  async () => {
    await localNotifications.startMeetingService({
      title: 'Prep',
      body: 'In a meeting',
      usesMicrophone: false,
    });

    expect(getDisplayedNotification().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
    });
  }
);
