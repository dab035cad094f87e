/** Changes to sent messages, and the lists of messages outside a conversation. */
import { keepPreviousData } from '@tanstack/react-query';
import { sendEvent } from '../realtime/socket';
import { usePagedQuery } from './queryHooks';
import { zListReactorsResponse, zMessageList } from './schemas.gen';

export const MESSAGE_LISTS_RESOURCE = 'messageLists';

// The message store is updated by the event that follows each acknowledgement.

export function editMessage(messageId, text) {
  return sendEvent('message.edit', { messageId, text });
}

export function deleteMessage(messageId) {
  return sendEvent('message.delete', { messageId });
}

export function setMessagePinned(messageId, pinned) {
  return sendEvent('message.pin', { messageId, pinned });
}

export function setReaction(messageId, emoji, active) {
  return sendEvent('react', { messageId, emoji, active });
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
