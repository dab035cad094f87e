const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, openApp, test } = require('../support/app');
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

test('devices', async ({ page }) => {
  await captureStates(page, 'devices', {
    actor: await logInAs(EMAIL),
    path: 'settings/devices',
    requests: /^\/me\/devices$/,
    emptyBody: null,
  });
});
