const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, findField, openApp, test } = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');
const { chooseFile } = require('../support/files');

const PRESIDENT = 'maya.okafor@alder.example';
const STATE_OFFICER = 'camille.duval@port.example';

test('notifications', async ({ page }) => {
  await captureStates(page, 'notifications', {
    actor: await logInAs(PRESIDENT),
    path: 'notifications',
    requests: /^\/notifications$/,
  });
});

test('notification settings', async ({ page }) => {
  await captureStates(page, 'notification-settings', {
    actor: await logInAs(PRESIDENT),
    path: 'settings/notifications',
    requests: /^\/me\/notification-preferences$/,
    emptyBody: null,
  });
});

test('custom emoji', async ({ page }) => {
  const actor = await logInAs(STATE_OFFICER);
  await captureStates(page, 'custom-emoji', {
    actor,
    path: 'emoji',
    requests: /^\/emoji$/,
  });
  await openApp(page, { actor, path: 'emoji' });
  await findControl(page, 'Delete :rostrum:').click();
  await captureScreen(page, 'custom-emoji-delete');
});

test('new custom emoji', async ({ page }) => {
  await openApp(page, {
    actor: await logInAs(STATE_OFFICER),
    path: 'emoji/new',
  });
  await captureScreen(page, 'new-emoji');
  await chooseFile(findControl(page, 'Choose Image'), {
    buffer: Buffer.from('Minutes'),
  });
  await findField(page, 'Shortcode').fill('hear hear');
  await findControl(page, 'Save emoji').click();
  await captureScreen(page, 'new-emoji-errors');
  await page.route('**/media?purpose=emoji', () => {});
  await chooseFile(findControl(page, 'Change Image'));
  await findField(page, 'Shortcode').fill('hear_hear');
  await captureScreen(page, 'new-emoji-uploading', { isLoading: true });
});

test('image viewer', async ({ page }) => {
  const actor = await logInAs(PRESIDENT);
  const { items } = await actor.call('GET', '/posts?scope=chapter');
  const post = items.find(({ image }) => image);
  await openApp(page, { actor, path: `posts/${post.id}` });
  await findControl(page, 'Open image').click();
  await captureScreen(page, 'image-viewer');

  await page.route('**/media/*', (route) => route.fulfill({ status: 404 }));
  await openApp(page, { actor, path: `posts/${post.id}` });
  await findControl(page, 'Open image').click();
  await captureScreen(page, 'image-viewer-error');
});
