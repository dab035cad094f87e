import { getDisplayName } from './members';
import { getFirstName } from './text';
import { translate } from './translation';

export const MAX_GROUP_SIZE = 50;

const SECTION_KEYS = [
  'chapter',
  'state_board',
  'statewide',
  'committee',
  'direct',
  'archived',
];

export function isPrivateChannel({ kind }) {
  return kind === 'dm' || kind === 'group';
}

function describeParticipants({ participants, memberCount }) {
  if (participants.length === 0) {
    return translate('channels.emptyGroup');
  }
  const names = participants.map(({ name }) => getFirstName(name)).join(', ');
  const count = memberCount - participants.length - 1;
  return count > 0
    ? translate('channels.namesAndMore', { names, count })
    : names;
}

/** The name without "#". A DM and an unnamed group are titled after their other members. */
export function getChannelTitle(channel) {
  if (channel.kind === 'dm') {
    return getDisplayName(channel.participants[0]);
  }
  return channel.name || describeParticipants(channel);
}

/** "Alder State · 64 members" */
export function getChannelSubtitle({ kind, chapterName, memberCount }) {
  const scope = chapterName ?? translate(`channels.kinds.${kind}`);
  return kind === 'dm' ? scope : `${scope} · ${formatMemberCount(memberCount)}`;
}

export function formatMemberCount(count) {
  return translate('channels.memberCount', {
    count,
    total: count.toLocaleString(),
  });
}

/** Muted channels do not count. */
export function countUnreadMessages(channels) {
  return channels
    .filter((channel) => !channel.muted)
    .reduce((total, channel) => total + channel.unreadCount, 0);
}

function getSectionKey(channel) {
  if (channel.archived) {
    return 'archived';
  }
  return isPrivateChannel(channel) ? 'direct' : channel.kind;
}

function getActivityTime({ lastMessage, createdAt }) {
  return Date.parse(lastMessage?.sentAt ?? createdAt);
}

function compareChannels(first, second) {
  return isPrivateChannel(first)
    ? getActivityTime(second) - getActivityTime(first)
    : first.name.localeCompare(second.name);
}

/**
 * Returns the rows of the channel list: each section's header, then its channels unless it is in
 * `collapsedKeys`. A DM without messages is listed only while it is in `activeIds`.
 */
export function buildChannelRows(channels, collapsedKeys, activeIds) {
  const listedChannels = channels.filter(
    ({ id, kind, lastSequence }) =>
      kind !== 'dm' || lastSequence > 0 || activeIds.includes(id)
  );
  return SECTION_KEYS.flatMap((key) => {
    const sectionChannels = listedChannels
      .filter((channel) => getSectionKey(channel) === key)
      .sort(compareChannels);
    if (sectionChannels.length === 0) {
      return [];
    }
    const isCollapsed = collapsedKeys.includes(key);
    const header = {
      id: key,
      isHeader: true,
      isCollapsed,
      unreadCount: isCollapsed ? countUnreadMessages(sectionChannels) : 0,
    };
    return isCollapsed ? [header] : [header, ...sectionChannels];
  });
}
