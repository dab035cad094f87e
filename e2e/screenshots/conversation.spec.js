const {
  createConversation,
  listNumberedTexts,
  sendMessages,
} = require('../../__tests__/support/conversations');
const { logInAs } = require('../../__tests__/support/testApi');
const { createPng } = require('../../__tests__/support/uploads');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');
const { openMessageActions, sendText } = require('../support/messages');

const EMPTY_LIST = {
  items: [],
  nextCursor: null,
  quotedMessages: [],
  profiles: [],
  viewerStates: [],
};

async function findDemoChannel(name, email = 'maya.okafor@alder.example') {
  const actor = await logInAs(email);
  const { items } = await actor.call('GET', '/channels');
  return {
    actor,
    path: `chat/${items.find((channel) => channel.name === name).id}`,
  };
}

test('conversation', async ({ page, context }) => {
  await openApp(page, await findDemoChannel('alder-general'));
  await captureScreen(page, 'conversation');
  await openMessageActions(page, 'I’ll bring the extension cord');
  await captureScreen(page, 'conversation-actions');
  await findControl(page, 'More reactions').click();
  await captureScreen(page, 'conversation-emoji');
  await page.keyboard.press('Escape');
  await openMessageActions(page, 'I’ll bring the extension cord');
  await findControl(page, 'Reply').last().click();
  await findField(page, 'Message').fill('Thanks @');
  await captureScreen(page, 'conversation-mention');
  await findControl(page, 'Cancel reply').click();
  await context.setOffline(true);
  await sendText(page, 'Of course, it’s behind the door.');
  await captureScreen(page, 'conversation-waiting');
});

test('reactions and editing', async ({ page }) => {
  const { viewer, other, channelId, path } = await createConversation();
  const message = await viewer.sendMessage(channelId, 'Room 210 at seven');
  await other.sendEvents([
    { type: 'react', messageId: message.id, emoji: '👍', active: true },
  ]);
  await openApp(page, { actor: viewer, path });
  await openMessageActions(page, message.text);
  await findControl(page, 'See who reacted').click();
  await captureScreen(page, 'conversation-reactors');
  await openApp(page, { actor: viewer, path });
  await openMessageActions(page, message.text);
  await findControl(page, /^Edit/).click();
  await captureScreen(page, 'conversation-edit');
  await openApp(page, { actor: viewer, path: `chat/${message.id}` });
  await captureScreen(page, 'conversation-unavailable');
});

test('conversation with images', async ({ page }) => {
  await openApp(page, await findDemoChannel('the-commons'));
  const chooser = page.waitForEvent('filechooser');
  await findControl(page, 'Add a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: createPng() });
  await expect(findText(page, 'Photo ready to send')).toBeVisible();
  await captureScreen(page, 'conversation-images');
});

test('read-only conversation', async ({ page }) => {
  await captureStates(page, 'conversation-state-board', {
    ...(await findDemoChannel('state-board', 'sam.delgado@alder.example')),
    requests: /\/messages$/,
    emptyBody: { ...EMPTY_LIST, revision: 1000, lastSequence: 0 },
  });
});

test('withheld and refused messages', async ({ page }) => {
  const { viewer, other, president, channelId, path } =
    await createConversation();
  await sendMessages(president, channelId, listNumberedTexts(20));
  await sendMessages(other, channelId, ['One', 'Two']);
  const [deleted, edited] = await sendMessages(president, channelId, [
    'Deleted',
    'Room 210',
    '🎉 :rostrum:',
  ]);
  await president.sendEvents([
    { type: 'message.delete', messageId: deleted.id },
    {
      type: 'message.edit',
      messageId: edited.id,
      text: 'Room 120, see https://alder.example/map',
    },
  ]);
  await viewer.call('PUT', `/blocks/${other.id}`);
  await openApp(page, { actor: viewer, path });
  await captureScreen(page, 'conversation-withheld');

  const dm = await other.call('POST', '/direct-messages', {
    profileId: president.id,
  });
  await president.call('PUT', `/blocks/${other.id}`);
  await openApp(page, { actor: other, path: `chat/${dm.id}` });
  await sendText(page, 'Are you coming tonight?');
  await expect(findControl(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'conversation-refused');
});

test('refused messages in the channel list', async ({ page, context }) => {
  const { viewer, other, president } = await createConversation();
  const group = await other.call('POST', '/groups', {
    name: 'Carpool',
    profileIds: [viewer.id, president.id],
  });
  await openApp(page, { actor: viewer, path: `chat/${group.id}` });
  await expect(page.getByText('The floor is yours')).toBeVisible();
  await context.setOffline(true);
  await sendText(page, 'I can drive on Saturday');
  await other.call('DELETE', `/groups/${group.id}/members/${viewer.id}`);
  await context.setOffline(false);
  await openApp(page, { path: 'chat' });
  await expect(page.getByText(/no longer in that conversation/)).toBeVisible();
  await captureScreen(page, 'chat-undeliverable');
});

test('message search', async ({ page }) => {
  await openApp(page, {
    actor: await logInAs('maya.okafor@alder.example'),
    path: 'chat/search',
  });
  await captureScreen(page, 'message-search');
  await page.getByRole('searchbox', { name: 'Search for words' }).fill('thurs');
  await expect(page.getByText('#debate-committee')).toBeVisible();
  await captureScreen(page, 'message-search-results');
  await page.getByRole('searchbox', { name: 'Search for words' }).fill('zzz');
  await expect(page.getByText(/zzz/)).toBeVisible();
  await captureScreen(page, 'message-search-empty');
  await page.route(
    (url) => url.searchParams.get('query') === 'quad',
    (route) => route.fulfill({ status: 500, json: { code: 'server_error' } })
  );
  await page.getByRole('searchbox', { name: 'Search for words' }).fill('quad');
  await expect(findControl(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'message-search-error');
});

for (const [name, channelName, resource] of [
  ['pinned-messages', 'alder-general', 'pins'],
  ['shared-images', 'the-commons', 'images'],
]) {
  test(name, async ({ page }) => {
    const { actor, path } = await findDemoChannel(channelName);
    await captureStates(page, name, {
      actor,
      path: `${path}/${resource}`,
      requests: new RegExp(`/${resource}$`),
      emptyBody: EMPTY_LIST,
    });
  });
}
