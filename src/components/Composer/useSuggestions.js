import { useState } from 'react';
import { useChannelMembers } from '../../api/channels';
import { useViewer } from '../../stores/session';
import { searchEmoji } from '../../utils/emojiCatalog';
import { createMentionLabel, findCompletion } from '../../utils/messageText';
import { matchesName } from '../../utils/searchMatches';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const MAX_SUGGESTION_COUNT = 5;
const MEMBER_SEARCH_DELAY_MS = 100;

/** Completes the `@name` or `:shortcode` before the cursor. Each suggestion is a `{profile}` or an `{emoji}`. */
export function useSuggestions({
  channelId,
  draft,
  cursor,
  insertText,
  emojiEntries,
}) {
  const viewerId = useViewer().id;
  const completion = findCompletion(draft, cursor);
  const isMention = completion?.kind === 'mention';
  const memberQuery = useDebouncedValue(
    isMention ? completion.query : '',
    MEMBER_SEARCH_DELAY_MS
  );
  const members = useChannelMembers(channelId, memberQuery, {
    enabled: isMention,
  });
  // Both apply only to the text for which they were set.
  const [selection, setSelection] = useState({ text: null, index: 0 });
  const [dismissedText, setDismissedText] = useState(null);

  function listSuggestions() {
    if (!completion || dismissedText === draft.text) {
      return [];
    }
    if (!isMention) {
      return searchEmoji(emojiEntries, completion.query).map((emoji) => ({
        emoji,
      }));
    }
    // The loaded members may be those of an earlier query, and Enter must not accept a stale one.
    return members.items
      .filter(
        (profile) =>
          profile.id !== viewerId && matchesName(profile.name, completion.query)
      )
      .map((profile) => ({ profile }));
  }

  const suggestions = listSuggestions().slice(0, MAX_SUGGESTION_COUNT);
  const selectedIndex =
    selection.text === draft.text && selection.index < suggestions.length
      ? selection.index
      : 0;

  function acceptSuggestion({ profile, emoji }) {
    const { start } = completion;
    if (profile) {
      const label = createMentionLabel(profile, draft.mentions);
      insertText(`${label} `, { start, mentions: { [label]: profile.id } });
    } else {
      insertText(`${emoji.value} `, { start });
    }
  }

  return {
    suggestions,
    selectedIndex,
    acceptSuggestion,
    moveSelection: (step) =>
      setSelection({
        text: draft.text,
        index: (selectedIndex + step + suggestions.length) % suggestions.length,
      }),
    dismissSuggestions: () => setDismissedText(draft.text),
  };
}
