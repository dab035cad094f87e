const {
  createChapterWithMembers,
  createPost,
} = require('../../__tests__/support/community');
const {
  expect,
  findControl,
  findText,
  openApp,
  test,
} = require('../support/app');

test('another member’s like reaches an open profile post and its feed', async ({
  page,
}) => {
  const { president, member } = await createChapterWithMembers();
  const post = await createPost(president, 'First tabling', 'profile');
  await openApp(page, { actor: member, path: `members/${president.id}` });
  await findText(page, 'First tabling').click();
  await expect(findText(page, 'No comments yet')).toBeVisible();

  await president.call('PUT', `/posts/${post.id}/like`);

  await expect(findControl(page, 'Like, 1 like')).toBeVisible();
  await findControl(page, 'Back').click();
  await expect(findControl(page, 'Add friend')).toBeVisible();
  await expect(findControl(page, 'Like, 1 like')).toBeVisible();
});
