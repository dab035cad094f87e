import { act, screen, waitFor } from '@testing-library/react-native';
import {
  navigationRef,
  openScreen,
} from '../../../src/navigation/navigationRef';
import { useMagicLinkStore } from '../../../src/stores/magicLink';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import {
  callApi,
  createAccount,
  createChapter,
  createUniqueEmail,
  PASSWORD,
  readLatestEmail,
} from '../../support/testApi';

async function createMember(options) {
  return createAccount(await createChapter(), options);
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

async function submitPassword(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function submitEmailedCode(email) {
  await fillField('Email', email);
  await pressControl('Send the link');
  const { code } = await waitFor(() => readLatestEmail(email));
  await fillField('6-digit code', code);
  await pressControl('Continue');
}

async function openMagicLink(email) {
  await callApi('POST', '/auth/magic', { body: { email } });
  const { link } = await waitFor(() => readLatestEmail(email));
  await renderApp({ path: link.split('/app/')[1] });
  await pressControl('Continue');
}

test('a password opens Home', async () => {
  const { profile } = await createMember();
  await renderApp();

  await submitPassword(` ${profile.email.toUpperCase()} `, PASSWORD);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a wrong password is explained', async () => {
  await renderApp();

  await submitPassword(createUniqueEmail(), 'incorrect');

  expect(
    await screen.findByText('That email and password don’t match.')
  ).toBeOnTheScreen();
});

test('a link opened before signing in opens afterwards', async () => {
  const { profile } = await createMember();
  await renderApp({ path: 'settings/devices' });

  await submitPassword(profile.email, PASSWORD);

  expect(await screen.findByText('This device')).toBeOnTheScreen();
});

test('an emailed code opens Home', async () => {
  const { profile } = await createMember();
  await renderApp();
  await pressControl('Email me a sign-in link');

  await submitEmailedCode(profile.email);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a magic link to an unknown address leads to the rest of the sign-up form', async () => {
  const email = createUniqueEmail();

  await openMagicLink(email);

  expect(
    await screen.findByText(`${email} is confirmed`, { exact: false })
  ).toBeOnTheScreen();
});

test('choosing a link instead of a password keeps the typed application', async () => {
  const chapter = await createChapter();
  await renderApp({ path: `join?chapterId=${chapter.id}` });
  await fillField('Full name', 'Ana Ruiz');
  await fillField('Graduation year', '2030');
  await pressControl('I accept the code of conduct', 'checkbox');
  await pressControl('Sign up without a password');
  await submitEmailedCode(createUniqueEmail());

  await pressControl('Send application');

  await screen.findByText('Pending review');
  expect(screen.getByText(chapter.name)).toBeOnTheScreen();
});

test('a link that stops working during sign-up is replaced by a code on the same form', async () => {
  const email = createUniqueEmail();
  const chapter = await createChapter();
  await openMagicLink(email);
  await fillField('Full name', 'Ana Ruiz');
  await fillField('Graduation year', '2030');
  await pressControl('Chapter');
  await pressControl(new RegExp(chapter.name), 'radio');
  await pressControl('I accept the code of conduct', 'checkbox');
  const firstEmail = await readLatestEmail(email);
  act(() => useMagicLinkStore.setState({ proof: { token: 'x'.repeat(43) } }));
  await pressControl('Send application');
  await screen.findByText(/We emailed you a new code/);
  const { code } = await waitFor(async () => {
    const latestEmail = await readLatestEmail(email);
    expect(latestEmail.link).not.toBe(firstEmail.link);
    return latestEmail;
  });

  await fillField('6-digit code', code);
  await pressControl('Send application');

  expect(await screen.findByText('Pending review')).toBeOnTheScreen();
});

test('an abandoned magic link does not carry over to the next sign-up', async () => {
  await openMagicLink(createUniqueEmail());
  await screen.findByText(/is confirmed/);
  act(() => navigationRef.resetRoot({ routes: [{ name: 'SignIn' }] }));
  await screen.findByText('Welcome back');

  act(() => openScreen('SignUp'));

  expect(
    await screen.findByText('Sign up without a password')
  ).toBeOnTheScreen();
});

test('a magic link to an unconfirmed account opens it with its password', async () => {
  const { profile } = await createMember({ emailConfirmed: false });
  await openMagicLink(profile.email);

  await fillField('Password', PASSWORD);
  await pressControl('Continue');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('Forgot password sets a new password', async () => {
  const { profile } = await createMember();
  await renderApp();
  await pressControl('Forgot password?');
  await submitEmailedCode(profile.email);

  await fillField('New password', 'a new password');
  await pressControl('Save password');

  await findHomeTab();
  const session = await callApi('POST', '/auth/login', {
    body: { email: profile.email, password: 'a new password' },
  });
  expect(session.profile.id).toBe(profile.id);
});

test('Forgot password still asks for the new password after a restart', async () => {
  const { profile } = await createMember();
  await renderApp();
  await pressControl('Forgot password?');
  await submitEmailedCode(profile.email);
  await screen.findByLabelText('New password');
  screen.unmount();

  await renderApp();

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('a revoked session returns to Sign in', async () => {
  const member = await createMember();
  await renderApp({ actor: member });
  await findHomeTab();

  await member.call('POST', '/auth/logout');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});
