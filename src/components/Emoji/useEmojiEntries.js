import { useMemo } from 'react';
import { useCustomEmoji } from '../../api/emoji';
import { useEmojiPreferenceStore } from '../../stores/emojiPreferences';
import {
  createCustomEntry,
  getCustomShortcode,
  listUnicodeEmoji,
} from '../../utils/emojiCatalog';

/** Returns the entries to pick from. In `allEntries`, a custom emoji precedes a Unicode one of the same name. */
export function useEmojiEntries() {
  const customEmoji = useCustomEmoji();
  const { recentEmoji, skinTone } = useEmojiPreferenceStore();
  return useMemo(() => {
    const customEntries = customEmoji.map(createCustomEntry);
    const isAvailable = (value) =>
      !getCustomShortcode(value) ||
      customEntries.some((entry) => entry.value === value);
    return {
      customEntries,
      allEntries: [...customEntries, ...listUnicodeEmoji(skinTone)],
      recentEntries: recentEmoji
        .filter(isAvailable)
        .map((value) => ({ value, label: value })),
    };
  }, [customEmoji, recentEmoji, skinTone]);
}
