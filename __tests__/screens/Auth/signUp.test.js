import { screen } from '@testing-library/react-native';
import { setAirplaneMode } from '../../support/network';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  createUniqueEmail,
  PASSWORD,
} from '../../support/testApi';

async function fillApplication(chapter, email = createUniqueEmail()) {
  await renderApp();
  await pressControl('Join your chapter');
  await fillField('Full name', 'Ana Ruiz');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await fillField('Graduation year', '2030');
  await pressControl('Chapter');
  await pressControl(new RegExp(chapter.name), 'radio');
  await pressControl('I accept the code of conduct', 'checkbox');
}

test('acceptance 1: signing up shows Pending with the chapter and no tabs', async () => {
  const chapter = await createChapter();
  await fillApplication(chapter);

  await pressControl('Send application');

  expect(await screen.findByText('Pending review')).toBeOnTheScreen();
  expect(screen.getByText(chapter.name)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a short password is explained beside its field', async () => {
  await renderApp({ path: 'join' });
  await fillField('Password', 'short');

  await pressControl('Send application');

  expect(
    await screen.findByText('Use at least 8 characters.')
  ).toBeOnTheScreen();
});

test('a taken email is explained', async () => {
  const chapter = await createChapter();
  const member = await createAccount(chapter);
  await fillApplication(chapter, member.profile.email);

  await pressControl('Send application');

  expect(
    await screen.findByText(/already an account with this email/)
  ).toBeOnTheScreen();
});

test('a failed sign-up keeps what was typed', async () => {
  await fillApplication(await createChapter());
  setAirplaneMode(true);

  await pressControl('Send application');

  await screen.findByText(
    'You’re offline. Check your connection and try again.'
  );
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
});
