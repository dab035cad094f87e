import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  createConversation,
  listNumberedTexts,
  listStoredMessages,
  sendMessages,
} from '../support/conversations';
import { createPickedFile } from '../support/fakes/mediaServices';
import { setAirplaneMode } from '../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../support/renderApp';
import {
  openMessageActions,
  renderConversation,
  sendText,
} from '../support/renderConversation';
import { uploadImage } from '../support/uploads';

let conversation;
let viewer;
let other;
let channelId;

beforeEach(async () => {
  conversation = await createConversation();
  ({ viewer, other, channelId } = conversation);
});

function waitForStoredMessage(expected) {
  return waitFor(async () =>
    expect((await listStoredMessages(other, channelId)).at(-1)).toMatchObject(
      expected
    )
  );
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('reading', () => {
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
});

describe('composer', () => {
  test('a completed mention is stored by profile id', async () => {
    await renderConversation(conversation);

    await fillField('Message', 'Thanks @noo');
    await pressControl('Noor Haddad');
    await pressControl('Send');

    await waitForStoredMessage({ text: `Thanks <@${other.id}>` });
  });

  test('a shortcode completes to its emoji', async () => {
    await renderConversation(conversation);

    await fillField('Message', 'We won :tad');
    await pressControl(':tada:');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('We won 🎉 ');
  });

  test('the picker finds a custom emoji', async () => {
    await renderConversation(conversation);

    await pressControl('Add an emoji');
    await fillField('Search emoji', 'voted');
    await pressControl('i_voted');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(':i_voted:');
  });

  test('a message past 4,000 characters cannot be sent', async () => {
    await renderConversation(conversation);

    await fillField('Message', '🎉'.repeat(4001));

    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
    expect(queryButton('Send')).toBeDisabled();
  });

  test('a picked image is sent without text', async () => {
    await renderConversation(conversation);

    await pressControl('Add a photo');
    await pressControl('Send');

    await waitForStoredMessage({ text: '', image: { width: 120, height: 80 } });
  });

  test('an unsupported file shows its reason and keeps the text', async () => {
    const { imagePicker } = await renderConversation(conversation);
    imagePicker.pickImage.mockResolvedValue(
      createPickedFile({ content: 'not an image' })
    );
    await fillField('Message', 'Look');

    await pressControl('Add a photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/JPG/i);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Look');
  });
});

describe('message actions', () => {
  test('a reply refers to the pressed message', async () => {
    const message = await other.sendMessage(channelId, 'Who has the banner?');
    await renderConversation(conversation);

    await openMessageActions('Who has the banner?');
    await pressControl('Reply');
    await sendText('I do');

    await waitForStoredMessage({ text: 'I do', replyToId: message.id });
  });

  test.each([
    [
      'link',
      () => 'https://votes.example/guide',
      'https://votes.example/guide',
    ],
    ['mention', () => `<@${viewer.id}>`, '@Sam'],
  ])('a long press on a %s opens them', async (_kind, getText, name) => {
    await other.sendMessage(channelId, getText());
    await renderConversation(conversation);

    // `fireEvent` would find the row's handler, which a phone does not do.
    await userEvent.longPress(await screen.findByRole('link', { name }));

    expect(
      await screen.findByRole('button', { name: 'Reply' })
    ).toBeOnTheScreen();
  });

  test('an edit keeps the mentions of the message', async () => {
    await viewer.sendMessage(channelId, `Hi <@${other.id}>`);
    await renderConversation(conversation);

    await openMessageActions('Hi @Noor');
    await pressControl('Edit message');
    await fillField('Message', 'Bye @Noor Haddad');
    await pressControl('Save edit');

    await waitForStoredMessage({ text: `Bye <@${other.id}>` });
  });

  test('a failed edit keeps its text', async () => {
    await viewer.sendMessage(channelId, 'Room 210');
    await renderConversation(conversation);
    await openMessageActions('Room 210');
    await pressControl('Edit message');
    await fillField('Message', 'Room 120');
    setAirplaneMode(true);

    await pressControl('Save edit');

    await screen.findByText(
      'You’re offline. Check your connection and try again.'
    );
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Room 120');
  });

  test('a moderator deletes the message of a member', async () => {
    await other.sendMessage(channelId, 'Spam');
    await renderConversation({
      ...conversation,
      viewer: conversation.president,
    });

    await openMessageActions('Spam');
    await pressControl(/Delete message/);
    await pressControl('Delete');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  test('a member cannot edit, pin or delete the message of another', async () => {
    await other.sendMessage(channelId, 'Hello');
    await renderConversation(conversation);

    await openMessageActions('Hello');

    expect(queryButton(/Edit message|Pin message|Delete message/)).toBeNull();
  });

  test('a reaction shows before the server answers', async () => {
    await other.sendMessage(channelId, 'Hello');
    await renderConversation(conversation);
    await openMessageActions('Hello');

    fireEvent.press(queryButton('React with 🎉'));

    expect(screen.getByLabelText('🎉, 1 reaction')).toBeChecked();
    await waitForStoredMessage({ reactions: [{ emoji: '🎉', count: 1 }] });
  });

  test('the reaction of another member keeps the own one selected', async () => {
    const { id: messageId } = await other.sendMessage(channelId, 'Hello');
    await viewer.sendEvents([{ type: 'react', messageId, emoji: '🎉' }]);
    await renderConversation(conversation);

    await other.sendEvents([{ type: 'react', messageId, emoji: '🎉' }]);

    expect(await screen.findByLabelText('🎉, 2 reactions')).toBeChecked();
  });

  test('a report hides the message and its quote from the reporter', async () => {
    const message = await other.sendMessage(channelId, 'Insult');
    await sendMessages(viewer, channelId, [
      { text: 'Stop', replyToId: message.id },
    ]);
    await renderConversation(conversation);
    await screen.findAllByText('Insult');

    await viewer.call('POST', '/reports', {
      targetType: 'message',
      targetId: message.id,
      reason: 'harassment',
    });

    await waitFor(() =>
      expect(screen.getAllByText('You reported this message')).toHaveLength(2)
    );
  });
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
