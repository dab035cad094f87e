import { screen, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../../dev/fakePushService';
import {
  fillField,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  readLatestEmail,
} from '../../support/testApi';

let chapter;
let president;

beforeEach(async () => {
  chapter = await createChapter();
  president = await createAccount(chapter, { role: 'chapter_president' });
});

function createApplicant(options) {
  return createAccount(chapter, { status: 'pending', ...options });
}

test('acceptance 2: approval sends a push, and Home and the chapter channel appear', async () => {
  const applicant = await createApplicant();
  const fakePush = createFakePushService(process.env.TEST_API_URL);
  const pushedTypes = [];
  const push = {
    ...fakePush,
    onMessage: (handler) =>
      fakePush.onMessage((event) => {
        pushedTypes.push(event.notificationType);
        handler(event);
      }),
  };
  await applicant.call('PUT', '/me/push-token', await push.register());
  await renderApp({ actor: applicant, services: { push } });
  await screen.findByText('Pending review');

  await president.call('POST', `/profiles/${applicant.id}/approve`);

  await waitFor(() => expect(pushedTypes).toEqual(['application_approved']));
  expect(
    await screen.findByRole('tab', { name: 'Home', selected: true })
  ).toBeOnTheScreen();
  await pressControl(/^Chat/, 'tab');
  expect(await screen.findByText('birch-general')).toBeOnTheScreen();
});

test('a rejection shows its reason at once', async () => {
  const applicant = await createApplicant();
  await renderApp({ actor: applicant });
  await screen.findByText('Pending review');

  await president.call('POST', `/profiles/${applicant.id}/reject`, {
    reason: 'Not enrolled here',
  });

  expect(await screen.findByText('Not enrolled here')).toBeOnTheScreen();
});

test('a rejected applicant applies again', async () => {
  await renderApp({ actor: await createApplicant({ status: 'rejected' }) });
  await pressControl('Apply again');

  await pressControl('Send application');

  expect(await screen.findByText('Pending review')).toBeOnTheScreen();
});

test('cancelling returns to Sign in', async () => {
  await renderApp({ actor: await createApplicant() });
  await pressControl('Cancel application');

  await pressDialogButton('Cancel your application?', 'Cancel application');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('an emailed code confirms the address', async () => {
  const applicant = await createApplicant({ emailConfirmed: false });
  await renderApp({ actor: applicant, path: 'confirm-email' });
  await pressControl('Send a new email');
  const { code } = await waitFor(() =>
    readLatestEmail(applicant.profile.email)
  );

  await fillField('6-digit code', code);
  await pressControl('Confirm');

  expect(await screen.findByText('Your email is confirmed')).toBeOnTheScreen();
});

test('a mistyped address can be changed from the confirmation screen', async () => {
  const applicant = await createApplicant({ emailConfirmed: false });
  await renderApp({ actor: applicant, path: 'confirm-email' });

  await pressControl('Wrong address? Change it');

  expect(await screen.findByLabelText('New email')).toBeOnTheScreen();
});

test('a suspended member gets the notice instead of a linked screen', async () => {
  const actor = await createAccount(chapter, {
    status: 'suspended',
    statusReason: 'Spam',
  });

  await renderApp({ actor, path: 'settings' });

  expect(await screen.findByText('Spam')).toBeOnTheScreen();
});

test('the bio counter counts an emoji once', async () => {
  await renderApp({ actor: await createApplicant(), path: 'me/edit' });

  await fillField('Bio', '🎉'.repeat(300));

  expect(screen.getByText('300/300')).toBeOnTheScreen();
});

test('a bio of 301 emoji is refused', async () => {
  await renderApp({ actor: await createApplicant(), path: 'me/edit' });
  await fillField('Bio', '🎉'.repeat(301));

  await pressControl('Save');

  expect(
    await screen.findByText('Use 300 characters or fewer.')
  ).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await renderApp({ actor: await createApplicant() });
  await pressControl('Edit my profile');
  await fillField('Bio', 'Unsaved');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a leader approves several applicants at once', async () => {
  await createApplicant();
  await createApplicant();
  await renderApp({ actor: president, path: 'console/applicants' });
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Approve 2');

  expect(
    await screen.findByText('2 applicants are now members')
  ).toBeOnTheScreen();
});

test('a leader rejects with a reason', async () => {
  const applicant = await createApplicant({ name: 'Ana Ruiz' });
  await renderApp({ actor: president, path: 'console/applicants' });
  await pressControl('Reject Ana Ruiz');
  await fillField('Reason', 'Not enrolled here');

  await pressDialogButton('Reject Ana Ruiz?', 'Reject');

  await screen.findByText('Ana Ruiz was told your decision');
  expect((await applicant.call('GET', '/me')).statusReason).toBe(
    'Not enrolled here'
  );
});
