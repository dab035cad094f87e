const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, findField, openApp, test } = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

const EMPTY_PAGE = { items: [], nextCursor: null };

let maya;

test.beforeEach(async () => {
  maya = await logInAs('maya.okafor@alder.example');
});

async function findProfilePath(name) {
  const { items } = await maya.call('GET', `/profiles?query=${name}`);
  return `members/${items[0].id}`;
}

test('channel list', async ({ page }) => {
  await captureStates(page, 'chat', {
    actor: maya,
    path: 'chat',
    requests: /^\/channels$/,
    emptyBody: { ...EMPTY_PAGE, profiles: [] },
  });
  await openApp(page, { actor: maya, path: 'chat' });
  await findControl(page, 'Statewide').click();
  await page
    .getByRole('button', { name: /^alder-general/ })
    .click({ delay: 700 });
  await captureScreen(page, 'chat-channel-menu');
});

test('browse channels', async ({ page }) => {
  await captureStates(page, 'browse-channels', {
    actor: await logInAs('sam.delgado@alder.example'),
    path: 'browse-channels',
    requests: /^\/channel-catalog$/,
  });
});

test('channel administration', async ({ page }) => {
  const actor = await logInAs('camille.duval@port.example');
  await openApp(page, { actor, path: 'browse-channels' });
  await captureScreen(page, 'browse-channels-officer');
  await findControl(page, 'Manage media-team').click();
  await findControl(page, 'Edit channel').click();
  await captureScreen(page, 'edit-channel');
  await openApp(page, { actor, path: 'new-channel' });
  await captureScreen(page, 'new-channel');
  await findField(page, 'Channel name').fill('Media team');
  await findControl(page, 'Create channel').click();
  await captureScreen(page, 'new-channel-error');
});

test('channel details', async ({ page }) => {
  const channel = await maya.findChannel('chapter');
  const actor = await logInAs('ava.kessler@alder.example');
  await openApp(page, { actor, path: `chat/${channel.id}` });
  await captureScreen(page, 'channel-panel');
  await captureStates(page, 'channel-details', {
    actor: maya,
    path: `chat/${channel.id}/details`,
    requests: /^\/channels$/,
    emptyBody: { ...EMPTY_PAGE, profiles: [] },
  });
});

test('group and DM details', async ({ page }) => {
  const dm = await maya.findChannel('dm');
  await openApp(page, { actor: maya, path: `chat/${dm.id}/details` });
  await captureScreen(page, 'dm-details');
  const group = await maya.findChannel('group');
  await openApp(page, { actor: maya, path: `chat/${group.id}/details` });
  await captureScreen(page, 'group-details');
  await captureStates(page, 'group-add-people', {
    actor: maya,
    path: `chat/${group.id}/add-people`,
    requests: /^\/profiles$/,
    emptyBody: { ...EMPTY_PAGE, totalCount: 0 },
  });
});

test('new message', async ({ page }) => {
  await captureStates(page, 'new-message', {
    actor: maya,
    path: 'new-message',
    requests: /^\/profiles$/,
    emptyBody: { ...EMPTY_PAGE, totalCount: 0 },
  });
  await openApp(page, { actor: maya, path: 'new-message' });
  await findControl(page, 'Amara Nwosu', 'checkbox').click();
  await findControl(page, 'Andre Whitlock', 'checkbox').click();
  await captureScreen(page, 'new-message-group');
});

test('directory', async ({ page }) => {
  await captureStates(page, 'directory', {
    actor: maya,
    path: 'directory',
    requests: /^\/profiles$/,
    emptyBody: { ...EMPTY_PAGE, totalCount: 0 },
  });
  await openApp(page, { actor: maya, path: 'directory' });
  await findControl(page, 'Chapter').click();
  await captureScreen(page, 'directory-chapters');
});

test('profile', async ({ page }) => {
  await captureStates(page, 'profile', {
    actor: maya,
    path: await findProfilePath('camille'),
    requests: /^\/profiles\//,
    emptyBody: null,
  });
  await openApp(page, { actor: maya, path: await findProfilePath('imani') });
  await captureScreen(page, 'profile-friend-request');
  await openApp(page, { actor: maya, path: await findProfilePath('maximil') });
  await findControl(page, 'Profile options').click();
  await captureScreen(page, 'profile-menu');
});

test('own profile', async ({ page }) => {
  const path = `members/${maya.id}`;
  await captureStates(page, 'own-profile', {
    actor: maya,
    path,
    requests: /^\/posts$/,
  });
  await openApp(page, { actor: maya, path });
  await findControl(page, 'Edit profile').click();
  await captureScreen(page, 'edit-profile');
  const cyrus = await logInAs('cyrus.malhotra@alder.example');
  await openApp(page, { actor: cyrus, path: `members/${cyrus.id}` });
  await captureScreen(page, 'own-profile-lapsed');
});

test('friends', async ({ page }) => {
  await captureStates(page, 'friends', {
    actor: maya,
    path: 'friends',
    requests: /^\/friends$/,
  });
  await openApp(page, { actor: maya, path: 'friends/incoming' });
  await captureScreen(page, 'friends-requests');
  await findControl(page, 'Sent', 'tab').click();
  await captureScreen(page, 'friends-sent');
});

test('blocking', async ({ page }) => {
  const actor = await logInAs('owen.gallagher@tamarack.example');
  await captureStates(page, 'blocked-members', {
    actor,
    path: 'blocked',
    requests: /^\/blocks$/,
  });
  await openApp(page, { actor, path: await findProfilePath('cyrus') });
  await findControl(page, 'Message').click();
  await captureScreen(page, 'profile-blocked');
});
