const { randomUUID } = require('node:crypto');
const {
  createAccount,
  createChapter,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findText,
  openApp,
  test,
} = require('../support/app');

let chapter;
let president;
let author;
let member;
// Unique, because the forum and search are shared with other tests.
let text;

test.beforeEach(async () => {
  chapter = await createChapter();
  [president, author, member] = await Promise.all([
    createAccount(chapter, { role: 'chapter_president' }),
    createAccount(chapter),
    createAccount(chapter),
  ]);
  text = `Essays ${randomUUID().slice(0, 8)}`;
});

function fileReport(reporter, targetType, targetId) {
  const body = { targetType, targetId, reason: 'spam' };
  return reporter.call('POST', '/reports', body);
}

async function fileThreeReports(targetType, targetId) {
  for (let index = 0; index < 3; index += 1) {
    await fileReport(await createAccount(chapter), targetType, targetId);
  }
}

function createPost(actor, postText) {
  return actor.call('POST', '/posts', { scope: 'profile', text: postText });
}

async function createThread(actor, title) {
  const [{ id }] = (await actor.call('GET', '/forum/categories')).items;
  const body = { categoryId: id, title, body: 'Details' };
  return actor.call('POST', '/forum/threads', body);
}

async function sendMessage() {
  return author.sendMessage((await author.findChannel('chapter')).id, text);
}

function findAnyText(page) {
  return page.getByText(text).filter({ visible: true });
}

test('acceptance 11: three reports hide a post from a fourth member and queue it', async ({
  page,
  openDevice,
}) => {
  const post = await createPost(author, text);
  await openApp(page, { actor: member, path: `members/${author.id}` });
  await expect(findText(page, text)).toBeVisible();
  await fileReport(await createAccount(chapter), 'post', post.id);
  await fileReport(await createAccount(chapter), 'post', post.id);
  const reporterPage = await openDevice({
    actor: await createAccount(chapter),
    path: `posts/${post.id}`,
  });

  await reporterPage.getByRole('button', { name: 'options' }).click();
  await findControl(reporterPage, 'Report').click();
  await reporterPage.getByRole('button', { name: /^Spam/ }).click();
  await findControl(reporterPage, 'Send report').click();

  await expect(findText(page, text)).toBeHidden();
  await openApp(page, { actor: president, path: 'console/reports' });
  await expect(findText(page, text)).toBeVisible();
  await expect(findText(page, '3 reports')).toBeVisible();
});

// Each creates content with `text`, and resolves to its type, its id and a path that shows it.
const SCREENS = {
  async 'a conversation with a quote'() {
    const { id, channelId } = await sendMessage();
    const reply = { channelId, text: 'No', replyToId: id, clientId: 'reply' };
    await president.sendEvents([{ type: 'message.send', ...reply }]);
    return ['message', id, `chat/${channelId}`];
  },
  async 'the channel list'() {
    return ['message', (await sendMessage()).id, 'chat'];
  },
  async 'pinned messages'() {
    const { id, channelId } = await sendMessage();
    await president.sendEvents([
      { type: 'message.pin', messageId: id, pinned: true },
    ]);
    return ['message', id, `chat/${channelId}/pins`];
  },
  async 'the inbox'() {
    const { id: channelId } = await author.findChannel('chapter');
    const { id } = await author.sendMessage(
      channelId,
      `<@${member.id}> ${text}`
    );
    return ['message', id, 'notifications'];
  },
  async 'a post’s comments'() {
    const path = `posts/${(await createPost(president, 'Hello')).id}`;
    const { id } = await author.call('POST', `/${path}/comments`, { text });
    return ['comment', id, path];
  },
  async 'the forum'() {
    return ['thread', (await createThread(author, text)).id, 'forum'];
  },
  async 'a thread’s replies'() {
    const path = `threads/${(await createThread(president, 'Hello')).id}`;
    const body = { body: text };
    const { id } = await author.call('POST', `/forum/${path}/replies`, body);
    return ['reply', id, path];
  },
  async 'a profile'() {
    await author.call('PATCH', '/me', { bio: text });
    return ['profile', author.id, `members/${author.id}`];
  },
};

/** Opens the screen that shows the result of `createContent`, and resolves to its type and id. */
async function openContent(page, createContent) {
  const [targetType, targetId, path] = await createContent();
  await openApp(page, { actor: member, path });
  await expect(findAnyText(page)).not.toHaveCount(0);
  return [targetType, targetId];
}

for (const [name, createContent] of Object.entries(SCREENS)) {
  test(`a dismissed report restores its content to ${name}`, async ({
    page,
  }) => {
    const [targetType, targetId] = await openContent(page, createContent);
    await fileReport(member, targetType, targetId);
    await expect(findAnyText(page)).toHaveCount(0);

    const [{ id }] = (await president.call('GET', '/report-cases')).items;
    const decision = { action: 'dismiss' };
    await president.call('POST', `/report-cases/${id}/decision`, decision);

    await expect(findAnyText(page)).not.toHaveCount(0);
  });

  test(`three reports remove content from ${name}`, async ({ page }) => {
    const [targetType, targetId] = await openContent(page, createContent);

    await fileThreeReports(targetType, targetId);

    await expect(findAnyText(page)).toHaveCount(0);
  });
}

test('a hidden message leaves open search results', async ({ page }) => {
  const message = await sendMessage();
  await openApp(page, { actor: member, path: 'chat/search' });
  await page.getByRole('searchbox').filter({ visible: true }).fill('Essays');
  await expect(findAnyText(page)).not.toHaveCount(0);

  await fileThreeReports('message', message.id);

  await expect(findAnyText(page)).toHaveCount(0);
});
