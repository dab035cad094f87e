import { useEffect } from 'react';
import moment from 'moment';
import { useCommitments } from '../api/events';
import { useServices } from '../context/servicesContext';
import { formatShortTime } from '../utils/eventTimes';
import { translate } from '../utils/translation';

const REMINDER_LEAD_HOURS = 1;

function buildReminder({ id, eventId, title, location, startsAt }) {
  const bodyKey = id === eventId ? 'body' : 'shiftBody';
  return {
    id,
    title: translate('events.reminder.title', {
      title,
      time: formatShortTime(startsAt),
    }),
    body: translate(`events.reminder.${bodyKey}`, { location }),
    date: moment(startsAt).subtract(REMINDER_LEAD_HOURS, 'hours').toDate(),
    data: { screen: 'EventDetail', params: { eventId } },
  };
}

/** Keeps one local reminder scheduled for each event and shift that the member has joined. */
export function useEventReminders() {
  const { localNotifications } = useServices();
  const { data } = useCommitments();

  useEffect(() => {
    if (data) {
      localNotifications.replaceReminders(data.items.map(buildReminder));
    }
  }, [data, localNotifications]);
}
