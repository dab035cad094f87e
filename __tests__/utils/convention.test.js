import fc from 'fast-check';
import { parsePrice } from '../../src/components/ConventionAdmin/formRules';
import {
  indexAttendees,
  resolveTypedCode,
  searchAttendees,
} from '../../src/utils/attendees';
import {
  findClosedReason,
  formatDateRange,
  formatPrice,
} from '../../src/utils/convention';

const JOSE_ID = '7f3a92c1-0000-4000-8000-000000000001';
const ATTENDEES = indexAttendees([
  { id: JOSE_ID, name: 'José Núñez' },
  { id: 'bea00000-0000-4000-8000-000000000002', name: 'Wen Zhao' },
  { id: 'cccccccc-0000-4000-8000-000000000003', name: null },
  { id: 'cccccccc-0000-4000-8000-000000000004', name: 'Eli Brandt' },
]);

test('every price survives a round trip through its text', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (cents) => {
      expect(parsePrice((cents / 100).toFixed(2))).toBe(cents);
    }),
    { seed: 1 }
  );
});

test.each(['', '-5', '1.234', '1,000', '1e3', 'free'])(
  '%j is not a price',
  (text) => {
    expect(parsePrice(text)).toBeNull();
  }
);

test.each([
  [0, 'Free'],
  [3500, '$35'],
  [123450, '$1,234.50'],
])('%d cents read as %s', (cents, expectedText) => {
  expect(formatPrice(cents)).toBe(expectedText);
});

test.each([
  ['2027-04-09', 'April 9'],
  ['2027-04-11', 'April 9–11'],
  ['2027-05-02', 'April 9 – May 2'],
])('a range from April 9 to %s reads as %s', (endsAt, expectedText) => {
  expect(formatDateRange({ startsAt: '2027-04-09', endsAt })).toBe(
    expectedText
  );
});

const ON_SALE = { hasSalesEnded: false, availableCount: 3 };
const SOLD_OUT = { hasSalesEnded: false, availableCount: 0 };
const ENDED = { hasSalesEnded: true, availableCount: 3 };

test.each([
  [null, [SOLD_OUT, ON_SALE]],
  ['soldOut', [SOLD_OUT, ENDED]],
  ['salesEnded', [ENDED]],
  ['noTickets', []],
])('the closed reason is %s for %j', (expectedReason, ticketTypes) => {
  const convention = { published: true, ticketTypes };

  expect(findClosedReason(convention, { standing: 'probation' })).toBe(
    expectedReason
  );
});

test.each([
  ['nunez JOSE', ['José Núñez']],
  ['7F3A92', ['José Núñez']],
  ['bea', []],
  ['%', []],
])('searching attendees for %j finds %j', (query, expectedNames) => {
  const names = searchAttendees(ATTENDEES, query).map(({ name }) => name);

  expect(names).toEqual(expectedNames);
});

test.each([
  ['a ticket code', ' 7F3A92C1 ', JOSE_ID],
  ['a whole id', JOSE_ID.toUpperCase(), JOSE_ID],
  ['text that is not on the list', 'abc', 'abc'],
  ['a name', 'jose', null],
  ['a code that two tickets share', 'cccccccc', null],
  ['nothing', '', null],
])('submitting %s', (_description, text, expectedCode) => {
  expect(resolveTypedCode(ATTENDEES, text)).toBe(expectedCode);
});
