import { fetchAttendeePages } from '../../src/api/checkIn';
import { resetAccountStores } from '../../src/stores/accountStore';
import {
  downloadAttendees,
  restoreAttendees,
  storeAttendee,
  useAttendeeStore,
} from '../../src/stores/attendees';

jest.mock('../../src/api/checkIn');
jest.mock('../../src/stores/session', () => ({
  ...jest.requireActual('../../src/stores/session'),
  getViewer: () => ({ id: 'staff' }),
}));

const CONVENTION_ID = 'convention';
const PAGE_SIZE = 500;
const ADMISSION = {
  scanId: 'V1StGXR8_Z5jdHi6B-myT',
  scannedAt: '2098-04-10T14:00:00.000000Z',
  staffName: 'Olive Marsh',
};

function buildPages(pageCount) {
  return Array.from({ length: pageCount }, (_page, pageIndex) =>
    Array.from({ length: PAGE_SIZE }, (_row, rowIndex) => ({
      id: String(pageIndex * PAGE_SIZE + rowIndex).padStart(36, '0'),
      name: 'Inés Duarte',
      chapterName: 'Alder State University',
      ticketName: 'Full weekend',
      refusal: null,
      admission: null,
    }))
  );
}

function listStoredAttendees() {
  return useAttendeeStore.getState()[CONVENTION_ID].pages.flat();
}

afterEach(resetAccountStores);

test('a list of 5,000 with 2,000 synced admissions survives a restart', async () => {
  const pages = buildPages(10);
  fetchAttendeePages.mockResolvedValue(pages);
  await downloadAttendees(CONVENTION_ID);
  for (const attendee of pages.slice(0, 4).flat()) {
    await storeAttendee(CONVENTION_ID, { ...attendee, admission: ADMISSION });
  }
  resetAccountStores();

  await restoreAttendees(CONVENTION_ID);

  const attendees = listStoredAttendees();
  expect(attendees).toHaveLength(5000);
  expect(attendees.filter(({ admission }) => admission)).toHaveLength(2000);
});

test('a download keeps an admission that arrived while it ran', async () => {
  const pages = buildPages(1);
  const admittedAttendee = { ...pages[0][0], admission: ADMISSION };
  fetchAttendeePages.mockResolvedValue(pages);
  await downloadAttendees(CONVENTION_ID);
  fetchAttendeePages.mockImplementation(async () => {
    await storeAttendee(CONVENTION_ID, admittedAttendee);
    return pages;
  });

  await downloadAttendees(CONVENTION_ID);

  expect(listStoredAttendees().filter(({ admission }) => admission)).toEqual([
    admittedAttendee,
  ]);
});
