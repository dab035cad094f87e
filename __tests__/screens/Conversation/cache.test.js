import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { fetchMessagePage } from '../../../src/api/messageHistory';
import { queueMessage } from '../../../src/realtime/outboxSender';
import { getConversation } from '../../../src/stores/messages';
import { waitForOutboxStorage } from '../../../src/stores/outbox';
import { readCache, readQueue } from '../../../src/utils/accountStorage';
import { listMessageRun } from '../../../src/utils/conversationState';
import {
  createConversation,
  listNumberedTexts,
  listStoredMessages,
  sendMessages,
} from '../../support/conversations';
import { dropSockets, setAirplaneMode } from '../../support/network';
import { fillField, pressControl } from '../../support/renderApp';
import {
  listLoadedTexts,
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

test('a channel that was never opened is readable after a cold start offline', async () => {
  await other.sendMessage(channelId, 'Room 120');
  await renderConversation({ ...conversation, path: 'chat/search' });
  await waitForCache(conversation);
  setAirplaneMode(true);

  await restartAtConversation(conversation);

  expect(await screen.findByText('Room 120')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  await renderConversation(conversation);
  await fillField('Message', 'Half a thought');
  await waitFor(async () =>
    expect(await readCache(viewer.id, 'drafts')).toHaveProperty(channelId)
  );

  await restartAtConversation(conversation);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('an attached image survives a restart', async () => {
  await renderConversation(conversation);
  await pressControl('Add a photo');
  await waitFor(async () =>
    expect(await readCache(viewer.id, 'drafts')).toHaveProperty(channelId)
  );

  await restartAtConversation(conversation);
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
  await waitFor(() => expect(listLoadedTexts(channelId)).toContain(texts[120]));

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
  await waitFor(() => expect(listLoadedTexts(channelId)).toContain(texts[55]));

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
    const sent = await sendMessages(other, channelId, listNumberedTexts(count));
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
      other.sendEvents([{ type: 'message.delete', messageId: takeId(index) }]),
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
            listMessageRun(await readCache(viewer.id, `messages:${channelId}`))
          ).toEqual(expected)
        );
      }
    ),
    { seed: 3, numRuns: 6, endOnFailure: true }
  );
});
