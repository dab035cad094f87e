import fc from 'fast-check';
import {
  applyLatestPage,
  applyMessageEvent,
  EMPTY_CONVERSATION,
  listMessageRun,
  mergeMessage,
  mergePage,
  mergeViewerState,
  trimConversation,
} from '../../src/utils/conversationState';

// Small, so that short sequences of steps reach messages outside the latest page.
const MODEL_PAGE_SIZE = 3;

function createMessage(sequence, fields) {
  return {
    id: `id${sequence}`,
    sequence,
    revision: sequence,
    text: `Note ${sequence}`,
    replyToId: null,
    ...fields,
  };
}

function createPage(items, fields) {
  const { revision, sequence } = items.at(-1);
  return {
    items,
    quotedMessages: [],
    viewerStates: [],
    revision,
    lastSequence: sequence,
    ...fields,
  };
}

function loadConversation(items, fields) {
  return applyLatestPage(EMPTY_CONVERSATION, createPage(items, fields), 0);
}

function listSequences(conversation, anchorSequence) {
  return listMessageRun(conversation, anchorSequence).map(
    ({ sequence }) => sequence
  );
}

/** A server, a socket that can lose events, and a device whose responses arrive at any later step. */
function createModel() {
  const server = { messages: [], revision: 0 };
  const device = {
    conversation: EMPTY_CONVERSATION,
    events: [],
    responses: [],
  };

  function storeMessage(sequence, fields) {
    server.revision += 1;
    server.messages[sequence - 1] = createMessage(sequence, {
      revision: server.revision,
      ...fields,
    });
    device.events.push(server.messages[sequence - 1]);
  }
  function readPage(end) {
    const items = server.messages.slice(
      Math.max(0, end - MODEL_PAGE_SIZE),
      end
    );
    return {
      items,
      quotedMessages: [],
      viewerStates: [],
      revision: server.revision,
      lastSequence: server.messages.length,
    };
  }
  const pickSequence = (index) => (index % server.messages.length) + 1;

  const operations = {
    send: () => storeMessage(server.messages.length + 1),
    edit: (index) =>
      storeMessage(pickSequence(index), { text: `Edit ${server.revision}` }),
    delete: (index) =>
      storeMessage(pickSequence(index), { text: '', deleted: true }),
    disconnect: () => device.events.splice(0),
    deliverEvent() {
      if (device.events.length > 0) {
        device.conversation = applyMessageEvent(
          device.conversation,
          device.events.shift()
        );
      }
    },
    requestLatestPage() {
      const page = readPage(server.messages.length);
      device.responses.push((conversation) =>
        applyLatestPage(conversation, page, 0)
      );
    },
    requestOlderPage(index) {
      const page = readPage(pickSequence(index));
      const { generation } = device.conversation;
      device.responses.push((conversation) =>
        conversation.generation === generation
          ? mergePage(conversation, page)
          : conversation
      );
    },
    deliverResponse(index) {
      const [applyResponse] = device.responses.splice(
        index % device.responses.length,
        1
      );
      device.conversation =
        applyResponse?.(device.conversation) ?? device.conversation;
    },
    trim() {
      device.conversation = trimConversation(device.conversation);
    },
  };

  /** Delivers what is in flight, then fetches only if the revisions differ, as the app does. */
  function settleRequests() {
    while (device.events.length + device.responses.length > 0) {
      operations.deliverEvent();
      operations.deliverResponse(0);
    }
    if (device.conversation.syncedRevision !== server.revision) {
      operations.requestLatestPage();
      operations.deliverResponse(0);
    }
  }

  Array.from({ length: 5 }).forEach(operations.send);
  operations.disconnect();
  settleRequests();
  return { server, device, operations, settleRequests };
}

test('loaded messages equal the server’s after any interleaving of events, pages and disconnects', () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(createModel().operations)),
    fc.nat(20)
  );
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      (steps) => {
        const { server, device, operations, settleRequests } = createModel();
        steps.forEach(([name, index]) => operations[name](index));
        settleRequests();

        const loaded = Object.values(device.conversation.messages);
        const latestRun = listMessageRun(device.conversation);
        expect(loaded).toEqual(
          loaded.map(({ sequence }) => server.messages[sequence - 1])
        );
        expect(latestRun).toEqual(
          server.messages.slice(-Math.max(latestRun.length, MODEL_PAGE_SIZE))
        );
      }
    ),
    { seed: 3, numRuns: 3000 }
  );
});

test('an event after a gap does not advance the synced revision', () => {
  const conversation = applyMessageEvent(
    loadConversation([createMessage(1)]),
    createMessage(3)
  );

  expect(conversation.syncedRevision).toBe(1);
});

test('an acknowledged message is listed before the event that precedes it', () => {
  const conversation = mergeMessage(
    loadConversation([createMessage(1)]),
    createMessage(3)
  );

  expect(listSequences(conversation)).toEqual([1, 3]);
});

test('a quoted message does not join the latest messages across a hole', () => {
  const conversation = loadConversation([createMessage(9), createMessage(10)], {
    quotedMessages: [createMessage(2)],
  });

  expect([listSequences(conversation), listSequences(conversation, 2)]).toEqual(
    [[9, 10], [2]]
  );
});

test('a page does not overwrite a newer own reaction', () => {
  const state = {
    messageId: 'id1',
    revision: 2,
    reactions: ['🎉'],
    reported: false,
  };
  const conversation = mergeViewerState(
    loadConversation([createMessage(1)]),
    state
  );

  expect(
    mergePage(conversation, createPage([createMessage(1)])).viewerStates.id1
  ).toBe(state);
});

test('50 replies of maximum length to others of maximum length are stored in under 1 MB', () => {
  const text = '🎉'.repeat(4000);
  const messages = Array.from({ length: 100 }, (_, index) =>
    createMessage(index + 1, { text, replyToId: `id${index - 49}` })
  );

  const stored = trimConversation(loadConversation(messages));

  expect(listMessageRun(stored)).toHaveLength(50);
  expect(Buffer.byteLength(JSON.stringify(stored))).toBeLessThan(1_000_000);
});
