import { AccessibilityInfo, Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DARK_COLORS } from '../../../src/constants/colors';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { writeQueue } from '../../../src/utils/accountStorage';
import { restoreNetwork, setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  createUniqueEmail,
  logInAs,
  PASSWORD,
  readLatestEmail,
} from '../../support/testApi';

let member;

beforeEach(async () => {
  member = await createAccount(await createChapter());
});

test('signing out leaves nothing of the account on the device', async () => {
  await renderApp({ actor: member, path: 'settings' });
  await pressControl('Sign out');

  await pressDialogButton('Sign out?', 'Sign out');

  await screen.findByText('Welcome back');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(
      new RegExp(`session|${member.id}`)
    )
  );
});

async function signOutOffline() {
  await renderApp({ actor: member, path: 'settings' });
  setAirplaneMode(true);
  await pressControl('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');
  await screen.findByText('Welcome back');
}

function waitForRevocation() {
  return waitFor(() =>
    expect(member.call('GET', '/me')).rejects.toThrow('401')
  );
}

test('an offline sign-out revokes the session when the network returns', async () => {
  await signOutOffline();

  setAirplaneMode(false);

  await waitForRevocation();
});

test('an offline sign-out revokes the session on the next start', async () => {
  await signOutOffline();
  screen.unmount();
  restoreNetwork();

  await renderApp();

  await waitForRevocation();
});

test('a screen reader cannot reach the screen behind a dialog', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await renderApp({ actor: member, path: 'settings' });

  await pressControl('Sign out');

  await screen.findByLabelText('Sign out?');
  expect(screen.queryByRole('button', { name: 'Devices' })).toBeNull();
});

test('a screen reader reaches the screen again once the dialog closes', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await renderApp({ actor: member, path: 'settings' });
  await pressControl('Sign out');

  await pressDialogButton('Sign out?', 'Cancel');

  expect(
    await screen.findByRole('button', { name: 'Devices' })
  ).toBeOnTheScreen();
});

test('a field’s error is announced on iOS, which has no live regions', async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await renderApp({ actor: member, path: 'settings/password' });
  await fillField('Current password', PASSWORD);

  await pressControl('Save password');

  await screen.findByText('This is required.');
  await waitFor(() =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions
    ).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
  );
});

test('Back during a save does not hide its failure', async () => {
  await renderApp({ actor: member, path: 'settings/password' });
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a new password');
  const backButton = screen.getByRole('button', { name: 'Back' });

  fireEvent.press(screen.getByRole('button', { name: 'Save password' }));
  fireEvent.press(backButton);

  await screen.findByText('That password isn’t right.');
  expect(navigationRef.getCurrentRoute().name).toBe('ChangePassword');
});

test('Sign out warns about unsent work', async () => {
  await writeQueue(member.id, 'unsent', [{}, {}]);
  await renderApp({ actor: member, path: 'settings' });

  await pressControl('Sign out');

  expect(
    await screen.findByText(/^2 messages or ticket scans/)
  ).toBeOnTheScreen();
});

test('deleting the account returns to Sign in', async () => {
  await renderApp({ actor: member, path: 'settings' });
  await pressControl('Delete account');

  await pressDialogButton('Delete your account?', 'Delete account');

  await screen.findByText('Welcome back');
  await expect(logInAs(member.profile.email)).rejects.toThrow(
    'invalid_credentials'
  );
});

test('another device is signed out from the list', async () => {
  await renderApp({
    actor: await logInAs(member.profile.email),
    path: 'settings/devices',
  });
  await pressControl('Sign out Test device');

  await pressDialogButton('Sign out Test device?', 'Sign out');

  await screen.findByText('Test device is signed out');
  await expect(member.call('GET', '/me')).rejects.toThrow('401');
});

test('all other devices are signed out at once', async () => {
  await renderApp({
    actor: await logInAs(member.profile.email),
    path: 'settings/devices',
  });
  await pressControl('Sign out all other devices');

  await pressDialogButton('Sign out everywhere else?', 'Sign out');

  await screen.findByText('Your other devices are signed out');
  await expect(member.call('GET', '/me')).rejects.toThrow('401');
});

test('the email changes once its code is entered', async () => {
  const email = createUniqueEmail();
  await renderApp({ actor: member, path: 'settings/email' });
  await fillField('New email', email);
  await fillField('Current password', PASSWORD);
  await pressControl('Send the code');

  await fillField(
    '6-digit code',
    (await waitFor(() => readLatestEmail(email))).code
  );
  await pressControl('Confirm');

  await screen.findByText('Your email is changed');
  expect((await member.call('GET', '/me')).email).toBe(email);
});

test('a wrong current password keeps the member signed in', async () => {
  await renderApp({ actor: member, path: 'settings/password' });
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a new password');

  await pressControl('Save password');

  await screen.findByText('That password isn’t right.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'a new password'
  );
});

test('the chosen appearance also applies to the keyboard and pickers', async () => {
  const { appearance } = await renderApp({ actor: member, path: 'settings' });
  await pressControl(/Appearance/);

  await pressControl('Light', 'radio');

  expect(appearance.applyColorScheme).toHaveBeenLastCalledWith('light');
});

test('Dark overrides the system appearance', async () => {
  await renderApp({ actor: member, path: 'settings' });
  await pressControl(/Appearance/);

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({
    color: DARK_COLORS.onSurface,
  });
});
