// A longer delay overflows, and the timer fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const pressListeners = new Set();
const notificationsById = new Map();
let reminderTimers = [];

/** Resolves to 'granted', 'denied' or 'default' (not asked yet). */
async function getPermission() {
  return window.Notification?.permission ?? 'denied';
}

async function requestPermission() {
  return window.Notification?.requestPermission() ?? 'denied';
}

async function displayNotification({ id, title, body, data }) {
  if ((await getPermission()) !== 'granted') {
    return;
  }
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    pressListeners.forEach((listener) => listener(data));
  };
  notificationsById.set(id, notification);
}

async function dismissNotification(id) {
  notificationsById.get(id)?.close();
  notificationsById.delete(id);
}

/** A reminder fires only while the tab stays open. */
async function replaceReminders(reminders) {
  reminderTimers.forEach(clearTimeout);
  reminderTimers = reminders
    .map((reminder) => [reminder, new Date(reminder.date) - Date.now()])
    .filter(([, delay]) => delay > 0 && delay <= MAX_TIMER_DELAY_MS)
    .map(([reminder, delay]) =>
      setTimeout(displayNotification, delay, reminder)
    );
}

async function clearNotifications() {
  await replaceReminders([]);
  await Promise.all([...notificationsById.keys()].map(dismissNotification));
}

function subscribeToPresses(listener) {
  pressListeners.add(listener);
  return () => pressListeners.delete(listener);
}

export default {
  getPermission,
  requestPermission,
  // A page cannot open the browser's site settings.
  openSettings: null,
  displayNotification,
  dismissNotification,
  replaceReminders,
  clearNotifications,
  subscribeToPresses,
  // A background tab keeps its call without a service.
  startMeetingService: async () => {},
  stopMeetingService: async () => {},
};
