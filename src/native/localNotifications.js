/** The only importer of Notifee, which is unmaintained and may need replacing. */
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { LIGHT_COLORS } from '../constants/colors';
import { translate } from '../utils/translation';

// Android allows an app 50 scheduled notifications, and iOS 64.
const MAX_REMINDER_COUNT = 50;
const IMPORTANCE_BY_CHANNEL = {
  activity: AndroidImportance.HIGH,
  reminders: AndroidImportance.HIGH,
  meetings: AndroidImportance.LOW,
};

let pressListener = null;
// A press that started the app arrives before anything listens.
let pendingPressData = null;
let reminderUpdate = Promise.resolve();

function isAndroid() {
  return Platform.OS === 'android';
}

function deliverPress(notification) {
  const json = notification?.data?.json;
  if (!json) {
    return;
  }
  if (pressListener) {
    pressListener(JSON.parse(json));
  } else {
    pendingPressData = json;
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
// The service runs until stopMeetingService, so its task never settles.
notifee.registerForegroundService(() => new Promise(() => {}));

/** Notifee renders the title and body as HTML on Android. */
function escapeText(text) {
  return isAndroid() ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function buildNotification(
  channelId,
  { id, title, body, data },
  android
) {
  await notifee.createChannel({
    id: channelId,
    name: translate(`notifications.channels.${channelId}`),
    importance: IMPORTANCE_BY_CHANNEL[channelId],
    ...(channelId !== 'meetings' && { sound: 'default' }),
  });
  return {
    id,
    title: escapeText(title),
    ...(body && { body: escapeText(body) }),
    // Notifee refuses null values, and Android changes the types of others.
    data: data ? { json: JSON.stringify(data) } : {},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.logo,
      pressAction: { id: 'default' },
      ...android,
    },
    ios: { sound: 'default' },
  };
}

function describePermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'default';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

/** Resolves to 'granted', 'denied' or 'default' (not asked yet; iOS only). */
async function getPermission() {
  return describePermission(await notifee.getNotificationSettings());
}

async function requestPermission() {
  return describePermission(await notifee.requestPermission());
}

function openSettings() {
  return isAndroid()
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/** Replaces a displayed notification that has the same `id`. */
async function displayNotification(notification) {
  if ((await getPermission()) === 'granted') {
    await notifee.displayNotification(
      await buildNotification('activity', notification)
    );
  }
}

function dismissNotification(id) {
  return notifee.cancelDisplayedNotification(id);
}

async function scheduleReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  const nextReminders = reminders
    .map((reminder) => ({
      ...reminder,
      timestamp: new Date(reminder.date).getTime(),
    }))
    .filter(({ timestamp }) => timestamp > Date.now())
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
  for (const { timestamp, ...reminder } of nextReminders) {
    await notifee.createTriggerNotification(
      await buildNotification('reminders', reminder),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
      }
    );
  }
}

/** Each reminder is a notification with a `date`. Calls run in order, so the last list wins. */
function replaceReminders(reminders) {
  const applyUpdate = () => scheduleReminders(reminders);
  reminderUpdate = reminderUpdate.then(applyUpdate, applyUpdate);
  return reminderUpdate;
}

async function clearNotifications() {
  await replaceReminders([]);
  await notifee.cancelDisplayedNotifications();
}

async function deliverLaunchPress() {
  // iOS reports the launch as a press event too, so only Android needs to ask.
  const launch = await (isAndroid() ? notifee.getInitialNotification() : null);
  const json = pendingPressData ?? launch?.notification.data?.json;
  pendingPressData = null;
  deliverPress({ data: { json } });
}

/** Calls `listener` with the `data` of each pressed notification, including one that started the app. */
function subscribeToPresses(listener) {
  pressListener = listener;
  deliverLaunchPress();
  return () => {
    pressListener = null;
  };
}

/** Keeps a meeting's audio running in the background on Android. A second call updates the service. */
async function startMeetingService({ title, body, usesMicrophone }) {
  if (!isAndroid()) {
    return;
  }
  const {
    FOREGROUND_SERVICE_TYPE_MICROPHONE: microphone,
    FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: playback,
  } = AndroidForegroundServiceType;
  const options = {
    asForegroundService: true,
    ongoing: true,
    foregroundServiceTypes: usesMicrophone
      ? [microphone, playback]
      : [playback],
  };
  await notifee.displayNotification(
    await buildNotification('meetings', { id: 'meeting', title, body }, options)
  );
}

function stopMeetingService() {
  return notifee.stopForegroundService();
}

export default {
  getPermission,
  requestPermission,
  openSettings,
  displayNotification,
  dismissNotification,
  replaceReminders,
  clearNotifications,
  subscribeToPresses,
  startMeetingService,
  stopMeetingService,
};
