/** Builds the rows of a conversation from its messages and outbox items. */

const GROUPING_WINDOW_MS = 5 * 60_000;

function getStartOfDay({ sentAt }) {
  return new Date(sentAt).setHours(0, 0, 0, 0);
}

function continuesGroup(previous, message) {
  return (
    message.senderId !== null &&
    previous.senderId === message.senderId &&
    !message.replyToId &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) <
      GROUPING_WINDOW_MS
  );
}

/** An outbox item and the message that it becomes share a key, so their row is not replaced. */
function getRowKey(message, viewerId) {
  return message.id && message.senderId !== viewerId
    ? message.id
    : `own:${message.clientId}`;
}

/**
 * Returns `{key, message, hasHeader, startsDay, startsUnread, blockedIds}` rows. A run of messages
 * from blocked members is one row, whose `blockedIds` lists them, except those in `revealedIds`.
 *
 * `outboxItems` have a `senderId` and no `id`. `lastReadSequence` is null when nothing was unread.
 */
export function buildMessageRows({
  messages,
  outboxItems,
  viewerId,
  lastReadSequence,
  blockedSenderIds,
  revealedIds,
}) {
  const deliveredKeys = new Set(
    messages.map((message) => getRowKey(message, viewerId))
  );
  const unsentItems = outboxItems.filter(
    (item) => !deliveredKeys.has(getRowKey(item, viewerId))
  );
  const startsBeforeUnread =
    lastReadSequence !== null && messages[0]?.sequence <= lastReadSequence + 1;
  const firstUnread =
    startsBeforeUnread &&
    messages.find(
      (message) =>
        message.sequence > lastReadSequence &&
        message.senderId !== viewerId &&
        !message.deleted
    );

  const rows = [];
  let previous = null;
  let previousDay = null;
  for (const message of [...messages, ...unsentItems]) {
    const day = getStartOfDay(message);
    // The first loaded message has no day divider, which would vanish as older ones load.
    const startsDay = previous ? day !== previousDay : !(message.sequence > 1);
    const startsUnread = message === firstUnread;
    const hasDivider = startsDay || startsUnread;
    const isBlocked =
      blockedSenderIds.has(message.senderId) && !revealedIds.has(message.id);
    const previousRow = rows.at(-1);
    if (isBlocked && previousRow?.blockedIds && !hasDivider) {
      previousRow.blockedIds.push(message.id);
    } else {
      rows.push({
        key: getRowKey(message, viewerId),
        message,
        hasHeader:
          !previous ||
          hasDivider ||
          Boolean(previousRow.blockedIds) ||
          !continuesGroup(previous, message),
        startsDay,
        startsUnread,
        blockedIds: isBlocked ? [message.id] : null,
      });
    }
    previous = message;
    previousDay = day;
  }
  return rows;
}
