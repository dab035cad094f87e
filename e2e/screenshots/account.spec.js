const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, findField, openApp, test } = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

test('sign in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await findField(page, 'Email').fill('maya.okafor@alder.example');
  await findField(page, 'Password').fill('incorrect');
  await findControl(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-error');
});

test('sign up', async ({ page }) => {
  await openApp(page, { path: 'join' });
  await captureScreen(page, 'sign-up');
  await findControl(page, 'Send application').click();
  await captureScreen(page, 'sign-up-errors');
  await findControl(page, 'Chapter').click();
  await captureScreen(page, 'sign-up-chapters');
});

test('magic link', async ({ page }, { project }) => {
  await openApp(page, { path: 'email-link/sign-in' });
  await findField(page, 'Email').fill(`${project.name}@alder.example`);
  await captureScreen(page, 'email-link');
  await findControl(page, 'Send the link').click();
  await captureScreen(page, 'email-code');
  await openApp(page, { path: 'magic/expired' });
  await findControl(page, 'Continue').click();
  await captureScreen(page, 'magic-link-expired');
});

for (const [name, email, path] of [
  ['pending', 'jordan.reyes', ''],
  ['pending-unconfirmed', 'hana.sato', ''],
  ['confirm-email', 'hana.sato', 'confirm-email'],
  ['rejected', 'riley.novak', ''],
  ['apply-again', 'riley.novak', 'apply'],
  ['suspended', 'drew.pruitt', ''],
  ['code-of-conduct', 'sam.delgado', 'code-of-conduct'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, {
      actor: await logInAs(`${email}@alder.example`),
      path,
    });
    await captureScreen(page, name);
  });
}

test('applicants', async ({ page }) => {
  const actor = await logInAs('maya.okafor@alder.example');
  await captureStates(page, 'applicants', {
    actor,
    path: 'console/applicants',
    requests: /^\/applicants$/,
  });
  await openApp(page, { actor, path: 'console/applicants' });
  await findControl(page, 'Reject Hana Sato').click();
  await captureScreen(page, 'applicants-reject');
  await findControl(page, 'Cancel').click();
  await findControl(page, 'Select').click();
  await findControl(page, 'Select Hana Sato', 'checkbox').click();
  await captureScreen(page, 'applicants-selection');
});
