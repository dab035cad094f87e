const {
  createConversation,
  listNumberedTexts,
  listStoredMessages,
  listStoredTexts,
  sendMessages,
} = require('../../__tests__/support/conversations');
const { createPng } = require('../../__tests__/support/uploads');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const {
  findMessage,
  isLaptop,
  openMessageActions,
  sendText,
} = require('../support/messages');

let viewer;
let other;
let channelId;
let path;

test.beforeEach(async () => {
  ({ viewer, other, channelId, path } = await createConversation());
});

/** Resolves once the result is painted, so that a slow machine cannot scroll past a message. */
async function scrollMessages(page, deltaY) {
  await page.getByLabel('Messages', { exact: true }).hover();
  await page.mouse.wheel(0, deltaY);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function scrollUntilVisible(page, text, deltaY) {
  await expect(async () => {
    await scrollMessages(page, deltaY);
    await expect(findMessage(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance 10: a message sent offline waits, then is delivered once', async ({
  page,
  context,
}) => {
  await openApp(page, { actor: viewer, path });
  await expect(findText(page, 'The floor is yours')).toBeVisible();
  await context.setOffline(true);

  await sendText(page, 'On my way');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  expect(await listStoredTexts(other, channelId)).toEqual([]);
  await context.setOffline(false);

  await expect(findText(page, 'Waiting to send')).toBeHidden();
  await expect
    .poll(() => listStoredTexts(other, channelId))
    .toEqual(['On my way']);
  await expect(findMessage(page, 'On my way')).toHaveCount(1);
});

test('reading on one device clears the badge on the other', async ({
  page,
  openDevice,
}) => {
  await other.sendMessage(channelId, 'Hello');
  await openApp(page, { actor: viewer, path: 'chat' });
  const unreadRow = page.getByRole('button', { name: /birch-general.*1 new/ });
  await expect(unreadRow).toBeVisible();

  await openDevice({ actor: viewer, path });

  await expect(unreadRow).toBeHidden();
});

test('deleting the last unread message drops the badge on both devices', async ({
  page,
  openDevice,
}) => {
  const { id: messageId } = await other.sendMessage(channelId, 'Hello');
  await openApp(page, { actor: viewer, path: 'chat' });
  const pages = [page, await openDevice({ actor: viewer, path: 'chat' })];
  const unreadRows = pages.map((device) =>
    device.getByRole('button', { name: /birch-general.*1 new/ })
  );
  await Promise.all(unreadRows.map((row) => expect(row).toBeVisible()));

  await other.sendEvents([{ type: 'message.delete', messageId }]);

  await Promise.all(unreadRows.map((row) => expect(row).toBeHidden()));
});

test('the newest message stays in view as messages arrive and the composer grows', async ({
  page,
}) => {
  await sendMessages(other, channelId, listNumberedTexts(60));
  await openApp(page, { actor: viewer, path });
  await expect(findMessage(page, 'Note 60')).toBeInViewport();

  await sendMessages(other, channelId, listNumberedTexts(15, 'Live'));
  await findField(page, 'Message').fill('One\nTwo\nThree\nFour');

  await expect(findMessage(page, 'Live 15')).toBeInViewport({ ratio: 1 });
});

test('an incoming message does not move a member who scrolled up', async ({
  page,
}) => {
  await sendMessages(other, channelId, listNumberedTexts(80));
  const socketOpening = page.waitForEvent('websocket');
  await openApp(page, { actor: viewer, path });
  await scrollUntilVisible(page, 'Note 35', -300);
  const delivery = (await socketOpening).waitForEvent(
    'framereceived',
    ({ payload }) => payload.includes('Incoming')
  );

  await other.sendMessage(channelId, 'Incoming');
  await delivery;

  await expect(findMessage(page, 'Note 35')).toBeInViewport();
  await findControl(page, 'Jump to latest').click();
  await expect(findMessage(page, 'Incoming')).toBeInViewport();
});

test('scrolling up loads older pages back to the first message', async ({
  page,
}) => {
  await sendMessages(other, channelId, listNumberedTexts(120));
  await openApp(page, { actor: viewer, path });

  await scrollUntilVisible(page, 'Note 1', -500);

  await expect(findMessage(page, 'Note 2')).toHaveCount(1);
});

test('an older page does not move the messages in view', async ({ page }) => {
  await sendMessages(other, channelId, listNumberedTexts(90));
  const heldRoute = new Promise((resolve) =>
    page.route(/messages\?cursor=/, resolve)
  );
  await openApp(page, { actor: viewer, path });
  await scrollUntilVisible(page, 'Note 41', -500);

  await (await heldRoute).continue();

  await expect(findMessage(page, 'Note 40')).toBeAttached();
  await expect(findMessage(page, 'Note 45')).toBeInViewport();
});

test('catching up after an outage keeps an older page in view', async ({
  page,
  context,
}) => {
  await sendMessages(other, channelId, listNumberedTexts(120));
  await openApp(page, { actor: viewer, path });
  await scrollUntilVisible(page, 'Note 1', -500);
  await context.setOffline(true);
  await expect(findText(page, 'You’re offline')).toBeVisible();
  await other.sendMessage(channelId, 'Missed');
  const restoredPage = page.waitForResponse(/messages\?around=/);

  await context.setOffline(false);

  await restoredPage;
  await expect(findMessage(page, 'Note 2')).toBeInViewport();
});

test('a quote leads to a message pages back, and scrolling leads on to the latest', async ({
  page,
}) => {
  const messages = await sendMessages(other, channelId, listNumberedTexts(160));
  await sendMessages(other, channelId, [
    { text: 'About that', replyToId: messages[39].id },
  ]);
  await openApp(page, { actor: viewer, path });

  await findControl(page, 'In reply to Noor: Note 40').click();

  await expect(findMessage(page, 'Note 41')).toBeInViewport();
  await scrollUntilVisible(page, 'About that', 500);
  await expect(findControl(page, 'Jump to latest')).toBeHidden();
});

test('a link opens the conversation at its message', async ({ page }) => {
  const messages = await sendMessages(other, channelId, listNumberedTexts(120));

  await openApp(page, {
    actor: viewer,
    path: `${path}?messageId=${messages[29].id}`,
  });

  await expect(findMessage(page, 'Note 30')).toBeInViewport();
});

test('the unread button leads to the first unread message', async ({
  page,
}) => {
  await sendMessages(other, channelId, listNumberedTexts(70));
  await openApp(page, { actor: viewer, path });

  await findControl(page, '70 new messages').click();

  await expect(findMessage(page, 'New')).toBeInViewport();
});

test('there is no unread button when the first unread message is in view', async ({
  page,
}) => {
  await sendMessages(other, channelId, listNumberedTexts(10));

  await openApp(page, { actor: viewer, path });

  await expect(findMessage(page, 'New')).toBeInViewport();
  expect(await findControl(page, '10 new messages').count()).toBe(0);
});

test('a reaction from the picker reaches another member', async ({
  page,
  openDevice,
}) => {
  await other.sendMessage(channelId, 'We won');
  const otherPage = await openDevice({ actor: other, path });
  await openApp(page, { actor: viewer, path });

  await openMessageActions(page, 'We won');
  await findControl(page, 'More reactions').click();
  await findField(page, 'Search emoji').fill('trophy');
  await findControl(page, 'trophy').click();

  await expect(otherPage.getByLabel(/🏆.*1 reaction/)).toBeVisible();
});

test.describe('with a keyboard', () => {
  test.beforeEach(async ({ page }) => {
    test.skip(!isLaptop(page), 'A phone has no shortcuts');
    await openApp(page, { actor: viewer, path });
    await expect(findField(page, 'Message')).toBeFocused();
  });

  test('Enter sends and Shift+Enter adds a line', async ({ page }) => {
    await page.keyboard.type('One');
    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type('Two');
    await page.keyboard.press('Enter');

    await expect
      .poll(() => listStoredTexts(other, channelId))
      .toEqual(['One\nTwo']);
  });

  test('Enter completes a mention in the middle of the text', async ({
    page,
  }) => {
    await page.keyboard.type('look');
    await page.keyboard.press('Home');
    await page.keyboard.type('@noo');
    await expect(
      page.getByRole('group', { name: 'Suggestions' })
    ).toBeVisible();
    await page.keyboard.press('Enter');
    await page.keyboard.type('please ');
    await page.keyboard.press('Enter');

    await expect
      .poll(() => listStoredTexts(other, channelId))
      .toEqual([`<@${other.id}> please look`]);
  });

  test('a pasted image is attached', async ({ page }) => {
    await findField(page, 'Message').evaluate(
      (input, bytes) => {
        const clipboardData = new DataTransfer();
        clipboardData.items.add(
          new File([new Uint8Array(bytes)], 'pasted.png', { type: 'image/png' })
        );
        input.dispatchEvent(
          new ClipboardEvent('paste', { clipboardData, bubbles: true })
        );
      },
      [...createPng()]
    );
    await findControl(page, 'Send').click();

    await expect
      .poll(() => listStoredMessages(other, channelId))
      .toMatchObject([{ image: { width: 120 } }]);
  });
});
