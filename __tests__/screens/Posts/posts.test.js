import { act, screen, waitFor } from '@testing-library/react-native';
import { openScreen } from '../../../src/navigation/navigationRef';
import { createChapterWithMembers, createPost } from '../../support/community';
import { setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

const OFFLINE_MESSAGE = 'You’re offline. Check your connection and try again.';

let president, member;

beforeEach(async () => {
  ({ president, member } = await createChapterWithMembers());
});

async function openPost(actor) {
  const post = await createPost(president, 'Pizza on Thursday');
  await renderApp({ actor, path: `posts/${post.id}` });
  await screen.findByText('No comments yet');
  return post;
}

describe('editor', () => {
  test('a leader publishes news with a photo', async () => {
    await renderApp({ actor: president, path: 'posts/new?scope=chapter' });
    await fillField('What’s happening?', 'Pizza on Thursday');
    await pressControl('Photo, Choose an image');
    await screen.findByText('Change');
    await waitFor(() =>
      expect(screen.queryByLabelText('Uploading')).not.toBeOnTheScreen()
    );

    await pressControl('Post');

    await screen.findByText('Posted to chapter news');
    const { items } = await member.call('GET', '/posts?scope=chapter');
    expect(items).toMatchObject([
      { text: 'Pizza on Thursday', image: { width: 120 } },
    ]);
  });

  test('an empty post is refused beside its field', async () => {
    await renderApp({ actor: member, path: 'posts/new' });

    await pressControl('Post');

    expect(
      await screen.findByText('Write something or add a photo.')
    ).toBeOnTheScreen();
  });

  test('leaving an edited post asks first', async () => {
    await renderApp({ actor: member, path: 'posts/new' });
    await fillField('What’s happening?', 'Half a thought');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an edit shows on the post', async () => {
    await openPost(president);
    await pressControl('Post options');
    await pressControl('Edit');
    await fillField('What’s happening?', 'Pizza on Friday');

    await pressControl('Save');

    expect(await screen.findByText('Pizza on Friday')).toBeOnTheScreen();
  });

  test('the editor opens with an edit made since the post was last open', async () => {
    const post = await openPost(president);
    await pressControl('Back');
    await screen.findByRole('button', { name: 'New post' });
    await president.call('PUT', `/posts/${post.id}`, { text: 'Tacos' });
    await screen.findByText('Tacos');

    await pressControl('Post options');
    await pressControl('Edit');

    expect(
      await screen.findByLabelText('What’s happening?')
    ).toHaveDisplayValue('Tacos');
  });

  test('the editor keeps its text when the post is deleted', async () => {
    const post = await createPost(president, 'Pizza on Thursday');
    await renderApp({ actor: president, path: `posts/${post.id}/edit` });
    await fillField('What’s happening?', 'Pizza on Friday');
    await president.call('DELETE', `/posts/${post.id}`);

    await pressControl('Save');

    await screen.findByText('That’s no longer available.');
    expect(screen.getByLabelText('What’s happening?')).toHaveDisplayValue(
      'Pizza on Friday'
    );
  });

  test('the editor of another member’s post is unavailable by link', async () => {
    const post = await createPost(president, 'Pizza on Thursday');

    await renderApp({ actor: member, path: `posts/${post.id}/edit` });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('likes', () => {
  test('a like shows before the server answers', async () => {
    await openPost(member);

    await pressControl('Like, 0 likes');

    expect(
      screen.getByRole('button', { name: 'Unlike, 1 like' })
    ).toBeOnTheScreen();
  });

  test('a failed like rolls back', async () => {
    await openPost(member);
    setAirplaneMode(true);

    await pressControl('Like, 0 likes');

    await screen.findByText(OFFLINE_MESSAGE);
    expect(
      await screen.findByRole('button', { name: 'Like, 0 likes' })
    ).toBeOnTheScreen();
  });

  test('a like from another device shows without a refresh', async () => {
    const post = await openPost(member);

    await member.call('PUT', `/posts/${post.id}/like`);

    expect(
      await screen.findByRole('button', { name: 'Unlike, 1 like' })
    ).toBeOnTheScreen();
  });
});

describe('comments', () => {
  /** The list can be refetched before the response that clears the field arrives. */
  function waitForEmptyCommentField() {
    return waitFor(() =>
      expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('')
    );
  }

  test('a sent comment moves from the field to the list', async () => {
    await openPost(member);
    await fillField('Add a comment', 'Count me in');

    await pressControl('Send');

    await screen.findByText('Count me in');
    await waitForEmptyCommentField();
  });

  test('a third member’s comment raises the count of a profile post', async () => {
    const post = await createPost(president, 'Back on campus', 'profile');
    await renderApp({ actor: member, path: `posts/${post.id}` });
    await screen.findByText('No comments yet');
    const commenter = await createAccount(await createChapter());

    await commenter.call('POST', `/posts/${post.id}/comments`, {
      text: 'Welcome back',
    });

    expect(await screen.findByLabelText('1 comment')).toBeOnTheScreen();
  });

  test('a failed comment keeps its text', async () => {
    await openPost(member);
    await fillField('Add a comment', 'Count me in');
    setAirplaneMode(true);

    await pressControl('Send');

    await screen.findByText(OFFLINE_MESSAGE);
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(
      'Count me in'
    );
  });

  test('leaving an unsent second comment asks first', async () => {
    await openPost(member);
    await fillField('Add a comment', 'Count me in');
    await pressControl('Send');
    await screen.findByText('Count me in');
    await waitForEmptyCommentField();
    await fillField('Add a comment', 'And a friend');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an unsent comment is kept while another post is open', async () => {
    const otherPost = await createPost(president, 'Debate on Friday');
    await openPost(member);
    await fillField('Add a comment', 'Count me in');
    act(() => openScreen('Post', { postId: otherPost.id }));
    await screen.findByText('Debate on Friday');

    await pressControl('Back');

    expect(await screen.findByDisplayValue('Count me in')).toBeOnTheScreen();
  });

  test('a leader deletes a member’s comment', async () => {
    const post = await openPost(president);
    await member.call('POST', `/posts/${post.id}/comments`, {
      text: 'Off topic',
    });
    await pressControl('Comment options');
    await pressControl('Delete');
    await screen.findByText('Delete this comment?');

    await pressControl('Delete');

    await waitForAbsence('Off topic');
  });
});

test('an open post that is deleted becomes unavailable', async () => {
  const post = await openPost(member);

  await president.call('DELETE', `/posts/${post.id}`);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('another chapter’s post is unavailable by link', async () => {
  const post = await createPost(president, 'Pizza on Thursday');

  await renderApp({
    actor: await createAccount(await createChapter()),
    path: `posts/${post.id}`,
  });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
