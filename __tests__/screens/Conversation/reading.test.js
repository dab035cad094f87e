import { screen, waitFor } from '@testing-library/react-native';
import {
  createConversation,
  listNumberedTexts,
  sendMessages,
} from '../../support/conversations';
import { setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { renderConversation } from '../../support/renderConversation';
import { uploadImage } from '../../support/uploads';

let conversation;
let viewer;
let other;
let channelId;

beforeEach(async () => {
  conversation = await createConversation();
  ({ viewer, other, channelId } = conversation);
});

test('the first unread message is marked New', async () => {
  await other.sendMessage(channelId, 'Hello');

  await renderConversation(conversation);

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('a message that arrived during an outage is marked New', async () => {
  await viewer.sendMessage(channelId, 'Hello');
  await renderConversation(conversation);
  setAirplaneMode(true);
  await other.sendMessage(channelId, 'Missed');

  setAirplaneMode(false);

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('opening a conversation marks it read for every device', async () => {
  await other.sendMessage(channelId, 'Hello');

  await renderConversation(conversation);

  await waitFor(async () =>
    expect((await viewer.findChannel('chapter')).unreadCount).toBe(0)
  );
});

test('messages of a blocked member stay collapsed until shown', async () => {
  await sendMessages(other, channelId, ['One', 'Two']);
  await viewer.call('PUT', `/blocks/${other.id}`);
  await renderConversation(conversation);
  await screen.findByText('2 blocked messages');
  expect(screen.queryByText('Two')).toBeNull();

  await pressControl(/2 blocked messages/);

  expect(await screen.findByText('Two')).toBeOnTheScreen();
});

test('a live reply shows a quote that was not loaded', async () => {
  const [first] = await sendMessages(other, channelId, listNumberedTexts(55));
  await renderConversation(conversation);

  await sendMessages(other, channelId, [
    { text: 'Reply', replyToId: first.id },
  ]);

  expect(
    await screen.findByLabelText('In reply to Noor: Note 1')
  ).toBeOnTheScreen();
});

test('the state board has a notice instead of a composer', async () => {
  const { id } = await viewer.findChannel('state_board');

  await renderApp({ actor: viewer, path: `chat/${id}` });

  await screen.findByText('Only state officers can post here.');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a link to the channel of another chapter shows no messages', async () => {
  const { path } = await createConversation();

  await renderApp({ actor: viewer, path });

  expect(
    await screen.findByText('You’re not in this conversation')
  ).toBeOnTheScreen();
});

test('a deleted account becomes "Former member" in its messages and mentions', async () => {
  await other.sendMessage(channelId, 'Hello');
  await viewer.sendMessage(channelId, `<@${other.id}>`);
  await renderConversation(conversation);
  await screen.findByText('@Noor');

  await other.call('DELETE', '/me');

  await screen.findByText('@Former member');
  expect(screen.queryByText(/Noor/)).toBeNull();
});

describe('lists of messages', () => {
  test('a search match opens in its conversation, away from the latest messages', async () => {
    await sendMessages(other, channelId, [
      'Café at noon',
      ...listNumberedTexts(80),
    ]);
    await renderApp({
      actor: viewer,
      path: `chat/search?channelId=${channelId}`,
    });

    await fillField('Search for words', 'cafe');
    await pressControl(/Café at noon/);

    await screen.findByRole('button', { name: 'Jump to latest' });
    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
  });

  test('an unpinned message leaves the open list of pins', async () => {
    const { id: messageId } = await other.sendMessage(channelId, 'Room 120');
    await conversation.president.sendEvents([
      { type: 'message.pin', messageId, pinned: true },
    ]);
    await renderConversation({
      ...conversation,
      path: `chat/${channelId}/pins`,
    });
    await screen.findByText('Room 120');

    await conversation.president.sendEvents([
      { type: 'message.pin', messageId, pinned: false },
    ]);

    await waitForAbsence('Room 120');
    expect(screen.getByText('Nothing pinned yet')).toBeOnTheScreen();
  });

  test('shared images list the images of the conversation', async () => {
    await sendMessages(other, channelId, [
      'Text',
      { imageId: (await uploadImage(other)).id },
    ]);

    await renderApp({ actor: viewer, path: `chat/${channelId}/images` });

    expect(
      await screen.findAllByRole('button', { name: /^Photo, Today/ })
    ).toHaveLength(1);
  });
});
