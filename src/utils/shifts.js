/** Edits the `{id, startsAt, endsAt, maxVolunteers}` slots of the event form. */
import moment from 'moment';

export const MAX_SLOT_COUNT = 48;
const SHIFT_LENGTHS_MINUTES = [30, 45, 60, 90, 120, 180, 240, 480];
const DEFAULT_VOLUNTEER_COUNT = 2;
const DEFAULT_SHIFT_MINUTES = 60;

function countMinutes({ startsAt, endsAt }) {
  return moment(endsAt).diff(startsAt, 'minutes', true);
}

export function countShifts(period, shiftMinutes) {
  return Math.max(0, Math.ceil(countMinutes(period) / shiftMinutes));
}

/** Returns the lengths, in minutes, that fit `period` and stay within the limit on shifts. */
export function listShiftLengths(period) {
  return SHIFT_LENGTHS_MINUTES.filter(
    (minutes) =>
      minutes <= countMinutes(period) &&
      countShifts(period, minutes) <= MAX_SLOT_COUNT
  );
}

function buildSlot(start, shiftMinutes, period, maxVolunteers) {
  const end = moment(start).add(shiftMinutes, 'minutes');
  return {
    startsAt: moment(start).toISOString(),
    endsAt: moment.min(end, moment(period.endsAt)).toISOString(),
    maxVolunteers: maxVolunteers ?? DEFAULT_VOLUNTEER_COUNT,
  };
}

function hasSameTimes(slot, otherSlot) {
  return (
    moment(slot.startsAt).isSame(otherSlot.startsAt) &&
    moment(slot.endsAt).isSame(otherSlot.endsAt)
  );
}

/** Covers `period` with consecutive shifts; the last may be shorter. One of `currentSlots` that fits is kept. */
export function splitIntoShifts(period, shiftMinutes, currentSlots = []) {
  const maxVolunteers = currentSlots[0]?.maxVolunteers;
  return Array.from(
    { length: countShifts(period, shiftMinutes) },
    (_, index) => {
      const start = moment(period.startsAt).add(
        index * shiftMinutes,
        'minutes'
      );
      const slot = buildSlot(start, shiftMinutes, period, maxVolunteers);
      return currentSlots.find((other) => hasSameTimes(slot, other)) ?? slot;
    }
  );
}

/** Returns a shift like the last of `slots`: after it if `period` has time left, else beside it. */
export function buildNextSlot(period, slots) {
  const lastSlot = slots.at(-1);
  if (!lastSlot) {
    return buildSlot(period.startsAt, DEFAULT_SHIFT_MINUTES, period);
  }
  const hasTimeLeft = moment(lastSlot.endsAt).isBefore(period.endsAt);
  const start = hasTimeLeft ? lastSlot.endsAt : lastSlot.startsAt;
  return buildSlot(
    start,
    countMinutes(lastSlot),
    period,
    lastSlot.maxVolunteers
  );
}

export function offsetTime(time, offsetMs) {
  return moment(time).add(offsetMs, 'milliseconds').toISOString();
}

export function offsetSlot(slot, offsetMs) {
  return {
    ...slot,
    startsAt: offsetTime(slot.startsAt, offsetMs),
    endsAt: offsetTime(slot.endsAt, offsetMs),
  };
}

/** Returns the error code with which the server would refuse `period` within `outerPeriod`, or null. */
export function findPeriodError(period, outerPeriod = period) {
  if (countMinutes(period) <= 0) {
    return 'end_before_start';
  }
  const isOutside =
    moment(period.startsAt).isBefore(outerPeriod.startsAt) ||
    moment(period.endsAt).isAfter(outerPeriod.endsAt);
  return isOutside ? 'shift_outside_event' : null;
}
