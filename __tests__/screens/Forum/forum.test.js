import { screen, waitFor } from '@testing-library/react-native';
import {
  createChapterWithMembers,
  createThread,
} from '../../support/community';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { createAccount, createUniqueName } from '../../support/testApi';

let chapter, president, member;

beforeEach(async () => {
  ({ chapter, president, member } = await createChapterWithMembers());
});

function createStateOfficer() {
  return createAccount(chapter, { role: 'state_officer' });
}

async function openThread(actor, thread) {
  await renderApp({ actor, path: `threads/${thread.id}` });
  await screen.findByText(thread.title);
}

test('a new thread opens after it is posted', async () => {
  const title = createUniqueName('Motion ideas');
  await renderApp({ actor: member, path: 'forum' });
  await pressControl('Debate', 'radio');
  await pressControl('New thread');
  await fillField('Title', title);
  await fillField('What’s on your mind?', 'Two strong sides, please.');

  await pressControl('Post thread');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('search leaves only the matching thread', async () => {
  const [thread, otherThread] = [
    await createThread(president),
    await createThread(president),
  ];
  await renderApp({ actor: member, path: 'forum' });
  await screen.findByText(otherThread.title);

  await pressControl('Search the forum');
  await fillField('Search threads and replies', thread.title);

  await waitForAbsence(otherThread.title);
  expect(screen.getByText(thread.title)).toBeOnTheScreen();
});

test('opening a thread marks it as read', async () => {
  const thread = await createThread(president);

  await openThread(member, thread);

  await waitFor(async () =>
    expect(
      await member.call('GET', `/forum/threads/${thread.id}`)
    ).toMatchObject({ unread: false })
  );
});

test('a new thread puts a badge on the Forum shortcut', async () => {
  await renderApp({ actor: member });

  await createThread(president);

  expect(
    await screen.findByRole('button', { name: /^Forum, \d+ new$/ })
  ).toBeOnTheScreen();
});

test('a member edits their reply', async () => {
  const thread = await createThread(president);
  await member.call('POST', `/forum/threads/${thread.id}/replies`, {
    body: 'And clipbords',
  });
  await openThread(member, thread);
  await pressControl('Reply options');
  await pressControl('Edit');
  await fillField('Reply', 'And clipboards');

  await pressControl('Save');

  expect(await screen.findByText('And clipboards')).toBeOnTheScreen();
});

test('a reply to a thread with unloaded pages is shown first', async () => {
  const thread = await createThread(president);
  for (let index = 0; index < 31; index += 1) {
    await president.call('POST', `/forum/threads/${thread.id}/replies`, {
      body: `Reply ${index}`,
    });
  }
  await openThread(member, thread);
  await screen.findByText('Reply 0');
  await fillField('Write a reply', 'Late to the party');

  await pressControl('Send');

  expect(await screen.findByText('Late to the party')).toBeOnTheScreen();
});

test('a lock keeps the reply that is being typed', async () => {
  const thread = await createThread(president);
  await openThread(member, thread);
  await fillField('Write a reply', 'One more thing');

  await (
    await createStateOfficer()
  ).call('PATCH', `/forum/threads/${thread.id}/moderation`, { locked: true });

  await screen.findByText('A state officer locked this thread.');
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(
    'One more thing'
  );
});

test('a state officer locks a thread', async () => {
  await openThread(await createStateOfficer(), await createThread(member));

  await pressControl('Thread options');
  await pressControl('Lock replies');

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

test('a state officer adds a category', async () => {
  const name = createUniqueName('Grants');
  await renderApp({
    actor: await createStateOfficer(),
    path: 'forum/categories',
  });
  await pressControl('New category');
  await fillField('Name', name);

  await pressControl('Add');

  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test('deleting a category moves its thread to the chosen one', async () => {
  const officer = await createStateOfficer();
  const category = await officer.call('POST', '/forum/categories', {
    name: createUniqueName('Old'),
  });
  const thread = await createThread(member, category.id);
  await renderApp({ actor: officer, path: 'forum/categories' });
  await pressControl(new RegExp(category.name));
  await pressControl('Delete');
  await pressControl('Move to Careers');

  await pressControl('Delete');

  await waitFor(async () =>
    expect(
      await member.call('GET', `/forum/threads/${thread.id}`)
    ).toMatchObject({ category: { name: 'Careers' } })
  );
});
