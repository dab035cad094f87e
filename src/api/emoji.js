import { sendRequest } from './client';
import { useResourceMutation, useResourceQuery } from './queryHooks';
import { zCustomEmojiRead, zListCustomEmojiResponse } from './schemas.gen';

const NO_EMOJI = [];
// Every message row that shows an emoji mounts this query. Socket events keep it current.
const STALE_TIME_MS = 60 * 60_000;

export function useCustomEmojiQuery() {
  return useResourceQuery({
    resource: 'emoji',
    path: '/emoji',
    schema: zListCustomEmojiResponse,
    persist: true,
    staleTime: STALE_TIME_MS,
  });
}

/** Returns every custom emoji as `{id, shortcode, imageUrl}`; empty until they have loaded. */
export function useCustomEmoji() {
  return useCustomEmojiQuery().data?.items ?? NO_EMOJI;
}

export function useCreateCustomEmoji() {
  return useResourceMutation({
    resources: ['emoji'],
    mutationFn: (body) =>
      sendRequest('POST', '/emoji', { body, schema: zCustomEmojiRead }),
  });
}

export function useDeleteCustomEmoji() {
  return useResourceMutation({
    resources: ['emoji'],
    mutationFn: (emojiId) => sendRequest('DELETE', `/emoji/${emojiId}`),
  });
}
