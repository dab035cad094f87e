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

let member;
let president;

test.beforeEach(async () => {
  const chapter = await createChapter();
  president = await createAccount(chapter, {
    name: 'Maya Okafor',
    role: 'chapter_president',
  });
  member = await createAccount(chapter);
});

test('chapter news arrives in the inbox and opens its post', async ({
  page,
}) => {
  await openApp(page, { actor: member, path: 'notifications' });
  await expect(findControl(page, 'Mark all read')).toBeVisible();

  const post = await president.call('POST', '/posts', {
    scope: 'chapter',
    text: 'Pizza at 7',
  });
  await findText(page, 'Chapter news from Maya Okafor').click();

  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}$`));
});

test('reading on one device clears the bell on the other', async ({
  page,
  openDevice,
}) => {
  await openApp(page, { actor: member });
  await expect(findControl(page, 'Notifications, 1 new')).toBeVisible();
  const otherDevice = await openDevice({
    actor: member,
    path: 'notifications',
  });

  await findControl(otherDevice, 'Mark all read').click();

  await expect(findControl(page, 'Notifications')).toBeVisible();
});

test('a toggle follows to the other device', async ({ page, openDevice }) => {
  const options = { actor: member, path: 'settings/notifications' };
  await openApp(page, options);
  const otherDevice = await openDevice(options);

  await findControl(page, /^Statewide/, 'switch').click();

  await expect(
    findControl(otherDevice, /^Statewide/, 'switch')
  ).not.toBeChecked();
});
