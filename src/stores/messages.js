/** The messages of each channel. They live outside the query cache, where a fetch would overwrite events. */
import {
  readCacheEntries,
  removeCache,
  writeCache,
} from '../utils/accountStorage';
import {
  EMPTY_CONVERSATION,
  trimConversation,
} from '../utils/conversationState';
import { createAccountStore } from './accountStore';

const NAME_PREFIX = 'messages:';
const WRITE_DELAY_MS = 300;
const MAX_BACKGROUND_MESSAGE_COUNT = 200;

// `errors[channelId]` is the failure of the channel's most recent fetch of its latest page.
export const useMessageStore = createAccountStore({
  conversations: {},
  errors: {},
  isRestored: false,
});

// One entry for each mounted conversation screen.
const retainedChannels = new Set();

export function getConversation(channelId) {
  return (
    useMessageStore.getState().conversations[channelId] ?? EMPTY_CONVERSATION
  );
}

/** Returns `select(conversation)`, and renders again only when that value changes. */
export function useConversation(
  channelId,
  select = (conversation) => conversation
) {
  return useMessageStore((state) =>
    select(state.conversations[channelId] ?? EMPTY_CONVERSATION)
  );
}

export function useStoredMessage(channelId, messageId) {
  return useConversation(channelId, ({ messages }) => messages[messageId]);
}

/** Returns the viewer's own `{reactions, reported}` for a message, or undefined if there is none. */
export function useViewerState({ channelId, id }) {
  return useConversation(channelId, ({ viewerStates }) => viewerStates[id]);
}

export function updateConversation(channelId, update) {
  const conversation = getConversation(channelId);
  const updated = update(conversation);
  if (updated !== conversation) {
    useMessageStore.setState(({ conversations }) => ({
      conversations: { ...conversations, [channelId]: updated },
    }));
  }
}

export function removeConversation(channelId) {
  const { [channelId]: removed, ...conversations } =
    useMessageStore.getState().conversations;
  if (removed) {
    useMessageStore.setState({ conversations });
  }
}

export function setConversationError(channelId, error) {
  useMessageStore.setState(({ errors }) => ({
    errors: { ...errors, [channelId]: error },
  }));
}

/** Keeps a channel's older messages in memory until the returned function is called. */
export function retainConversation(channelId) {
  const entry = { channelId };
  retainedChannels.add(entry);
  return () => {
    retainedChannels.delete(entry);
  };
}

function storeConversation(accountId, channelId) {
  const conversation = getConversation(channelId);
  if (conversation.syncedRevision === null) {
    removeCache(accountId, NAME_PREFIX + channelId);
    return;
  }
  const trimmed = trimConversation(conversation);
  writeCache(accountId, NAME_PREFIX + channelId, trimmed);
  const isRetained = [...retainedChannels].some(
    (entry) => entry.channelId === channelId
  );
  if (
    !isRetained &&
    Object.keys(conversation.messages).length > MAX_BACKGROUND_MESSAGE_COUNT
  ) {
    updateConversation(channelId, () => trimmed);
  }
}

/** Restores the account's conversations, then stores their changes until the returned function is called. */
export function startMessagePersistence(accountId) {
  const changedIds = new Set();
  let timer = null;
  let isStopped = false;

  function storeChangedConversations() {
    timer = null;
    const channelIds = [...changedIds];
    changedIds.clear();
    channelIds.forEach((channelId) => storeConversation(accountId, channelId));
  }

  const unsubscribe = useMessageStore.subscribe(
    ({ conversations }, previous) => {
      for (const channelId of Object.keys({
        ...previous.conversations,
        ...conversations,
      })) {
        if (
          previous.isRestored &&
          conversations[channelId] !== previous.conversations[channelId]
        ) {
          changedIds.add(channelId);
          timer ??= setTimeout(storeChangedConversations, WRITE_DELAY_MS);
        }
      }
    }
  );

  readCacheEntries(accountId, NAME_PREFIX).then((conversations) => {
    // This drops any event that came first. The revision gap that it leaves causes a fetch.
    if (!isStopped) {
      useMessageStore.setState({ conversations, isRestored: true });
    }
  });

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
    useMessageStore.setState(useMessageStore.getInitialState());
  };
}
