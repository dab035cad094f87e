import {
  buildChannelRows,
  countUnreadMessages,
  getChannelTitle,
} from '../../src/utils/channels';

function createChannel(id, kind, fields) {
  return {
    id,
    kind,
    name: id,
    createdAt: '2027-01-01T00:00:00Z',
    lastSequence: 1,
    unreadCount: 0,
    ...fields,
  };
}

function listRowIds(channels, { collapsedKeys = [], activeIds = [] } = {}) {
  return buildChannelRows(channels, collapsedKeys, activeIds).map(
    (row) => row.id
  );
}

test('sections follow a fixed order', () => {
  const channels = [
    createChannel('old', 'committee', { archived: true }),
    createChannel('carpool', 'group'),
    createChannel('debate', 'committee'),
    createChannel('general', 'chapter'),
  ];

  expect(listRowIds(channels)).toEqual([
    'chapter',
    'general',
    'committee',
    'debate',
    'direct',
    'carpool',
    'archived',
    'old',
  ]);
});

test('the most recently active conversation comes first', () => {
  const channels = [
    createChannel('carpool', 'group'),
    createChannel('wen', 'dm', {
      lastMessage: { sentAt: '2027-01-02T00:00:00Z' },
    }),
  ];

  expect(listRowIds(channels)).toEqual(['direct', 'wen', 'carpool']);
});

test('a DM without messages is listed only while it is active', () => {
  const channels = ['wen', 'eli'].map((id) =>
    createChannel(id, 'dm', { lastSequence: 0 })
  );

  expect(listRowIds(channels, { activeIds: ['eli'] })).toEqual([
    'direct',
    'eli',
  ]);
});

test('a collapsed section is a header with its unread count', () => {
  const channels = [createChannel('general', 'chapter', { unreadCount: 2 })];

  expect(buildChannelRows(channels, ['chapter'], [])).toEqual([
    { id: 'chapter', isHeader: true, isCollapsed: true, unreadCount: 2 },
  ]);
});

test('muted channels are not counted', () => {
  const channels = [{ unreadCount: 2 }, { unreadCount: 5, muted: true }];

  expect(countUnreadMessages(channels)).toBe(2);
});

test('an unnamed group is titled after its members', () => {
  const participants = [{ name: 'Ava Kessler' }, { name: 'Eli Brandt' }];

  expect(
    getChannelTitle({ kind: 'group', name: '', participants, memberCount: 5 })
  ).toBe('Ava, Eli +2');
});

test('a DM with a deleted account is titled Former member', () => {
  expect(getChannelTitle({ kind: 'dm', participants: [] })).toBe(
    'Former member'
  );
});
