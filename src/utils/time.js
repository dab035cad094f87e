import moment from 'moment';
import { translate } from './translation';

const DAYS_PER_WEEK = 7;

function countDaysAgo(time) {
  return moment().startOf('day').diff(moment(time).startOf('day'), 'days');
}

/** "6:38 PM" */
export function formatTime(time) {
  return moment(time).format('LT');
}

/** "Feb 2", with the year when it is not the current one. */
export function formatDate(time) {
  const date = moment(time);
  return date.format(date.isSame(moment(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** "Today", "Yesterday", "Tomorrow" or "Feb 2" */
export function formatDay(time) {
  const key = { '-1': 'tomorrow', '0': 'today', '1': 'yesterday' }[
    countDaysAgo(time)
  ];
  return key ? translate(`time.${key}`) : formatDate(time);
}

/** "Today at 4:12 PM" */
export function formatDayAndTime(time) {
  return translate('time.dayAtTime', {
    day: formatDay(time),
    time: formatTime(time),
  });
}

/** "Just now", "12m ago", "2h ago", "Yesterday", "3 days ago" or "Feb 2" */
export function formatAge(time) {
  const minuteCount = moment().diff(time, 'minutes');
  if (minuteCount < 1) {
    return translate('time.justNow');
  }
  if (minuteCount < 60) {
    return translate('time.minutesAgo', { count: minuteCount });
  }
  if (minuteCount < 24 * 60) {
    return translate('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  const dayCount = countDaysAgo(time);
  return dayCount < DAYS_PER_WEEK
    ? translate('time.daysAgo', { count: dayCount })
    : formatDate(time);
}

/** "6:38 PM" today, "Mon" within a week, otherwise "Feb 2" */
export function formatCompactTime(time) {
  const dayCount = countDaysAgo(time);
  if (dayCount <= 0) {
    return formatTime(time);
  }
  return dayCount < DAYS_PER_WEEK
    ? moment(time).format('ddd')
    : formatDate(time);
}
