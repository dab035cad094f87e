import { openScreen } from '../navigation/navigationRef';
import { hasEnded } from './eventTimes';
import { translate } from './translation';

const FEW_SEATS_COUNT = 10;

export function openEvent({ id, kind }) {
  if (kind === 'convention') {
    openScreen('Convention', { conventionId: id });
  } else {
    openScreen('EventDetail', { eventId: id });
  }
}

/** Splits "Main Quad, by the library steps" at its first comma. */
export function splitLocation(location) {
  const [, name, detail] = location.match(/^(.+?)(?:,\s+(.+))?$/s);
  return {
    name,
    detail: detail?.replace(/^./u, (initial) => initial.toUpperCase()),
  };
}

export function isOpenToJoin(event) {
  return !event.cancelled && !hasEnded(event);
}

/** Returns Infinity for an event without a capacity. */
export function countSeatsLeft({ capacity, rsvpCount }) {
  return capacity === null ? Infinity : capacity - rsvpCount;
}

/** Returns the props of the one StatusTag that matters most to the viewer, or null. */
export function getStatusTag(event) {
  if (event.cancelled) {
    return { label: translate('events.tags.cancelled'), tone: 'error' };
  }
  if (hasEnded(event)) {
    return null;
  }
  if (event.volunteering || event.going) {
    const key = event.volunteering ? 'signedUp' : 'going';
    const label = translate(`events.tags.${key}`);
    return { label, tone: 'success', icon: 'check' };
  }
  const isTabling = event.kind === 'tabling';
  const count = isTabling ? event.openSpotCount : countSeatsLeft(event);
  if (count <= 0) {
    return { label: translate('events.tags.full'), tone: 'neutral' };
  }
  return isTabling || count <= FEW_SEATS_COUNT
    ? { label: translate('events.tags.spots', { count }), tone: 'tertiary' }
    : null;
}
