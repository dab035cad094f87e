import fc from 'fast-check';
import { applyChannelEvents } from '../../src/realtime/channelEvents';

const VIEWER_ID = 'viewer';
const EMPTY_CHANNEL = {
  id: 'general',
  revision: 0,
  lastSequence: 0,
  lastReadSequence: 0,
  unreadCount: 0,
  lastMessage: null,
};

function createMessage(sequence, fields) {
  return {
    id: `message-${sequence}`,
    channelId: 'general',
    senderId: 'other',
    sequence,
    revision: sequence,
    text: 'Hello',
    ...fields,
  };
}

function createNewEvent(sequence, fields) {
  return { type: 'message.new', message: createMessage(sequence, fields) };
}

function createUpdateEvent(sequence, fields) {
  return { type: 'message.updated', message: createMessage(sequence, fields) };
}

function applyEvents(events, channel = EMPTY_CHANNEL) {
  const { items, isStale } = applyChannelEvents([channel], events, VIEWER_ID);
  return { ...items[0], isStale };
}

/** Runs `operations` on a model of the server. Returns its events, and its state after each. */
function simulateServer(operations) {
  const messages = [];
  const events = [];
  const states = [EMPTY_CHANNEL];
  for (const operation of operations) {
    const lastReadSequence =
      operation === 'read' ? messages.length : states.at(-1).lastReadSequence;
    if (operation === 'read') {
      events.push({
        type: 'unread',
        channelId: 'general',
        lastReadSequence,
        lastSequence: messages.length,
        unreadCount: 0,
      });
    } else {
      events.push(createNewEvent(messages.length + 1, { senderId: operation }));
      messages.push(events.at(-1).message);
    }
    states.push({
      id: 'general',
      revision: messages.length,
      lastSequence: messages.length,
      lastReadSequence,
      lastMessage: messages.at(-1) ?? null,
      unreadCount: messages
        .slice(lastReadSequence)
        .filter(({ senderId }) => senderId !== VIEWER_ID).length,
    });
  }
  return { events, states };
}

test('replaying events on a list fetched at any point gives the final state', () => {
  const operationLists = fc.array(fc.constantFrom(VIEWER_ID, 'other', 'read'));
  fc.assert(
    fc.property(operationLists, fc.nat(), (operations, fetchIndex) => {
      const { events, states } = simulateServer(operations);

      const result = applyEvents(events, states[fetchIndex % states.length]);

      expect(result).toEqual({ ...states.at(-1), isStale: false });
    }),
    { seed: 1 }
  );
});

test('other channels keep their identity', () => {
  const other = { ...EMPTY_CHANNEL, id: 'other' };

  const { items } = applyChannelEvents(
    [EMPTY_CHANNEL, other],
    [createNewEvent(1)],
    VIEWER_ID
  );

  expect(items[1]).toBe(other);
});

test('an edit replaces the last message', () => {
  const edit = createUpdateEvent(1, { revision: 2, text: 'Edited' });

  expect(applyEvents([createNewEvent(1), edit]).lastMessage.text).toBe(
    'Edited'
  );
});

test('a gap in the sequence makes the list stale', () => {
  expect(applyEvents([createNewEvent(2)]).isStale).toBe(true);
});

test('deleting an unread message makes the list stale', () => {
  const deletion = createUpdateEvent(1, { revision: 2, deleted: true });

  expect(applyEvents([createNewEvent(1), deletion]).isStale).toBe(true);
});

test('a broadcast does not reveal a message that the viewer reported', () => {
  const report = {
    type: 'message.viewer',
    channelId: 'general',
    state: { messageId: 'message-1', reported: true },
  };

  const { lastMessage } = applyEvents([
    createNewEvent(1),
    report,
    createUpdateEvent(1, { revision: 2 }),
  ]);

  expect(lastMessage).toMatchObject({ hidden: true, text: '' });
});
