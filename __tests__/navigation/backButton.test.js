import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { mockBackButton } from '../support/backButton';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createAccount, createChapter } from '../support/testApi';

let chapter;
let president;
let pressBack;

beforeEach(async () => {
  pressBack = mockBackButton();
  chapter = await createChapter();
  president = await createAccount(chapter, { role: 'chapter_president' });
});

function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}

test('Back closes a screen', async () => {
  await renderApp({ actor: president, path: 'settings' });

  await pressBack();

  expect(getRouteName()).toBe('Home');
});

test('Back ends a roster selection and keeps the screen', async () => {
  await createAccount(chapter);
  await renderApp({ actor: president, path: 'console/roster' });
  await pressControl('Select');

  await pressBack();

  expect(screen.queryByRole('button', { name: 'Select all' })).toBeNull();
  expect(getRouteName()).toBe('Console');
});

test('Back ends an applicant selection and keeps the screen', async () => {
  await createAccount(chapter, { status: 'pending' });
  await createAccount(chapter, { status: 'pending' });
  await renderApp({ actor: president, path: 'console/applicants' });
  await pressControl('Select');

  await pressBack();

  expect(screen.queryByRole('button', { name: 'Select all' })).toBeNull();
  expect(getRouteName()).toBe('Console');
});

test('Back closes the forum search and keeps the screen', async () => {
  await renderApp({ actor: president, path: 'forum' });
  await pressControl('Search the forum');

  await pressBack();

  expect(
    screen.queryByPlaceholderText('Search threads and replies')
  ).toBeNull();
  expect(getRouteName()).toBe('Forum');
});

test('Back asks before leaving an edited form', async () => {
  await renderApp({ actor: president, path: 'support/new' });
  await fillField('Subject', 'Lost ticket');

  await pressBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getRouteName()).toBe('NewSupportTicket');
});

test('Back closes a dialog and keeps the screen', async () => {
  await renderApp({ actor: president, path: 'settings' });
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await pressBack();

  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(getRouteName()).toBe('Settings');
});
