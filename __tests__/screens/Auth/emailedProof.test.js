import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createUniqueEmail } from '../../support/testApi';

test('an expired magic link offers the password instead', async () => {
  await renderApp({ path: 'magic/expired' });
  await pressControl('Continue');

  await pressControl('Sign in with a password');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('a pasted code may contain spaces', async () => {
  await renderApp({ path: 'email-link/sign-in' });
  await fillField('Email', createUniqueEmail());
  await pressControl('Send the link');

  await fillField('6-digit code', ' 407 193 ');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('407193');
});
