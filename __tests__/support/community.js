/** Creates chapters, posts and threads for tests. Jest and Playwright share it. */
const { createAccount, createChapter, createUniqueName } = require('./testApi');

async function createChapterWithMembers() {
  const chapter = await createChapter();
  const [president, member] = await Promise.all([
    createAccount(chapter, {
      name: 'Dana Whitfield',
      role: 'chapter_president',
    }),
    createAccount(chapter, { name: 'Remy Castellanos' }),
  ]);
  return { chapter, president, member };
}

function createPost(actor, text, scope = 'chapter') {
  return actor.call('POST', '/posts', { scope, text });
}

function createNote(actor, title) {
  const body = {
    title,
    meetingDate: '2027-02-04',
    body: 'The motion carried.',
  };
  return actor.call('POST', `/chapters/${actor.profile.chapterId}/notes`, body);
}

/** Every test shares the forum, so the title is unique. */
async function createThread(actor, categoryId) {
  const { items } = await actor.call('GET', '/forum/categories');
  return actor.call('POST', '/forum/threads', {
    categoryId: categoryId ?? items[0].id,
    title: createUniqueName('Tabling tips'),
    body: 'Bring a tablecloth.',
  });
}

module.exports = {
  createChapterWithMembers,
  createNote,
  createPost,
  createThread,
};
