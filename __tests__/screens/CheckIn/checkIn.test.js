import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createConvention } from '../../support/conventions';
import { setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { waitForStoredText } from '../../support/waitForStoredText';

async function openCheckIn(serviceOverrides) {
  const convention = await createConvention();
  const ticket = await convention.buyTicket();
  const services = await renderApp({
    actor: convention.officer,
    path: `check-in${convention.query}`,
    services: serviceOverrides,
  });
  await screen.findByText('Inés Duarte');
  return { ...convention, ticket, services };
}

async function scanCode(code) {
  fireEvent(await screen.findByTestId('scanner'), 'scan', code);
}

function waitForCounts({ fetchCheckInCounts }, expectedCounts) {
  return waitFor(async () =>
    expect(await fetchCheckInCounts()).toMatchObject(expectedCounts)
  );
}

/** Returns the function that restores `setItem`. */
function rejectStorageWrites(keyPart) {
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = (key, value) =>
    key.includes(keyPart)
      ? Promise.reject(new Error('Storage quota exceeded'))
      : setItem.call(AsyncStorage, key, value);
  return () => {
    AsyncStorage.setItem = setItem;
  };
}

afterEach(() => {
  globalThis.fetch.mockRestore?.();
});

test('a scanned ticket is admitted and counted', async () => {
  const { ticket } = await openCheckIn();

  await scanCode(ticket.id);

  expect(await screen.findByText('Admitted')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 1 checked in')).toBeOnTheScreen();
});

test('a ticket that stays in view is scanned once', async () => {
  const { ticket, services } = await openCheckIn();
  const scanner = await screen.findByTestId('scanner');

  for (const code of [ticket.id, ticket.id, 'not a ticket']) {
    fireEvent(scanner, 'scan', code);
  }

  await screen.findByText('Unknown code');
  expect(services.scanner.signalResult.mock.calls).toEqual([[true], [false]]);
});

test('two codes that stay in view are scanned once each', async () => {
  const { ticket, services } = await openCheckIn();
  const scanner = await screen.findByTestId('scanner');

  for (const code of [ticket.id, 'first poster', ticket.id, 'second poster']) {
    fireEvent(scanner, 'scan', code);
  }

  await waitFor(() =>
    expect(services.scanner.signalResult.mock.calls).toEqual([
      [true],
      [false],
      [false],
    ])
  );
  expect(screen.getByText('Unknown code')).toBeOnTheScreen();
});

test('a code with control characters is unknown', async () => {
  await openCheckIn();

  await scanCode('ticket\u0000');

  expect(await screen.findByText('Unknown code')).toBeOnTheScreen();
});

test('a list that device storage refuses is not announced as saved', async () => {
  const restoreStorage = rejectStorageWrites('attendees:');

  await openCheckIn().finally(restoreStorage);

  expect(await screen.findByText(/no room to save the list/)).toBeOnTheScreen();
  expect(screen.queryByText('Works offline')).toBeNull();
});

test('a name search finds and admits a member', async () => {
  await openCheckIn();

  await fillField('Name or ticket code', 'ines');
  await pressControl('Check in Inés Duarte');

  expect(await screen.findByText('Admitted')).toBeOnTheScreen();
});

test('undo reverses an admission', async () => {
  const convention = await openCheckIn();
  await scanCode(convention.ticket.id);

  await pressControl('Undo');

  await waitForCounts(convention, { admittedCount: 0 });
  expect(
    await screen.findByRole('button', { name: 'Check in Inés Duarte' })
  ).toBeOnTheScreen();
});

test('a denied camera leads to Settings', async () => {
  const permissions = {
    requestPermission: async () => false,
    openSettings: jest.fn(),
  };
  await openCheckIn({ permissions });

  await pressControl('Settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('a member who is not staff sees no attendees', async () => {
  const { member, query } = await createConvention();

  await renderApp({ actor: member, path: `check-in${query}` });

  expect(await screen.findByText('Check-in is for staff')).toBeOnTheScreen();
});

test('an offline admission survives a restart and then syncs', async () => {
  const convention = await openCheckIn();
  setAirplaneMode(true);
  await scanCode(convention.ticket.id);
  await screen.findByText('1 to sync');
  screen.unmount();

  setAirplaneMode(false);
  await renderApp();

  await waitForCounts(convention, { admittedCount: 1, conflictCount: 0 });
});

test('the saved list refuses a second entry after an offline restart', async () => {
  const { ticket, path, query } = await openCheckIn();
  await waitForStoredText(`"${path}"`);
  setAirplaneMode(true);
  await scanCode(ticket.id);
  await screen.findByText('1 to sync');
  screen.unmount();
  await renderApp({ path: `check-in${query}` });

  await scanCode(ticket.id);

  expect(await screen.findByText('Already in')).toBeOnTheScreen();
});

test('an admission undone offline is not counted after sync', async () => {
  const convention = await openCheckIn();
  setAirplaneMode(true);
  await scanCode(convention.ticket.id);
  await pressControl('Undo');
  await screen.findByText('2 to sync');

  setAirplaneMode(false);

  await waitForAbsence(/to sync/);
  expect((await convention.fetchCheckInCounts()).admittedCount).toBe(0);
});

test('a ticket admitted at another door meanwhile is listed as a conflict', async () => {
  const { ticket, officer, path } = await openCheckIn();
  setAirplaneMode(true);
  await scanCode(ticket.id);
  await screen.findByText('1 to sync');
  await officer.call('POST', `${path}/scans`, {
    clientId: ticket.id,
    code: ticket.id,
  });

  setAirplaneMode(false);
  fireEvent.press(
    (await screen.findAllByRole('button', { name: 'Review' }))[0]
  );

  expect(await screen.findByText('Let in offline')).toBeOnTheScreen();
});

test('a scan whose response is lost does not conflict with itself', async () => {
  const convention = await openCheckIn();
  const { fetch } = globalThis;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await fetch(url, options);
    if (url.endsWith('/scans') && !JSON.parse(options.body).admittedOfflineAt) {
      throw new TypeError('Network request failed');
    }
    return response;
  });

  await scanCode(convention.ticket.id);

  await screen.findByText(/Saved on this device/);
  await waitForAbsence(/to sync/);
  expect(await convention.fetchCheckInCounts()).toMatchObject({
    admittedCount: 1,
    conflictCount: 0,
  });
});
