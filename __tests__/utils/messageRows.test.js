import { buildMessageRows } from '../../src/utils/messageRows';

function createMessage(sequence, minute, fields) {
  const sentAt = new Date(2027, 0, 11, 12, minute).toISOString();
  return {
    id: `id${sequence}`,
    clientId: `client${sequence}`,
    sequence,
    senderId: 'noor',
    sentAt,
    ...fields,
  };
}

function listValues(name, messages, options) {
  const defaults = {
    outboxItems: [],
    viewerId: 'sam',
    lastReadSequence: null,
    blockedSenderIds: new Set(),
    revealedIds: new Set(),
  };
  return buildMessageRows({ messages, ...defaults, ...options }).map(
    (row) => row[name]
  );
}

test('messages of one sender within 5 minutes share a header', () => {
  expect(
    listValues('hasHeader', [
      createMessage(1, 0),
      createMessage(2, 4),
      createMessage(3, 9),
    ])
  ).toEqual([true, false, true]);
});

test('messages of deleted accounts are not grouped', () => {
  const messages = [1, 2].map((sequence) =>
    createMessage(sequence, 0, { senderId: null })
  );

  expect(listValues('hasHeader', messages)).toEqual([true, true]);
});

test('a day divider follows local midnight', () => {
  const messages = [
    createMessage(5, 0),
    createMessage(6, 719),
    createMessage(7, 720),
  ];

  expect(listValues('startsDay', messages)).toEqual([false, false, true]);
});

test('the New divider skips own and deleted messages', () => {
  const messages = [
    createMessage(1, 0, { senderId: 'sam' }),
    createMessage(2, 0, { deleted: true }),
    createMessage(3, 0),
  ];

  expect(listValues('startsUnread', messages, { lastReadSequence: 0 })).toEqual(
    [false, false, true]
  );
});

test('the New divider waits until the first unread message is loaded', () => {
  expect(
    listValues('startsUnread', [createMessage(60, 0)], { lastReadSequence: 5 })
  ).toEqual([false]);
});

test('an outbox item that was delivered has one row', () => {
  const message = createMessage(1, 0, { senderId: 'sam' });

  expect(
    listValues('message', [message], {
      outboxItems: [{ ...message, id: undefined }],
    })
  ).toEqual([message]);
});

test('consecutive messages of blocked members are one row', () => {
  const messages = [
    createMessage(1, 0),
    createMessage(2, 0),
    createMessage(3, 0, { senderId: 'maya' }),
  ];

  expect(
    listValues('blockedIds', messages, { blockedSenderIds: new Set(['noor']) })
  ).toEqual([['id1', 'id2'], null]);
});
