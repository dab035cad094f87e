import { useEffect } from 'react';
import { useChannels } from '../api/channels';
import {
  isConversationBehind,
  synchronizeConversation,
} from '../api/messageHistory';
import { MESSAGE_LISTS_RESOURCE } from '../api/messages';
import { refreshQueries } from '../api/queryClient';
import { startDraftPersistence } from '../stores/drafts';
import { restoreEmojiPreferences } from '../stores/emojiPreferences';
import {
  removeConversation,
  startMessagePersistence,
  updateConversation,
  useMessageStore,
} from '../stores/messages';
import { openOutbox, removeOutboxItem, useOutboxStore } from '../stores/outbox';
import { getViewer, useViewer } from '../stores/session';
import {
  applyMessageEvent,
  mergeViewerState,
} from '../utils/conversationState';
import { CONNECTED_EVENT, useSocketEvent } from './events';
import { flushOutbox } from './outboxSender';

function handleMessageEvent({ message }) {
  const { channelId, revision } = message;
  updateConversation(channelId, (conversation) =>
    applyMessageEvent(conversation, message)
  );
  if (message.senderId === getViewer()?.id) {
    removeOutboxItem(message.clientId);
  }
  if (
    useMessageStore.getState().isRestored &&
    isConversationBehind(channelId, revision)
  ) {
    synchronizeConversation(channelId, revision);
  }
}

/** Refetches the pinned, image and search lists that show `message`, or should now. */
function refreshMessageLists(message) {
  refreshQueries({
    predicate: ({ queryKey: [resource, path], state }) =>
      resource === MESSAGE_LISTS_RESOURCE &&
      ((message.pinned && path === `/channels/${message.channelId}/pins`) ||
        Boolean(
          state.data?.pages.some((page) =>
            page.items.some(({ id }) => id === message.id)
          )
        )),
  });
}

function handleMessageUpdate(event) {
  handleMessageEvent(event);
  refreshMessageLists(event.message);
}

function handleViewerEvent({ channelId, state }) {
  updateConversation(channelId, (conversation) =>
    mergeViewerState(conversation, state)
  );
}

/** Forgets the channels that the member has left, and caches the others one at a time. */
async function synchronizeChannels(accountId, channels) {
  const joinedIds = new Set(channels.map((channel) => channel.id));
  Object.keys(useMessageStore.getState().conversations)
    .filter((channelId) => !joinedIds.has(channelId))
    .forEach(removeConversation);
  for (const { id, revision } of channels) {
    if (useOutboxStore.getState().accountId !== accountId) {
      return;
    }
    if (
      isConversationBehind(id, revision) &&
      !(await synchronizeConversation(id, revision))
    ) {
      return;
    }
  }
}

/** Keeps the message store synchronized with the server, and sends the outbox. */
export function useMessageSync() {
  const accountId = useViewer()?.id;
  const isRestored = useMessageStore((state) => state.isRestored);
  const { data, dataUpdatedAt } = useChannels();

  useSocketEvent('message.new', handleMessageEvent);
  useSocketEvent('message.updated', handleMessageUpdate);
  useSocketEvent('message.viewer', handleViewerEvent);
  useSocketEvent(CONNECTED_EVENT, flushOutbox);

  useEffect(() => {
    const stopFunctions = [
      startMessagePersistence(accountId),
      startDraftPersistence(accountId),
      openOutbox(accountId),
    ];
    restoreEmojiPreferences(accountId);
    flushOutbox();
    return () => stopFunctions.forEach((stop) => stop());
  }, [accountId]);

  // `dataUpdatedAt` retries after a reconnection even if the list has not changed.
  useEffect(() => {
    if (isRestored && data) {
      synchronizeChannels(accountId, data.items);
    }
  }, [accountId, isRestored, data, dataUpdatedAt]);
}
