/** Changes to sent messages, and the lists of messages outside a conversation. */
import { keepPreviousData } from '@tanstack/react-query';
import { sendEvent } from '../realtime/socket';
import { updateConversation } from '../stores/messages';
import { addPendingReaction } from '../stores/pendingReactions';
import { mergeMessage, mergeViewerState } from '../utils/conversationState';
import { applyOwnReaction } from '../utils/reactions';
import { usePagedQuery } from './queryHooks';
import {
  zListReactorsResponse,
  zMessageList,
  zMessageRead,
} from './schemas.gen';

export const MESSAGE_LISTS_RESOURCE = 'messageLists';

export function editMessage(messageId, text) {
  return sendEvent('message.edit', { messageId, text });
}

export function deleteMessage(messageId) {
  return sendEvent('message.delete', { messageId });
}

export function setMessagePinned(messageId, pinned) {
  return sendEvent('message.pin', { messageId, pinned });
}

function applyReactionResult(conversation, message, change) {
  const { reactions = [], reported = false } =
    conversation.viewerStates[message.id] ?? {};
  return mergeViewerState(mergeMessage(conversation, message), {
    messageId: message.id,
    revision: message.revision,
    reactions: applyOwnReaction(reactions, change),
    reported,
  });
}

/** Shows the reaction at once. The acknowledgement replaces it, because that may precede the events. */
export async function setReaction(messageId, emoji, active) {
  const change = { messageId, emoji, active };
  const removePendingReaction = addPendingReaction(change);
  try {
    const message = zMessageRead.parse(await sendEvent('react', change));
    updateConversation(message.channelId, (conversation) =>
      applyReactionResult(conversation, message, change)
    );
  } finally {
    removePendingReaction();
  }
}

export function markRead(channelId, sequence) {
  return sendEvent('read', { channelId, sequence });
}

function useMessageList(path, options) {
  return usePagedQuery({
    resource: MESSAGE_LISTS_RESOURCE,
    path,
    schema: zMessageList,
    staleTime: 0,
    gcTime: 0,
    ...options,
  });
}

export function usePinnedMessages(channelId) {
  return useMessageList(`/channels/${channelId}/pins`);
}

export function useImageMessages(channelId) {
  return useMessageList(`/channels/${channelId}/images`);
}

export function useMessageSearch(query, channelId) {
  return useMessageList('/messages', {
    query: { query, channelId },
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function useReactors(messageId) {
  return usePagedQuery({
    resource: 'reactors',
    path: `/messages/${messageId}/reactions`,
    schema: zListReactorsResponse,
    staleTime: 0,
    gcTime: 0,
  });
}
