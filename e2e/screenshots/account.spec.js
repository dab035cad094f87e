const {
  createAccount,
  createChapter,
  createUniqueEmail,
  logInAs,
  readLatestEmail,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  openApp,
  test,
} = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

/** Requests a link for `email`, and continues with the emailed code. */
async function submitEmailedCode(page, intent, email) {
  await openApp(page, { path: `email-link/${intent}` });
  await findField(page, 'Email').fill(email);
  await findControl(page, 'Send the link').click();
  await expect(async () => {
    const { code } = await readLatestEmail(email);
    await findField(page, '6-digit code').fill(code);
  }).toPass();
  await findControl(page, 'Continue').click();
}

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
  await findField(page, '6-digit code').fill('4071');
  await findControl(page, 'Continue').click();
  await captureScreen(page, 'email-code-error');
  await openApp(page, { path: 'magic/expired' });
  await captureScreen(page, 'magic-link');
  await findControl(page, 'Continue').click();
  await captureScreen(page, 'magic-link-expired');
});

test('sign up after a link', async ({ page }) => {
  await submitEmailedCode(page, 'sign-in', createUniqueEmail());
  await findField(page, 'Full name').fill('Jordan Reyes');
  await captureScreen(page, 'sign-up-confirmed');
  await findControl(page, 'Back').click();
  await captureScreen(page, 'form-discard');
});

test('link to an unconfirmed account', async ({ page }) => {
  const { profile } = await createAccount(await createChapter(), {
    emailConfirmed: false,
  });
  await submitEmailedCode(page, 'sign-in', profile.email);
  await expect(findField(page, 'Password')).toBeVisible();
  await captureScreen(page, 'link-password');
});

test('forgot password', async ({ page }) => {
  await openApp(page, { path: 'email-link/reset' });
  await captureScreen(page, 'email-link-reset');
  const { profile } = await createAccount(await createChapter());
  await submitEmailedCode(page, 'reset', profile.email);
  await expect(findField(page, 'New password')).toBeVisible();
  await captureScreen(page, 'new-password');
});

test('code of conduct', async ({ page }) => {
  await captureStates(page, 'code-of-conduct', {
    actor: await logInAs('sam.delgado@alder.example'),
    path: 'code-of-conduct',
    requests: /^\/federation$/,
    emptyBody: null,
  });
});

for (const [name, email, path] of [
  ['pending', 'jordan.reyes', ''],
  ['pending-unconfirmed', 'hana.sato', ''],
  ['confirm-email', 'hana.sato', 'confirm-email'],
  ['rejected', 'riley.novak', ''],
  ['apply-again', 'riley.novak', 'apply'],
  ['suspended', 'drew.pruitt', ''],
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
