/** Fetches pages of messages into the message store. */
import {
  getConversation,
  removeConversation,
  setConversationError,
  updateConversation,
} from '../stores/messages';
import { storeProfileSummaries } from '../stores/profiles';
import { useSessionStore } from '../stores/session';
import { applyLatestPage, mergePage } from '../utils/conversationState';
import { isUnavailableError } from './ApiError';
import { sendRequest } from './client';
import { zMessageList, zMessagePage } from './schemas.gen';

// Channel id to `{token, promise, requiredRevision}`, while its latest page is being fetched.
const synchronizations = new Map();

function getToken() {
  return useSessionStore.getState().token;
}

export function isConversationBehind(channelId, revision) {
  const { syncedRevision } = getConversation(channelId);
  return syncedRevision === null || syncedRevision < revision;
}

async function fetchLatestPages(channelId, synchronization) {
  const isCurrentSession = () => synchronization.token === getToken();
  try {
    do {
      synchronization.requiredRevision = 0;
      const page = await sendRequest('GET', `/channels/${channelId}/messages`, {
        schema: zMessagePage,
      });
      if (!isCurrentSession()) {
        return false;
      }
      storeProfileSummaries(page.profiles);
      updateConversation(channelId, (conversation) =>
        applyLatestPage(conversation, page, Date.now())
      );
    } while (isConversationBehind(channelId, synchronization.requiredRevision));
    return true;
  } catch (error) {
    if (isCurrentSession()) {
      setConversationError(channelId, error);
      if (isUnavailableError(error)) {
        removeConversation(channelId);
      }
    }
    return false;
  } finally {
    if (synchronizations.get(channelId) === synchronization) {
      synchronizations.delete(channelId);
    }
  }
}

/**
 * Fetches the latest page, and resolves to whether that succeeded. A call during a fetch joins it,
 * and repeats it if the page turns out to be older than `revision`.
 */
export function synchronizeConversation(channelId, revision = 0) {
  const running = synchronizations.get(channelId);
  if (running?.token === getToken()) {
    running.requiredRevision = Math.max(running.requiredRevision, revision);
    return running.promise;
  }
  const synchronization = { token: getToken() };
  synchronizations.set(channelId, synchronization);
  setConversationError(channelId, null);
  synchronization.promise = fetchLatestPages(channelId, synchronization);
  return synchronization.promise;
}

async function fetchIntoConversation(channelId, path, options) {
  const token = getToken();
  const { generation } = getConversation(channelId);
  const page = await sendRequest('GET', path, options);
  if (token !== getToken()) {
    return page;
  }
  if (generation !== getConversation(channelId).generation) {
    // The updates that this page may lack were discarded while it was in flight.
    return fetchIntoConversation(channelId, path, options);
  }
  storeProfileSummaries(page.profiles);
  // A link can pair a channel with a message of another one.
  if (page.items.every((message) => message.channelId === channelId)) {
    updateConversation(channelId, (conversation) =>
      mergePage(conversation, page)
    );
  }
  return page;
}

/** `query` holds one sequence: `cursor` for the page before it, `after` or `around`. */
export function fetchMessagePage(channelId, query) {
  return fetchIntoConversation(channelId, `/channels/${channelId}/messages`, {
    query,
    schema: zMessagePage,
  });
}

export async function fetchMessage(channelId, messageId) {
  const { items } = await fetchIntoConversation(
    channelId,
    `/messages/${messageId}`,
    { schema: zMessageList }
  );
  return items[0];
}
