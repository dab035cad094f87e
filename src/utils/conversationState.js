/**
 * Pure functions over what one device knows of one channel.
 *
 * `messages` may have holes, since it also holds quoted messages and pages around a search match.
 * All of it is correct as of `syncedRevision`, which only a fetch or a contiguous event advances.
 */

const PAGE_SIZE = 50;

// A longer quoted message is fetched again, which keeps a stored conversation within its size limit.
const MAX_RETAINED_QUOTE_LENGTH = 500;

export const EMPTY_CONVERSATION = {
  messages: {},
  viewerStates: {},
  // Changes to messages that are not loaded. A page in flight may bring an older version.
  earlyUpdates: {},
  // Null until the latest page has been loaded.
  syncedRevision: null,
  // The revisions of the events that arrived after a gap.
  pendingRevisions: [],
  // The messages that end at this sequence are the latest ones.
  lastSequence: 0,
  // Rises when messages are discarded, which invalidates the pages in flight.
  generation: 0,
  fetchedAt: 0,
};

/** Either may be undefined. At an equal revision `preferred` wins. */
function pickNewer(preferred, other) {
  return !preferred || other?.revision > preferred.revision ? other : preferred;
}

function filterValues(object, isKept) {
  return Object.fromEntries(
    Object.entries(object).filter(([, value]) => isKept(value))
  );
}

/** Stores one version of a message, unless a newer one is known. */
export function mergeMessage(conversation, message) {
  const isLoaded =
    message.id in conversation.messages ||
    message.sequence > conversation.lastSequence;
  const field = isLoaded ? 'messages' : 'earlyUpdates';
  const existing = conversation[field][message.id];
  if (pickNewer(existing, message) === existing) {
    return conversation;
  }
  return {
    ...conversation,
    [field]: { ...conversation[field], [message.id]: message },
  };
}

function advanceRevision(conversation, revisions) {
  let { syncedRevision } = conversation;
  while (syncedRevision !== null && revisions.includes(syncedRevision + 1)) {
    syncedRevision += 1;
  }
  const pendingRevisions = revisions.filter(
    (revision) => revision > (syncedRevision ?? 0)
  );
  return { ...conversation, syncedRevision, pendingRevisions };
}

/** Applies a `message.new` or `message.updated` event. */
export function applyMessageEvent(conversation, message) {
  return advanceRevision(mergeMessage(conversation, message), [
    ...conversation.pendingRevisions,
    message.revision,
  ]);
}

export function mergeViewerState(conversation, state) {
  const { viewerStates } = conversation;
  return {
    ...conversation,
    viewerStates: {
      ...viewerStates,
      [state.messageId]: pickNewer(state, viewerStates[state.messageId]),
    },
  };
}

/** Adds a fetched page. At an equal revision the page wins, because its media URLs are newer. */
export function mergePage(conversation, page) {
  const messages = { ...conversation.messages };
  const viewerStates = { ...conversation.viewerStates };
  for (const message of [...page.items, ...page.quotedMessages]) {
    const known = messages[message.id] ?? conversation.earlyUpdates[message.id];
    messages[message.id] = pickNewer(message, known);
    if (viewerStates[message.id]?.revision <= message.revision) {
      delete viewerStates[message.id];
    }
  }
  return page.viewerStates.reduce(mergeViewerState, {
    ...conversation,
    messages,
    viewerStates,
  });
}

/** Applies the latest page. If events were missed, whatever the page does not confirm is discarded. */
export function applyLatestPage(conversation, page, fetchedAt) {
  if (
    conversation.syncedRevision !== null &&
    conversation.syncedRevision >= page.revision
  ) {
    // Events have overtaken the page. It only renews the media URLs of what is loaded.
    const isLoaded = ({ id }) => id in conversation.messages;
    const loadedPart = {
      ...page,
      items: page.items.filter(isLoaded),
      quotedMessages: page.quotedMessages.filter(isLoaded),
    };
    return { ...mergePage(conversation, loadedPart), fetchedAt };
  }
  const isNewerThanPage = ({ revision }) => revision > page.revision;
  const newerMessages = Object.values({
    ...conversation.earlyUpdates,
    ...conversation.messages,
  }).filter(isNewerThanPage);
  const replacement = mergePage(
    {
      ...EMPTY_CONVERSATION,
      viewerStates: filterValues(conversation.viewerStates, isNewerThanPage),
      syncedRevision: page.revision,
      lastSequence: page.lastSequence,
      generation: conversation.generation + 1,
      fetchedAt,
    },
    page
  );
  return advanceRevision(
    newerMessages.reduce(mergeMessage, replacement),
    conversation.pendingRevisions
  );
}

/**
 * Returns the consecutive messages around `anchorSequence`, or the latest ones if that is null.
 * The latest ones include those beyond a hole, such as an own message that overtook another's event.
 */
export function listMessageRun(
  { messages, lastSequence },
  anchorSequence = null
) {
  const sorted = Object.values(messages).sort(
    (first, second) => first.sequence - second.sequence
  );
  const runs = [];
  for (const message of sorted) {
    const previous = runs.at(-1)?.at(-1);
    if (
      previous &&
      (previous.sequence + 1 === message.sequence ||
        previous.sequence >= lastSequence)
    ) {
      runs.at(-1).push(message);
    } else {
      runs.push([message]);
    }
  }
  const run =
    anchorSequence === null
      ? runs.at(-1)
      : runs.find((candidate) =>
          candidate.some((message) => message.sequence === anchorSequence)
        );
  return run ?? [];
}

/** Keeps only the latest page and the messages that it quotes. */
export function trimConversation(conversation) {
  const latestMessages = listMessageRun(conversation).slice(-PAGE_SIZE);
  const quotedMessages = latestMessages
    .map((message) => conversation.messages[message.replyToId])
    .filter((quoted) => quoted?.text.length <= MAX_RETAINED_QUOTE_LENGTH);
  const messages = Object.fromEntries(
    [...quotedMessages, ...latestMessages].map((message) => [
      message.id,
      message,
    ])
  );
  return {
    ...conversation,
    messages,
    viewerStates: filterValues(
      conversation.viewerStates,
      (state) => state.messageId in messages
    ),
    earlyUpdates: {},
    pendingRevisions: [],
    lastSequence: Math.max(
      conversation.lastSequence,
      latestMessages[0]?.sequence ?? 0
    ),
    generation: conversation.generation + 1,
  };
}
