import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  createConversation,
  listStoredMessages,
  sendMessages,
} from '../../support/conversations';
import { createPickedFile } from '../../support/fakes/pickedFile';
import { setAirplaneMode } from '../../support/network';
import { fillField, pressControl } from '../../support/renderApp';
import {
  openMessageActions,
  renderConversation,
  sendText,
} from '../../support/renderConversation';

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
      expect(screen.queryAllByText('You reported this message').length).toBe(2)
    );
  });
});
