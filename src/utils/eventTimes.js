import moment from 'moment';
import { formatDate, formatDay } from './time';
import { translate } from './translation';

const DAYS_PER_WEEK = 7;
// An event that ends before this hour of the next day still reads as one evening.
const OVERNIGHT_END_HOUR = 6;

function countDaysAhead(time) {
  return moment(time).startOf('day').diff(moment().startOf('day'), 'days');
}

function formatClock(time) {
  return moment(time).format(moment(time).minute() === 0 ? 'h' : 'h:mm');
}

/** "7 PM" or "6:45 PM" */
export function formatShortTime(time) {
  return `${formatClock(time)} ${moment(time).format('A')}`;
}

export function isMultiDay({ startsAt, endsAt }) {
  const overnightEnd = moment(startsAt)
    .startOf('day')
    .add(1, 'day')
    .hour(OVERNIGHT_END_HOUR);
  return overnightEnd.isBefore(endsAt);
}

/** "7 – 9 PM", "10 AM – 4 PM" or "Apr 9, 5 PM – Apr 11, 1 PM" */
export function formatTimeRange({ startsAt, endsAt }) {
  if (isMultiDay({ startsAt, endsAt })) {
    return [startsAt, endsAt]
      .map((time) => `${formatDate(time)}, ${formatShortTime(time)}`)
      .join(' – ');
  }
  const isSameHalfDay =
    moment(startsAt).format('D A') === moment(endsAt).format('D A');
  const start = (isSameHalfDay ? formatClock : formatShortTime)(startsAt);
  return `${start} – ${formatShortTime(endsAt)}`;
}

/** "Wednesday, February 10", with the year when it is not the current one. */
export function formatFullDate(time) {
  const date = moment(time);
  return date.format(
    date.isSame(moment(), 'year') ? 'dddd, MMMM D' : 'dddd, MMMM D, YYYY'
  );
}

/** "Happening now", "Tomorrow, 10 AM", "Thu, 7 PM" or "Feb 20, 9 AM" */
export function formatStart({ startsAt }) {
  if (moment().isAfter(startsAt)) {
    return translate('events.happeningNow');
  }
  const dayCount = countDaysAhead(startsAt);
  const day =
    dayCount > 1 && dayCount < DAYS_PER_WEEK
      ? moment(startsAt).format('ddd')
      : formatDay(startsAt);
  return `${day}, ${formatShortTime(startsAt)}`;
}

/** `{title: 'Tomorrow', detail: 'Wed, Feb 10'}` or `{title: 'Thursday', detail: 'Feb 11'}` */
function describeDay(day) {
  return Math.abs(countDaysAhead(day)) <= 1
    ? {
        title: formatDay(day),
        detail: `${day.format('ddd')}, ${formatDate(day)}`,
      }
    : { title: day.format('dddd'), detail: formatDate(day) };
}

/** Returns `events` with a `{id, type: 'day', title, detail}` row before each day's first. One in progress belongs to today. */
export function addDayRows(events) {
  const now = moment();
  let previousId = null;
  return events.flatMap((event) => {
    const isInProgress = now.isBetween(event.startsAt, event.endsAt);
    const day = isInProgress ? now : moment(event.startsAt);
    const id = day.format('YYYY-MM-DD');
    const isNewDay = id !== previousId;
    previousId = id;
    return isNewDay
      ? [{ id: `${id}:${event.id}`, type: 'day', ...describeDay(day) }, event]
      : [event];
  });
}

export function hasEnded({ endsAt }) {
  return moment().isSameOrAfter(endsAt);
}
