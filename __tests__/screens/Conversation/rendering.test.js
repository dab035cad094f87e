import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import MessageBody from '../../../src/components/Messages/MessageBody';
import { buildMessageRows } from '../../../src/utils/messageRows';
import {
  createConversation,
  listNumberedTexts,
  sendMessages,
} from '../../support/conversations';
import { fillField } from '../../support/renderApp';
import { renderConversation } from '../../support/renderConversation';

// A row renders its body each time, so the calls of this component count the renders of rows.
jest.mock('../../../src/components/Messages/MessageBody', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../../src/components/Messages/MessageBody').default
  ),
}));
jest.mock('../../../src/utils/messageRows', () => ({
  buildMessageRows: jest.fn(
    jest.requireActual('../../../src/utils/messageRows').buildMessageRows
  ),
}));

let conversation;
let messages;

function listRenderedTexts() {
  return MessageBody.mock.calls.map(([{ message }]) => message.text);
}

beforeEach(async () => {
  conversation = await createConversation();
  const { viewer, other, channelId } = conversation;
  messages = await sendMessages(other, channelId, listNumberedTexts(5));
  await renderConversation(conversation);
  await screen.findByText('Note 5');
  await waitFor(async () =>
    expect((await viewer.findChannel('chapter')).unreadCount).toBe(0)
  );
  await act(async () => {});
  jest.clearAllMocks();
});

test('typing renders neither the list nor a row', () => {
  for (const text of ['H', 'He', 'Hello']) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
  }

  expect(buildMessageRows).not.toHaveBeenCalled();
  expect(listRenderedTexts()).toEqual([]);
});

test('a sent message is rendered by the press itself', async () => {
  await fillField('Message', 'Hello');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(listRenderedTexts()).toEqual(['Hello']);
});

test('an incoming message renders only its own row', async () => {
  await conversation.other.sendMessage(conversation.channelId, 'Incoming');

  await screen.findByText('Incoming');

  expect(listRenderedTexts()).toEqual(['Incoming']);
});

test('an edit renders only the edited row', async () => {
  await conversation.other.sendEvents([
    { type: 'message.edit', messageId: messages[2].id, text: 'Edited' },
  ]);

  await screen.findByText(/^Edited/);

  expect(listRenderedTexts()).toEqual(['Edited']);
});
