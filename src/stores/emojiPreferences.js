/** The member's recent emoji, newest first, and skin tone: 0 for yellow, or 1 (light) to 5 (dark). */
import { readCache, writeCache } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';
import { getViewer } from './session';

const CACHE_NAME = 'emojiPreferences';
const MAX_RECENT_COUNT = 16;

export const useEmojiPreferenceStore = createAccountStore({
  recentEmoji: ['👍', '🙌', '🎉', '😂', '❤️'],
  skinTone: 0,
});

function saveEmojiPreferences(changes) {
  useEmojiPreferenceStore.setState(changes);
  writeCache(getViewer().id, CACHE_NAME, useEmojiPreferenceStore.getState());
}

export function recordEmojiUse(emoji) {
  const { recentEmoji } = useEmojiPreferenceStore.getState();
  saveEmojiPreferences({
    recentEmoji: [...new Set([emoji, ...recentEmoji])].slice(
      0,
      MAX_RECENT_COUNT
    ),
  });
}

export function setSkinTone(skinTone) {
  saveEmojiPreferences({ skinTone });
}

export async function restoreEmojiPreferences(accountId) {
  const preferences = await readCache(accountId, CACHE_NAME);
  if (preferences && getViewer()?.id === accountId) {
    useEmojiPreferenceStore.setState(preferences);
  }
}
