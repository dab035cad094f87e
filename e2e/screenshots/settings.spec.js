const {
  PASSWORD,
  createAccount,
  createChapter,
  createUniqueEmail,
  logInAs,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  openApp,
  test,
} = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

const EMAIL = 'sam.delgado@alder.example';

test('settings', async ({ page }) => {
  const actor = await logInAs(EMAIL);
  for (const name of ['email', 'password', 'about']) {
    await openApp(page, { actor, path: `settings/${name}` });
    await captureScreen(page, `settings-${name}`);
  }
  await openApp(page, { actor, path: 'settings' });
  await captureScreen(page, 'settings');
  await findControl(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete');
});

test('appearance', async ({ page }) => {
  await openApp(page, { actor: await logInAs(EMAIL), path: 'settings' });
  await findControl(page, /^Appearance/).click();
  await captureScreen(page, 'settings-appearance');
});

test('email change code', async ({ page }) => {
  const actor = await createAccount(await createChapter());
  await openApp(page, { actor, path: 'settings/email' });
  await findField(page, 'New email').fill(createUniqueEmail());
  await findField(page, 'Current password').fill(PASSWORD);
  await findControl(page, 'Send the code').click();
  await expect(findField(page, '6-digit code')).toBeVisible();
  await captureScreen(page, 'settings-email-code');
});

test('devices', async ({ page }) => {
  const actor = await createAccount(await createChapter());
  for (const deviceName of ['Chrome on Mac', 'Pixel 9', 'iPhone']) {
    await page.request.post('/auth/login', {
      headers: { 'X-Device-Name': encodeURIComponent(deviceName) },
      data: { email: actor.profile.email, password: PASSWORD },
    });
  }
  await captureStates(page, 'devices', {
    actor,
    path: 'settings/devices',
    requests: /^\/me\/devices$/,
    emptyBody: null,
  });
});
