const { sendMessages } = require('../../__tests__/support/conversations');
const { enterMeeting } = require('../../__tests__/support/meetings');
const {
  createAccount,
  createChapter,
  createUniqueName,
} = require('../../__tests__/support/testApi');
const { findControl, openApp, test } = require('../support/app');
const { captureScreen } = require('../support/capture');

const TITLE =
  'Emergency joint session on the proposed intercollegiate transportation reimbursement and delegate housing amendments';
const PARAGRAPH =
  'The committee heard from eleven speakers before voting to send the amended proposal back to the chapters, with a request for written comments before the convention.';
const URL_TEXT =
  'https://documents.campusvotes.example/committees/transportation/reimbursement-amendments-final-revised';
const TEXT = `${PARAGRAPH} ${URL_TEXT}\n\n${PARAGRAPH} ${PARAGRAPH}`;

let chapter, president, officer, member;

test.beforeAll(async () => {
  chapter = await createChapter(
    createUniqueName('Western Lakeshore Polytechnic and Agricultural')
  );
  [president, officer, member] = await Promise.all(
    [
      [
        'Wilhelmina-Evangeline Oyelaran-Rutherford y Santangelo',
        'chapter_president',
      ],
      [
        'Venkatanarasimharajuvaripeta Subramaniam-Fitzgerald',
        'chapter_officer',
      ],
      ['Zacharias Bartholomew Wolfeschlegelsteinhausen III', 'member'],
    ].map(([name, role]) =>
      createAccount(chapter, { name, role, bio: PARAGRAPH })
    )
  );
});

async function capturePaths(page, actor, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openApp(page, { actor, path });
    await captureScreen(page, `long-${name}`);
  }
}

test('long text in the account screens', async ({ page }) => {
  const { name } = member.profile;
  const applicant = await createAccount(chapter, {
    name,
    bio: PARAGRAPH,
    status: 'pending',
  });
  const rejectedApplicant = await createAccount(chapter, {
    name,
    status: 'rejected',
    statusReason: PARAGRAPH,
  });
  await capturePaths(page, applicant, { pending: '' });
  await capturePaths(page, rejectedApplicant, { rejected: '' });
  await capturePaths(page, president, {
    applicants: 'console/applicants',
    more: 'more',
    settings: 'settings',
  });
});

test('long text in posts and the hub', async ({ page }) => {
  const post = await officer.call('POST', '/posts', {
    scope: 'chapter',
    text: TEXT,
  });
  await member.call('POST', `/posts/${post.id}/comments`, { text: TEXT });
  const note = await officer.call('POST', `/chapters/${chapter.id}/notes`, {
    title: TITLE,
    meetingDate: '2026-02-04',
    body: TEXT,
  });
  await officer.call('POST', `/chapters/${chapter.id}/resources`, {
    title: TITLE,
    linkUrl: URL_TEXT,
  });
  await capturePaths(page, president, {
    'home': '',
    'post': `posts/${post.id}`,
    'hub-notes': 'hub/notes',
    'note': `notes/${note.id}`,
    'hub-resources': 'hub/resources',
  });
});

test('long text in the forum', async ({ page }) => {
  const { items } = await officer.call('GET', '/forum/categories');
  const thread = await officer.call('POST', '/forum/threads', {
    categoryId: items[0].id,
    title: TITLE,
    body: TEXT,
  });
  await capturePaths(page, president, {
    forum: 'forum',
    thread: `threads/${thread.id}`,
  });
  // Other captures show the same forum.
  await officer.call('DELETE', `/forum/threads/${thread.id}`);
});

test('long text in chat', async ({ page }) => {
  const channel = await president.call('POST', '/channels', {
    name: 'transportation-reimbursement-amendments',
    description: PARAGRAPH,
    chapterId: chapter.id,
  });
  const group = await president.call('POST', '/groups', {
    profileIds: [officer.id, member.id],
  });
  const [message] = await sendMessages(officer, group.id, [TEXT]);
  await sendMessages(member, group.id, [
    { text: PARAGRAPH, replyToId: message.id },
  ]);
  await officer.sendEvents([
    { type: 'message.pin', messageId: message.id, pinned: true },
  ]);
  await capturePaths(page, president, {
    'chat': 'chat',
    'notifications': 'notifications',
    'conversation': `chat/${group.id}`,
    'channel': `chat/${channel.id}`,
    'channel-details': `chat/${channel.id}/details`,
    'group-details': `chat/${group.id}/details`,
    'pinned-messages': `chat/${group.id}/pins`,
  });
  await enterMeeting(officer, group.id, { sessionName: TITLE.slice(0, 60) });
  await capturePaths(page, president, {
    'meeting-lobby': `meeting/${group.id}`,
    'meeting-live': `chat/${group.id}`,
  });
});

test('long text in member screens', async ({ page }) => {
  await officer.call('POST', `/friends/${president.id}`);
  await capturePaths(page, president, {
    directory: `directory?chapterId=${chapter.id}`,
    friends: 'friends/incoming',
    profile: `members/${officer.id}`,
  });
  await findControl(page, 'Profile options').click();
  await findControl(page, 'Block').click();
  await captureScreen(page, 'long-dialog');
});
