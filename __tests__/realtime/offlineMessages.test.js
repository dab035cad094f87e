import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { fetchMessagePage } from '../../src/api/messageHistory';
import { openScreen } from '../../src/navigation/navigationRef';
import { CONNECTED_EVENT, subscribeToEvent } from '../../src/realtime/events';
import { queueMessage } from '../../src/realtime/outboxSender';
import SocketConnection from '../../src/realtime/SocketConnection';
import { getConversation } from '../../src/stores/messages';
import { useOutboxStore, waitForOutboxStorage } from '../../src/stores/outbox';
import { endSession } from '../../src/stores/session';
import { readCache, readQueue } from '../../src/utils/accountStorage';
import { listMessageRun } from '../../src/utils/conversationState';
import {
  createConversation,
  listNumberedTexts,
  listStoredMessages,
  listStoredTexts,
  sendMessages,
} from '../support/conversations';
import { dropSockets, setAirplaneMode } from '../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../support/renderApp';
import {
  listLoadedTexts,
  renderConversation,
  sendText,
  waitForCache,
} from '../support/renderConversation';

let conversation;
let viewer;
let other;
let channelId;

beforeEach(async () => {
  conversation = await createConversation();
  ({ viewer, other, channelId } = conversation);
});

afterEach(() => jest.restoreAllMocks());

function waitForEmptyOutbox() {
  return waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
}

async function restartApp() {
  await waitForOutboxStorage();
  screen.unmount();
  await renderApp({ path: conversation.path });
}

/** Holds the next response for a path that contains `pathPart`. Resolves to the function that releases it. */
function holdNextResponse(pathPart) {
  const { fetch } = globalThis;
  return new Promise((resolveHeld) => {
    const spy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (url, options) => {
        const response = await fetch(url, options);
        if (url.includes(pathPart)) {
          spy.mockRestore();
          await new Promise(resolveHeld);
        }
        return response;
      });
  });
}

describe('outbox', () => {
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

    await restartApp();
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
    expect(await listStoredTexts(other, channelId)).toEqual([
      'First',
      'Second',
    ]);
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

describe('cache', () => {
  test('a channel that was never opened is readable after a cold start offline', async () => {
    await other.sendMessage(channelId, 'Room 120');
    await renderConversation({ ...conversation, path: 'chat/search' });
    await waitForCache(conversation);
    setAirplaneMode(true);

    await restartApp();

    expect(await screen.findByText('Room 120')).toBeOnTheScreen();
  });

  test('a draft survives a restart', async () => {
    await renderConversation(conversation);
    await fillField('Message', 'Half a thought');
    await waitFor(async () =>
      expect(await readCache(viewer.id, 'drafts')).toHaveProperty(channelId)
    );

    await restartApp();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('an attached image survives a restart', async () => {
    await renderConversation(conversation);
    await pressControl('Add a photo');
    await waitFor(async () =>
      expect(await readCache(viewer.id, 'drafts')).toHaveProperty(channelId)
    );

    await restartApp();
    await pressControl('Send');

    await waitFor(async () =>
      expect(await listStoredMessages(other, channelId)).toMatchObject([
        { image: { id: expect.any(String) } },
      ])
    );
  });

  test('120 missed messages and one that arrives during catch-up are each reachable once', async () => {
    const texts = listNumberedTexts(121);
    await renderConversation({ ...conversation, path: 'chat/search' });
    setAirplaneMode(true);
    await sendMessages(other, channelId, texts.slice(0, 120));
    const heldResponse = holdNextResponse(`${channelId}/messages`);
    setAirplaneMode(false);
    const releaseResponse = await heldResponse;
    await other.sendMessage(channelId, texts[120]);
    await waitFor(() =>
      expect(listLoadedTexts(channelId)).toContain(texts[120])
    );

    releaseResponse();
    await waitFor(() =>
      expect(getConversation(channelId).syncedRevision).toBe(121)
    );
    await act(() => fetchMessagePage(channelId, { cursor: 71 }));
    await act(() => fetchMessagePage(channelId, { cursor: 21 }));

    expect(listLoadedTexts(channelId)).toEqual(texts);
  });

  test('an offline edit and a deletion 60 messages back leave no old text', async () => {
    const [secret] = await sendMessages(other, channelId, [
      'Secret',
      ...listNumberedTexts(59),
    ]);
    const [reply] = await sendMessages(other, channelId, [
      { text: 'Typo', replyToId: secret.id },
    ]);
    await renderConversation(conversation);
    await act(() => fetchMessagePage(channelId, { cursor: 12 }));
    setAirplaneMode(true);
    await other.sendEvents([
      { type: 'message.delete', messageId: secret.id },
      { type: 'message.edit', messageId: reply.id, text: 'Corrected' },
    ]);

    setAirplaneMode(false);

    await screen.findByLabelText('In reply to Noor: Message deleted');
    await waitForCache(conversation);
    const cached = await readCache(viewer.id, `messages:${channelId}`);
    expect(JSON.stringify([getConversation(channelId), cached])).not.toMatch(
      /Secret|Typo/
    );
  });

  test('a message that arrives while an older page is loading stays in the list', async () => {
    const texts = listNumberedTexts(56);
    await sendMessages(other, channelId, texts.slice(0, 55));
    await renderConversation({ ...conversation, path: 'chat/search' });
    const heldResponse = holdNextResponse('cursor=6');
    const olderPage = fetchMessagePage(channelId, { cursor: 6 });
    const releaseResponse = await heldResponse;
    await other.sendMessage(channelId, texts[55]);
    await waitFor(() =>
      expect(listLoadedTexts(channelId)).toContain(texts[55])
    );

    releaseResponse();
    await act(() => olderPage);

    expect(listLoadedTexts(channelId)).toEqual(texts);
  });

  test('a failing cache leaves the session and the outbox stored', async () => {
    const { setItem } = AsyncStorage;
    jest
      .spyOn(AsyncStorage, 'setItem')
      .mockImplementation((key, value) =>
        key.startsWith('cache:')
          ? Promise.reject(new Error('The disk is full'))
          : setItem.call(AsyncStorage, key, value)
      );
    await renderConversation(conversation);
    setAirplaneMode(true);

    await sendText('On my way');
    await waitForOutboxStorage();

    expect(await AsyncStorage.getItem('session')).toContain(viewer.token);
    expect(await readQueue(viewer.id, 'messages')).toMatchObject([
      { text: 'On my way' },
    ]);
  });

  test('equals a fresh fetch after any sequence of sends, edits, deletions and disconnects', async () => {
    const editableIds = [];
    const takeId = (index) =>
      editableIds.splice(index % editableIds.length, 1)[0];
    async function sendAsOther(count) {
      const sent = await sendMessages(
        other,
        channelId,
        listNumberedTexts(count)
      );
      editableIds.push(...sent.map(({ id }) => id));
    }
    const operations = {
      send: (index) =>
        act(() => queueMessage({ channelId, text: `Own ${index}` })),
      receive: () => sendAsOther(1),
      receiveMany: (index) => sendAsOther(index + 1),
      edit: (index) =>
        other.sendEvents([
          {
            type: 'message.edit',
            messageId: takeId(index),
            text: `Edit ${index}`,
          },
        ]),
      delete: (index) =>
        other.sendEvents([
          { type: 'message.delete', messageId: takeId(index) },
        ]),
      dropSocket: () => dropSockets(),
      goOffline: () => setAirplaneMode(true),
      goOnline: () => setAirplaneMode(false),
    };
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(operations)),
      fc.nat(55)
    );
    await sendAsOther(40);
    await renderConversation({ ...conversation, path: 'chat/search' });

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 6, maxLength: 10 }),
        async (steps) => {
          for (const [name, index] of steps) {
            await operations[name](index);
          }
          setAirplaneMode(false);
          await waitForEmptyOutbox();

          const expected = await listStoredMessages(viewer, channelId);
          await waitFor(async () =>
            expect(
              listMessageRun(
                await readCache(viewer.id, `messages:${channelId}`)
              )
            ).toEqual(expected)
          );
        }
      ),
      { seed: 3, numRuns: 6, endOnFailure: true }
    );
  });
});
