const {
  createChapterWithMembers,
  createPost,
  createThread,
} = require('../../__tests__/support/community');
const { createUniqueName } = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const { chooseFile } = require('../support/files');

let president, member;

test.beforeEach(async () => {
  ({ president, member } = await createChapterWithMembers());
});

test('a leader’s post reaches a member’s open Home', async ({
  page,
  openDevice,
}) => {
  const memberPage = await openDevice({ actor: member });
  await openApp(page, { actor: president });
  await findControl(page, 'New post').click();
  await findField(page, 'What’s happening?').fill('Pizza on Thursday');

  await findControl(page, 'Post').click();

  await expect(findText(memberPage, 'Pizza on Thursday')).toBeVisible();
});

test('a like shows on the member’s other device', async ({
  page,
  openDevice,
}) => {
  const post = await createPost(president, 'Pizza on Thursday');
  const otherPage = await openDevice({
    actor: member,
    path: `posts/${post.id}`,
  });
  await openApp(page, { actor: member });

  await findControl(page, 'Like, 0 likes').click();

  await expect(findControl(otherPage, 'Unlike, 1 like')).toBeVisible();
});

test('a comment is counted in the feed after going back', async ({ page }) => {
  await createPost(president, 'Pizza on Thursday');
  await openApp(page, { actor: member });
  await findText(page, 'Pizza on Thursday').click();
  await findField(page, 'Add a comment').fill('Count me in');
  await findControl(page, 'Send').click();
  await expect(findControl(page, 'Comment options')).toBeVisible();
  await expect(findField(page, 'Add a comment')).toHaveValue('');

  await findControl(page, 'Back').click();

  await expect(findControl(page, '1 comment')).toBeEnabled();
});

test('scrolling the news loads the next page', async ({ page }) => {
  for (let index = 0; index < 32; index += 1) {
    await createPost(president, `Update ${index}`);
  }
  await openApp(page, { actor: member, path: 'hub/news' });
  await findText(page, 'Update 30').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(findText(page, 'Update 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a leader’s PDF reaches a member’s open Resources', async ({
  page,
  openDevice,
}) => {
  const memberPage = await openDevice({ actor: member, path: 'hub/resources' });
  await openApp(page, { actor: president, path: 'hub/resources' });
  await findControl(page, 'New resource').click();
  await findField(page, 'Title').fill('Chapter bylaws');
  await chooseFile(findControl(page, 'Choose a file'), {
    name: 'bylaws.pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(findText(page, 'PDF · 1 KB')).toBeVisible();

  await findControl(page, 'Save').click();

  await expect(findText(memberPage, 'Chapter bylaws')).toBeVisible();
});

test('a reply reaches the author of a new thread', async ({
  page,
  openDevice,
}) => {
  const title = createUniqueName('Motion ideas');
  await openApp(page, { actor: president, path: 'forum' });
  await findControl(page, 'New thread').click();
  await findControl(page, 'Category').click();
  await findControl(page, 'Debate', 'radio').click();
  await findField(page, 'Title').fill(title);
  await findField(page, 'What’s on your mind?').fill(
    'Two strong sides, please.'
  );
  await findControl(page, 'Post thread').click();
  const memberPage = await openDevice({ actor: member, path: 'forum' });
  await findText(memberPage, title).click();
  await findField(memberPage, 'Write a reply').fill('Compulsory voting');

  await findControl(memberPage, 'Send').click();

  await expect(findText(page, 'Compulsory voting')).toBeVisible();
});

test('a reported thread leaves the reporter’s forum', async ({ page }) => {
  const thread = await createThread(president);
  await openApp(page, { actor: member, path: 'forum' });
  await findText(page, thread.title).click();
  await findControl(page, 'Thread options').click();
  await findControl(page, 'Report').click();
  await page.getByRole('button', { name: /^Spam/ }).click();

  await findControl(page, 'Send report').click();

  await expect(findControl(page, 'New thread')).toBeVisible();
  await expect(findText(page, thread.title)).toHaveCount(0);
});

test('a reply below the fold is scrolled into view', async ({ page }) => {
  const thread = await createThread(president);
  for (let index = 0; index < 15; index += 1) {
    await president.call('POST', `/forum/threads/${thread.id}/replies`, {
      body: `Reply ${index}`,
    });
  }
  await openApp(page, { actor: member, path: `threads/${thread.id}` });
  await findField(page, 'Write a reply').fill('Late to the party');

  await findControl(page, 'Send').click();

  await expect(findField(page, 'Write a reply')).toHaveValue('');
  await expect(findText(page, 'Late to the party')).toBeInViewport();
});
