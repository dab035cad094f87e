import { screen } from '@testing-library/react-native';
import { setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

const TEXT = 'Cheap essays, message me';

let chapter;
let president;
let author;
let member;
let post;

beforeEach(async () => {
  chapter = await createChapter();
  president = await createAccount(chapter, { role: 'chapter_president' });
  author = await createAccount(chapter, { name: 'Rex Tolland' });
  member = await createAccount(chapter);
  post = await author.call('POST', '/posts', { scope: 'profile', text: TEXT });
});

function reportPost(reporter, note) {
  const target = { targetType: 'post', targetId: post.id };
  return reporter.call('POST', '/reports', { ...target, reason: 'spam', note });
}

async function openQueue() {
  await renderApp({ actor: president, path: 'console/reports' });
  await screen.findByText(TEXT);
}

async function openPost() {
  await renderApp({ actor: member, path: `posts/${post.id}` });
  await screen.findByText(TEXT);
}

async function startReport() {
  await openPost();
  await pressControl(/options/i);
  await pressControl(/^Report/);
  await pressControl(/^Spam/);
}

test('acceptance 11: three reports hide a post from a fourth member and queue it', async () => {
  await openPost();

  for (let index = 0; index < 3; index += 1) {
    await reportPost(await createAccount(chapter));
  }

  await waitForAbsence(TEXT);
  screen.unmount();
  await openQueue();
  expect(screen.getByText('3 reports')).toBeOnTheScreen();
  expect(screen.getByText('Hidden for everyone')).toBeOnTheScreen();
});

test('a report hides the post from the reporter at once', async () => {
  await startReport();

  await pressControl('Send report');

  await screen.findByText('Report sent');
  await waitForAbsence(TEXT);
});

test('a report that fails keeps its note', async () => {
  await startReport();
  await fillField('Add a note (optional)', 'Third time this week');
  setAirplaneMode(true);

  await pressControl('Send report');

  await screen.findByText(
    'You’re offline. Check your connection and try again.'
  );
  expect(screen.getByDisplayValue('Third time this week')).toBeOnTheScreen();
});

test("a case shows each reporter's note", async () => {
  await reportPost(member, 'Third time this week');
  await openQueue();

  await pressControl('Rex Tolland');

  expect(await screen.findByText('Third time this week')).toBeOnTheScreen();
});

test('a dismissed case leaves the queue', async () => {
  await reportPost(member);
  await openQueue();

  await pressControl('Dismiss');
  await pressControl('Dismiss report');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a leader suspends the author with a reason', async () => {
  await reportPost(member);
  await openQueue();

  await pressControl('More actions');
  await pressControl('Remove and suspend Rex Tolland');
  await fillField('Reason they’ll see', 'Selling essays');
  await pressControl('Suspend');

  await screen.findByText('Rex Tolland is suspended');
  expect((await author.call('GET', '/me')).statusReason).toBe('Selling essays');
});

test('the reporter sees the outcome as it is decided', async () => {
  await reportPost(member);
  await renderApp({ actor: member, path: 'me/reports' });
  await screen.findByText('In review');
  const [{ id }] = (await president.call('GET', '/report-cases')).items;

  await president.call('POST', `/report-cases/${id}/decision`, {
    action: 'remove',
  });

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});
