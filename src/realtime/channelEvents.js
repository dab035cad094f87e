/** Applies socket events to the channel list. An event that the list already reflects changes nothing. */

// The server stops counting here.
const MAX_UNREAD_COUNT = 100;

export const CHANNEL_EVENT_TYPES = [
  'message.new',
  'message.updated',
  'message.viewer',
  'unread',
];

function isUnread(channel, message, viewerId) {
  return (
    message.sequence > channel.lastReadSequence && message.senderId !== viewerId
  );
}

function applyNewMessage(channel, { message }, viewerId) {
  if (message.sequence <= channel.lastSequence) {
    return {};
  }
  const increment = isUnread(channel, message, viewerId) ? 1 : 0;
  return {
    changes: {
      revision: message.revision,
      lastSequence: message.sequence,
      lastMessage: message,
      unreadCount: Math.min(channel.unreadCount + increment, MAX_UNREAD_COUNT),
    },
    isStale: message.sequence > channel.lastSequence + 1,
  };
}

function applyMessageUpdate(channel, { message }, viewerId) {
  if (message.revision <= channel.revision) {
    return {};
  }
  const isLast = message.id === channel.lastMessage?.id;
  // A broadcast does not say whether the viewer's own report still hides the message.
  const isWithheld = isLast && channel.lastMessage.hidden;
  return {
    changes: {
      revision: message.revision,
      lastMessage: isLast && !isWithheld ? message : channel.lastMessage,
    },
    isStale:
      isWithheld || (message.deleted && isUnread(channel, message, viewerId)),
  };
}

function applyViewerState({ lastMessage }, { state }) {
  return state.reported && state.messageId === lastMessage?.id
    ? { changes: { lastMessage: { ...lastMessage, hidden: true, text: '' } } }
    : {};
}

function applyReadPosition(channel, event) {
  if (event.lastReadSequence <= channel.lastReadSequence) {
    return {};
  }
  const { lastReadSequence, unreadCount } = event;
  return {
    changes: { lastReadSequence, unreadCount },
    isStale: event.lastSequence !== channel.lastSequence,
  };
}

const HANDLERS_BY_TYPE = {
  'message.new': applyNewMessage,
  'message.updated': applyMessageUpdate,
  'message.viewer': applyViewerState,
  'unread': applyReadPosition,
};

/**
 * Returns `items` after `events`, keeping the identity of unchanged channels. `isStale` is true when
 * the events do not determine the result, so the list must be fetched again.
 */
export function applyChannelEvents(items, events, viewerId) {
  let result = { items, isStale: false };
  for (const event of events) {
    const channelId = event.channelId ?? event.message.channelId;
    const index = result.items.findIndex(({ id }) => id === channelId);
    // The change that adds a channel to the list also invalidates the list.
    if (index === -1) {
      continue;
    }
    const channel = result.items[index];
    const { changes, isStale = false } = HANDLERS_BY_TYPE[event.type](
      channel,
      event,
      viewerId
    );
    if (changes) {
      result = {
        items: result.items.map((other) =>
          other === channel ? { ...channel, ...changes } : other
        ),
        isStale: result.isStale || isStale,
      };
    }
  }
  return result;
}
