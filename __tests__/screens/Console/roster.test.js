import { screen, waitFor } from '@testing-library/react-native';
import { setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

let president;
let sam;
let noor;

beforeEach(async () => {
  const chapter = await createChapter();
  president = await createAccount(chapter, {
    name: 'Maya Okafor',
    role: 'chapter_president',
  });
  sam = await createAccount(chapter, { name: 'Sam Delgado' });
  noor = await createAccount(chapter, {
    name: 'Noor Haddad',
    standing: 'probation',
  });
});

async function openRoster() {
  const services = await renderApp({
    actor: president,
    path: 'console/roster',
  });
  await screen.findByText('Sam Delgado');
  return services;
}

function openRosterEntry(member) {
  return renderApp({ actor: president, path: `roster/members/${member.id}` });
}

async function markSelectionLapsed(count) {
  await pressControl(`Set standing (${count})`);
  await pressControl(/^Lapsed/);
  await pressControl('Save standing');
  await screen.findByText(/^Standing updated/);
}

async function getStanding(actor) {
  return (await actor.call('GET', '/me')).standing;
}

test('a count filters the roster by its standing', async () => {
  await openRoster();

  await pressControl('Probation, 1', 'checkbox');

  await waitForAbsence('Sam Delgado');
  expect(screen.getByText('Noor Haddad')).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  await openRoster();

  await fillField('Search name or email', 'zzz');

  expect(await screen.findByText('Nobody matches')).toBeOnTheScreen();
});

test('select all renews everyone whom the leader manages', async () => {
  await openRoster();
  await pressControl('Select');
  await pressControl('Select all');

  await markSelectionLapsed(2);

  expect(
    await screen.findByRole('checkbox', { name: 'Lapsed, 2' })
  ).toBeOnTheScreen();
});

test('a member deselected after select all keeps their standing', async () => {
  await openRoster();
  await pressControl('Select');
  await pressControl('Select all');
  await pressControl(/Noor Haddad/, 'checkbox');

  await markSelectionLapsed(1);

  expect(await getStanding(sam)).toBe('lapsed');
  expect(await getStanding(noor)).toBe('probation');
});

test('changing the filter ends select all', async () => {
  await openRoster();
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Probation, 1', 'checkbox');

  expect(screen.getByRole('button', { name: 'Set standing' })).toBeDisabled();
});

test('export saves the filtered roster as a CSV file', async () => {
  const { files } = await openRoster();
  await pressControl('Probation, 1', 'checkbox');

  await pressControl('Import and export');
  await pressControl(/Export as CSV/);

  await waitFor(() => expect(files.saveTextFile).toHaveBeenCalled());
  const { content } = files.saveTextFile.mock.calls[0][0];
  expect(content.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('"Noor Haddad"'),
  ]);
});

test('a change of standing appears in the history with its note', async () => {
  await openRosterEntry(sam);
  await pressControl('Set standing');
  await pressControl(/^Lapsed/);
  await fillField('Note (optional)', 'Dues unpaid');

  await pressControl('Save standing');

  expect(await screen.findByText('“Dues unpaid”')).toBeOnTheScreen();
});

test('a suspended member can be reinstated', async () => {
  await president.call('POST', `/roster/members/${sam.id}/suspend`, {
    reason: 'Spam',
  });
  await openRosterEntry(sam);
  await pressControl('Reinstate account');
  await fillField('Reason', 'Appeal upheld');

  await pressControl('Reinstate');

  expect(await screen.findByText('Account reinstated')).toBeOnTheScreen();
});

test('a failed suspension keeps the typed reason', async () => {
  await openRosterEntry(sam);
  await pressControl('Suspend account');
  await fillField('Reason', 'Repeated spam');
  setAirplaneMode(true);

  await pressControl('Suspend');

  await screen.findByText(
    'You’re offline. Check your connection and try again.'
  );
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Repeated spam');
});

test('a leader’s own entry explains why it has no actions', async () => {
  await openRosterEntry(president);

  expect(
    await screen.findByText('A state officer manages your standing and role.')
  ).toBeOnTheScreen();
});
