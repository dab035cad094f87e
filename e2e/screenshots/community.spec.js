const {
  createChapterWithMembers,
} = require('../../__tests__/support/community');
const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, findField, openApp, test } = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

let president, member, officer;

test.beforeAll(async () => {
  president = await logInAs('maya.okafor@alder.example');
  member = await logInAs('sam.delgado@alder.example');
  officer = await logInAs('camille.duval@port.example');
});

async function findItemId(path, matchItem) {
  const { items } = await president.call('GET', path);
  return items.find(matchItem).id;
}

async function captureAt(page, name, actor, path) {
  await openApp(page, { actor, path });
  await captureScreen(page, name);
}

for (const [name, path, requests] of [
  ['home', '', /^\/(posts|events)$/],
  ['announcements', 'announcements', /^\/posts$/],
  ['hub-news', 'hub/news', /^\/posts$/],
  ['hub-notes', 'hub/notes', /\/notes$/],
  ['hub-resources', 'hub/resources', /\/resources$/],
  ['forum', 'forum', /^\/forum\/threads$/],
]) {
  test(name, ({ page }) =>
    captureStates(page, name, { actor: president, path, requests })
  );
}

test('home by role', async ({ page }) => {
  await captureAt(page, 'home-member', member, '');
  await captureAt(
    page,
    'home-welcome',
    (await createChapterWithMembers()).member,
    ''
  );
});

test('more', async ({ page }) => {
  await captureAt(page, 'more-member', member, 'more');
  await captureAt(page, 'more-state-officer', officer, 'more');
  await captureAt(page, 'more', president, 'more');
  await page.context().setOffline(true);
  await captureScreen(page, 'more-offline');
});

test('post', async ({ page }) => {
  const path = `posts/${await findItemId('/posts?scope=chapter', (post) => post.commentCount > 1)}`;
  await captureStates(page, 'post', {
    actor: president,
    path,
    requests: /^\/posts/,
    emptyBody: null,
  });
  await openApp(page, { actor: president, path });
  await findControl(page, 'Post options').click();
  await captureScreen(page, 'post-options');
  await captureAt(page, 'post-unavailable', president, `posts/${MISSING_ID}`);
});

test('post with an image', async ({ page }) => {
  const path = `posts/${await findItemId('/posts?scope=chapter', (post) => post.image)}`;
  await captureAt(page, 'post-empty', president, path);
  await captureAt(page, 'post-new', officer, 'posts/new?scope=state');
});

test('note', async ({ page }) => {
  const path = `notes/${await findItemId(`/chapters/${president.profile.chapterId}/notes`, Boolean)}`;
  await captureStates(page, 'note', {
    actor: president,
    path,
    requests: /^\/notes/,
    emptyBody: null,
  });
});

for (const [name, resource, getListPath] of [
  ['post-edit', 'posts', () => '/posts?scope=chapter'],
  ['note-edit', 'notes', (chapterId) => `/chapters/${chapterId}/notes`],
  [
    'resource-edit',
    'resources',
    (chapterId) => `/chapters/${chapterId}/resources`,
  ],
]) {
  test(name, async ({ page }) => {
    const id = await findItemId(
      getListPath(president.profile.chapterId),
      Boolean
    );
    await captureStates(page, name, {
      actor: president,
      path: `${resource}/${id}/edit`,
      requests: new RegExp(`^/${resource}`),
      emptyBody: null,
    });
  });
}

test('thread-edit', async ({ page }) => {
  const id = await findItemId(
    '/forum/threads',
    (thread) => thread.author?.id === officer.id
  );
  await captureStates(page, 'thread-edit', {
    actor: officer,
    path: `threads/${id}/edit`,
    requests: /^\/forum\/threads/,
    emptyBody: null,
  });
});

test('resource form', async ({ page }) => {
  await captureAt(
    page,
    'resource-new',
    president,
    `resources/new/${president.profile.chapterId}`
  );
  await findControl(page, 'Link', 'radio').click();
  await findField(page, 'Web address').fill('ask the secretary');
  await findControl(page, 'Save').click();
  await captureScreen(page, 'resource-new-errors');
});

test('hub of a state officer', async ({ page }) => {
  await captureAt(page, 'hub-roster', officer, 'hub/roster');
  await findControl(page, 'Switch chapter').click();
  await captureScreen(page, 'hub-switch');
});

test('thread', async ({ page }) => {
  const path = `threads/${await findItemId('/forum/threads', (thread) => thread.replyCount > 4)}`;
  await captureStates(page, 'thread', {
    actor: officer,
    path,
    requests: /^\/forum\/threads/,
    emptyBody: null,
  });
  await captureAt(
    page,
    'thread-empty',
    member,
    `threads/${await findItemId('/forum/threads', (thread) => thread.locked)}`
  );
  await captureAt(page, 'thread-new', member, 'threads/new');
});

test('forum search', async ({ page }) => {
  await openApp(page, { actor: officer, path: 'forum' });
  await findControl(page, 'Search the forum').click();
  await findField(page, 'Search threads and replies').fill('stipend');
  await captureScreen(page, 'forum-search');
});

test('forum categories', ({ page }) =>
  captureStates(page, 'forum-categories', {
    actor: officer,
    path: 'forum/categories',
    requests: /^\/forum\/categories$/,
    emptyBody: null,
  }));

test('new item forms offline', async ({ page }) => {
  const { chapterId } = president.profile;
  for (const [name, path] of [
    ['post-new', 'posts/new?scope=chapter'],
    ['note-new', `notes/new/${chapterId}`],
    ['resource-new', `resources/new/${chapterId}`],
    ['thread-new', 'threads/new'],
  ]) {
    await captureAt(page, `${name}-president`, president, path);
    await page.context().setOffline(true);
    await captureScreen(page, `${name}-offline`);
    await page.context().setOffline(false);
  }
});
