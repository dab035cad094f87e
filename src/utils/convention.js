import moment from 'moment';
import { translate } from './translation';

const TICKET_CODE_LENGTH = 8;

/** "$1,235.00" */
export function formatMoney(cents) {
  return (cents / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
}

/** "$35", "$12.50" or "Free" */
export function formatPrice(cents) {
  return cents === 0
    ? translate('convention.free')
    : formatMoney(cents).replace(/\.00$/, '');
}

/** "April 9", "April 9–11" or "April 30 – May 2" */
export function formatDateRange({ startsAt, endsAt }) {
  const start = moment(startsAt);
  const end = moment(endsAt);
  if (start.isSame(end, 'day')) {
    return start.format('MMMM D');
  }
  return start.isSame(end, 'month')
    ? `${start.format('MMMM D')}–${end.format('D')}`
    : `${start.format('MMMM D')} – ${end.format('MMMM D')}`;
}

export function formatDateRangeWithYear(range) {
  return `${formatDateRange(range)}, ${moment(range.endsAt).year()}`;
}

/** "29:05" */
export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The start of the registration id, which staff can type when the QR code cannot be scanned. */
export function formatTicketCode(registrationId) {
  return registrationId.slice(0, TICKET_CODE_LENGTH).toUpperCase();
}

/** `day` is a date without a zone, such as "2027-04-10", so it reads the same in every zone. */
export function formatAgendaDay(day, format) {
  return moment(day, 'YYYY-MM-DD').format(format);
}

/** Returns `[day, items]` pairs in the order of `agenda`. */
export function groupAgendaByDay(agenda) {
  const days = [...new Set(agenda.map((item) => item.day))];
  return days.map((day) => [day, agenda.filter((item) => item.day === day)]);
}

export function isOnSale(ticketType) {
  return !ticketType.hasSalesEnded && ticketType.availableCount > 0;
}

/** Returns 'paid', 'reserved', 'expired', 'refunded' or 'none'. */
export function getRegistrationState(registration, remainingSeconds) {
  if (registration?.status === 'pending_payment') {
    return remainingSeconds > 0 ? 'reserved' : 'expired';
  }
  return registration?.expired ? 'expired' : (registration?.status ?? 'none');
}

/** Returns why `viewer` cannot register, as a key of `convention.closed`, or null if they can. */
export function findClosedReason(convention, viewer) {
  const { ticketTypes } = convention;
  const reasons = {
    cancelled: convention.cancelled,
    draft: !convention.published,
    ended: convention.hasEnded,
    lapsed: viewer.standing === 'lapsed',
    noTickets: ticketTypes.length === 0,
    salesEnded: ticketTypes.every((type) => type.hasSalesEnded),
    soldOut: !ticketTypes.some(isOnSale),
  };
  return Object.keys(reasons).find((reason) => reasons[reason]) ?? null;
}

/** Returns 'draft', 'cancelled', 'ended' or 'published'. */
export function getConventionStatus({ published, cancelled, endsAt }) {
  if (!published) {
    return 'draft';
  }
  if (cancelled) {
    return 'cancelled';
  }
  return moment().isAfter(endsAt) ? 'ended' : 'published';
}
