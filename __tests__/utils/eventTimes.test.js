import fc from 'fast-check';
import moment from 'moment';
import { addDayRows, formatTimeRange } from '../../src/utils/eventTimes';
import { buildNextSlot, splitIntoShifts } from '../../src/utils/shifts';

function buildPeriod(start, end) {
  return {
    startsAt: moment(`2027-02-${start}`).toISOString(),
    endsAt: moment(`2027-02-${end}`).toISOString(),
  };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 1, 9, 12).getTime());
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['10T19:00', '10T21:00', '7 – 9 PM'],
  ['10T10:00', '10T16:30', '10 AM – 4:30 PM'],
  ['10T22:00', '11T01:00', '10 PM – 1 AM'],
  ['10T17:00', '12T13:00', 'Feb 10, 5 PM – Feb 12, 1 PM'],
])('%s to %s reads "%s"', (start, end, expected) => {
  expect(formatTimeRange(buildPeriod(start, end))).toBe(expected);
});

test('each day gets one header, and an event in progress belongs to today', () => {
  const rows = addDayRows([
    { id: 'a', ...buildPeriod('08T09:00', '10T17:00') },
    { id: 'b', ...buildPeriod('09T19:00', '09T21:00') },
    { id: 'c', ...buildPeriod('11T19:00', '11T21:00') },
  ]);

  expect(rows.map((row) => row.title ?? row.id)).toEqual([
    'Today',
    'a',
    'b',
    'Thursday',
    'c',
  ]);
});

test('split shifts cover the event without a gap or an overlap', () => {
  const minuteCounts = fc.integer({ min: 15, max: 720 });
  fc.assert(
    fc.property(minuteCounts, minuteCounts, (eventMinutes, shiftMinutes) => {
      const startsAt = moment().toISOString();
      const endsAt = moment().add(eventMinutes, 'minutes').toISOString();

      const slots = splitIntoShifts({ startsAt, endsAt }, shiftMinutes);

      expect([startsAt, ...slots.map((slot) => slot.endsAt)]).toEqual([
        ...slots.map((slot) => slot.startsAt),
        endsAt,
      ]);
    }),
    { seed: 1 }
  );
});

test('splitting again keeps a saved shift with the same times', () => {
  const savedSlot = { id: 'saved', ...buildPeriod('10T11:00', '10T12:00') };

  const slots = splitIntoShifts(buildPeriod('10T10:00', '10T12:00'), 60, [
    savedSlot,
  ]);

  expect(slots.map((slot) => slot.id)).toEqual([undefined, 'saved']);
});

test('an added shift follows the last one and ends with the event', () => {
  const lastSlot = { ...buildPeriod('10T10:00', '10T12:00'), maxVolunteers: 4 };

  expect(
    buildNextSlot(buildPeriod('10T10:00', '10T13:00'), [lastSlot])
  ).toEqual({ ...buildPeriod('10T12:00', '10T13:00'), maxVolunteers: 4 });
});
