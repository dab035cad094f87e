import { act, screen, waitFor } from '@testing-library/react-native';
import { openScreen } from '../../../src/navigation/navigationRef';
import {
  CONNECTED_EVENT,
  subscribeToEvent,
} from '../../../src/realtime/events';
import { queueMessage } from '../../../src/realtime/outboxSender';
import SocketConnection from '../../../src/realtime/SocketConnection';
import {
  useOutboxStore,
  waitForOutboxStorage,
} from '../../../src/stores/outbox';
import { endSession } from '../../../src/stores/session';
import { readQueue } from '../../../src/utils/accountStorage';
import {
  createConversation,
  listNumberedTexts,
  listStoredTexts,
} from '../../support/conversations';
import { dropSockets, setAirplaneMode } from '../../support/network';
import { pressControl, waitForAbsence } from '../../support/renderApp';
import {
  renderConversation,
  restartAtConversation,
  sendText,
  waitForCache,
  waitForEmptyOutbox,
} from '../../support/renderConversation';

let conversation;
let viewer;
let other;
let channelId;

beforeEach(async () => {
  conversation = await createConversation();
  ({ viewer, other, channelId } = conversation);
});

afterEach(() => jest.restoreAllMocks());

test('acceptance 10: a message sent in airplane mode waits, then is delivered once', async () => {
  await renderConversation(conversation);
  setAirplaneMode(true);

  await sendText('On my way');
  await screen.findByText('Waiting to send');
  setAirplaneMode(false);

  await waitForEmptyOutbox();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(await listStoredTexts(other, channelId)).toEqual(['On my way']);
});

test('a waiting message survives a restart', async () => {
  await renderConversation(conversation);
  await waitForCache(conversation);
  setAirplaneMode(true);
  await sendText('On my way');

  await restartAtConversation(conversation);
  await screen.findByText('Waiting to send');
  setAirplaneMode(false);

  await waitForEmptyOutbox();
  expect(await listStoredTexts(other, channelId)).toEqual(['On my way']);
});

test('a resend after a lost acknowledgement gives one message and one row', async () => {
  await renderConversation(conversation);
  jest
    .spyOn(SocketConnection.prototype, 'handleFrame')
    .mockImplementation(() => {});
  await sendText('Once');
  await waitFor(async () =>
    expect(await listStoredTexts(other, channelId)).toEqual(['Once'])
  );

  dropSockets();
  jest.restoreAllMocks();

  await waitForEmptyOutbox();
  expect(screen.getAllByText('Once')).toHaveLength(1);
  expect(await listStoredTexts(other, channelId)).toEqual(['Once']);
});

test('ten queued messages and one typed as the socket opens are delivered in order', async () => {
  const texts = listNumberedTexts(11);
  await renderConversation(conversation);
  setAirplaneMode(true);
  act(() =>
    texts.slice(0, 10).forEach((text) => queueMessage({ channelId, text }))
  );
  const unsubscribe = subscribeToEvent(CONNECTED_EVENT, () => {
    unsubscribe();
    queueMessage({ channelId, text: texts[10] });
  });

  setAirplaneMode(false);

  await waitForEmptyOutbox();
  expect(await listStoredTexts(other, channelId)).toEqual(texts);
});

test('a server error delays a message without reordering it', async () => {
  await renderConversation(conversation);
  const { sendRequest } = SocketConnection.prototype;
  let hasFailed = false;
  jest
    .spyOn(SocketConnection.prototype, 'sendRequest')
    .mockImplementation(function failFirstSend(type, fields) {
      if (type === 'message.send' && !hasFailed) {
        hasFailed = true;
        return Promise.reject({ code: 'server_error' });
      }
      return sendRequest.call(this, type, fields);
    });

  act(() =>
    ['First', 'Second'].forEach((text) => queueMessage({ channelId, text }))
  );

  await waitForEmptyOutbox();
  expect(await listStoredTexts(other, channelId)).toEqual(['First', 'Second']);
});

test('the next account neither sees nor sends the messages that another queued', async () => {
  await renderConversation(conversation);
  setAirplaneMode(true);
  await sendText('Private');
  await waitForOutboxStorage();
  await act(() => endSession(viewer.token));
  screen.unmount();
  setAirplaneMode(false);

  await renderConversation({ ...conversation, viewer: other });
  await sendText('Hello');

  await waitForEmptyOutbox();
  expect(await listStoredTexts(other, channelId)).toEqual(['Hello']);
});

describe('a refused message', () => {
  let dm;

  beforeEach(async () => {
    dm = await viewer.call('POST', '/direct-messages', { profileId: other.id });
    await other.call('PUT', `/blocks/${viewer.id}`);
    await renderConversation({
      viewer,
      channelId: dm.id,
      path: `chat/${dm.id}`,
    });
    await sendText('Are you there?');
    await screen.findByRole('button', { name: 'Discard' });
  });

  test('does not hold back later messages', async () => {
    act(() => queueMessage({ channelId, text: 'Later' }));

    await waitFor(async () =>
      expect(await listStoredTexts(other, channelId)).toEqual(['Later'])
    );
  });

  test('is delivered by Retry once the reason is gone', async () => {
    await other.call('DELETE', `/blocks/${viewer.id}`);

    await pressControl('Retry');

    await waitForEmptyOutbox();
    expect(await listStoredTexts(other, dm.id)).toEqual(['Are you there?']);
  });

  test('lists and marks a DM that has no other message', async () => {
    act(() => openScreen('Chat'));

    expect(
      await screen.findByText('Not sent: Are you there?')
    ).toBeOnTheScreen();
  });

  test('leaves the device with Discard', async () => {
    await pressControl('Discard');

    await waitForAbsence('Are you there?');
    await waitForOutboxStorage();
    expect(await readQueue(viewer.id, 'messages')).toEqual([]);
  });
});

test('a message refused after removal from its group is discarded from the channel list', async () => {
  const group = await other.call('POST', '/groups', {
    name: 'Carpool',
    profileIds: [viewer.id, conversation.president.id],
  });
  await renderConversation({ viewer, channelId: group.id, path: 'chat' });
  setAirplaneMode(true);
  act(() => queueMessage({ channelId: group.id, text: 'I can drive' }));
  await other.call('DELETE', `/groups/${group.id}/members/${viewer.id}`);
  setAirplaneMode(false);

  await pressControl(/no longer in that conversation/);
  await pressControl(/Discard/);

  await waitForAbsence('I can drive');
  expect(useOutboxStore.getState().items).toEqual([]);
});
