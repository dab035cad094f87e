import { useState } from 'react';
import { updateActiveDraft, useActiveDraft } from '../../stores/drafts';
import { findEditEnd } from '../../utils/messageText';

/** The active draft and its cursor. `inputProps` go to the TextInput. */
export function useComposerText(channelId) {
  const draft = useActiveDraft(channelId);
  const [{ position, isForced }, setCursor] = useState({
    position: Infinity,
    isForced: false,
  });
  const cursor = Math.min(position, draft.text.length);

  // Platforms report the new selection and the new text in either order, so an edit sets the cursor too.
  function changeText(text) {
    updateActiveDraft(channelId, { text });
    setCursor({ position: findEditEnd(draft.text, text), isForced: false });
  }

  /** Replaces the text from `start` to the cursor. `mentions` are those that `insertion` adds. */
  function insertText(insertion, { start = cursor, mentions } = {}) {
    updateActiveDraft(channelId, {
      text: draft.text.slice(0, start) + insertion + draft.text.slice(cursor),
      mentions: { ...draft.mentions, ...mentions },
    });
    setCursor({ position: start + insertion.length, isForced: true });
  }

  return {
    draft,
    cursor,
    insertText,
    inputProps: {
      value: draft.text,
      selection: isForced ? { start: cursor, end: cursor } : undefined,
      onChangeText: changeText,
      onSelectionChange: ({ nativeEvent }) =>
        setCursor({ position: nativeEvent.selection.end, isForced: false }),
    },
  };
}
