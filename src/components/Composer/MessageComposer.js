import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { editMessage } from '../../api/messages';
import { queueMessage } from '../../realtime/outboxSender';
import { clearDraft, stopEdit, updateActiveDraft } from '../../stores/drafts';
import { useStoredMessage } from '../../stores/messages';
import { showErrorSnackbar } from '../../stores/overlays';
import { replaceShortcodes } from '../../utils/emojiCatalog';
import {
  getChannelLabel,
  MAX_MESSAGE_LENGTH,
  serializeDraft,
} from '../../utils/messageText';
import { countCharacters } from '../../utils/text';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import ThemedText from '../Display/ThemedText';
import EmojiPicker from '../Emoji/EmojiPicker';
import { useEmojiEntries } from '../Emoji/useEmojiEntries';
import { usePastedImage } from '../Media/usePastedImage';
import AttachmentBar from './AttachmentBar';
import ComposerField from './ComposerField';
import DraftContextBar from './DraftContextBar';
import SuggestionList from './SuggestionList';
import { useAttachment } from './useAttachment';
import { useComposerText } from './useComposerText';
import { useSuggestions } from './useSuggestions';

const LENGTH_WARNING_COUNT = 200;

const styles = StyleSheet.create({
  composer: { gap: 4, paddingLeft: 6, paddingRight: 12, paddingVertical: 8 },
  wideComposer: {
    paddingLeft: 24,
    paddingRight: 24,
    paddingTop: 12,
    paddingBottom: 16,
  },
  length: { textAlign: 'right' },
});

/** Writes a new message, a reply or an edit. Its text lives in the draft store, so typing renders only this. */
function MessageComposer({ channel, onSend }) {
  const channelId = channel.id;
  const isWide = useWideLayout();
  const inputRef = useRef(null);
  const { draft, cursor, insertText, inputProps } = useComposerText(channelId);
  const { allEntries } = useEmojiEntries();
  const completion = useSuggestions({
    channelId,
    draft,
    cursor,
    insertText,
    emojiEntries: allEntries,
  });
  const attachment = useAttachment(channelId);
  const editedMessage = useStoredMessage(channelId, draft.messageId);
  const [isPickingEmoji, setIsPickingEmoji] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const isEdit = Boolean(draft.messageId);
  const contextMessageId = draft.messageId ?? draft.replyToId;
  const text = replaceShortcodes(serializeDraft(draft), allEntries);
  const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(text);
  const hasImage = Boolean(isEdit ? editedMessage?.image : attachment.upload);
  const isBusy = isEdit ? isSaving : attachment.isPresent && !attachment.upload;
  const canSubmit = (text !== '' || hasImage) && remainingCount >= 0 && !isBusy;

  usePastedImage(attachment.start, !isEdit);

  useEffect(() => {
    if (contextMessageId || isWide) {
      inputRef.current.focus();
    }
  }, [contextMessageId, isWide]);

  async function saveEdit() {
    setIsSaving(true);
    await editMessage(draft.messageId, text).then(
      () => stopEdit(channelId),
      showErrorSnackbar
    );
    setIsSaving(false);
  }

  function submitDraft() {
    if (canSubmit && isEdit) {
      saveEdit();
    } else if (canSubmit) {
      queueMessage({
        channelId,
        text,
        image: attachment.upload,
        replyToId: draft.replyToId,
      });
      clearDraft(channelId);
      onSend();
    }
  }

  function cancelContext() {
    if (isEdit) {
      stopEdit(channelId);
    } else {
      updateActiveDraft(channelId, { replyToId: null });
    }
  }

  function acceptSuggestion(
    suggestion = completion.suggestions[completion.selectedIndex]
  ) {
    completion.acceptSuggestion(suggestion);
    inputRef.current.focus();
  }

  /** Only a key event with modifier state can be cancelled. A phone's Return key adds a line. */
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    const suggestionCommands = {
      Enter: acceptSuggestion,
      Tab: acceptSuggestion,
      ArrowUp: () => completion.moveSelection(-1),
      ArrowDown: () => completion.moveSelection(1),
      Escape: completion.dismissSuggestions,
    };
    const commands =
      completion.suggestions.length > 0
        ? suggestionCommands
        : { Enter: submitDraft, Escape: cancelContext };
    if (isWide && shiftKey === false && !isComposing && commands[key]) {
      event.preventDefault();
      commands[key]();
    }
  }

  function insertEmoji(value) {
    insertText(value);
    inputRef.current.focus();
  }

  return (
    <View style={[styles.composer, isWide && styles.wideComposer]}>
      {completion.suggestions.length > 0 && (
        <SuggestionList
          suggestions={completion.suggestions}
          selectedIndex={completion.selectedIndex}
          isWide={isWide}
          onSelect={acceptSuggestion}
        />
      )}
      {contextMessageId && (
        <DraftContextBar
          channelId={channelId}
          messageId={contextMessageId}
          isEdit={isEdit}
          onCancel={cancelContext}
        />
      )}
      {attachment.isPresent && !isEdit && (
        <AttachmentBar attachment={attachment} />
      )}
      {remainingCount <= LENGTH_WARNING_COUNT && (
        <ThemedText
          variant="labelMedium"
          color={remainingCount < 0 ? 'error' : 'onSurfaceVariant'}
          style={styles.length}
        >
          {translate(
            remainingCount < 0 ? 'composer.tooLong' : 'composer.remaining',
            { count: Math.abs(remainingCount) }
          )}
        </ThemedText>
      )}
      <ComposerField
        ref={inputRef}
        isWide={isWide}
        isEdit={isEdit}
        canSubmit={canSubmit}
        title={getChannelLabel(channel)}
        onPickImage={attachment.pick}
        onPickEmoji={() => setIsPickingEmoji(true)}
        onSubmit={submitDraft}
        onKeyPress={handleKeyPress}
        {...inputProps}
      />
      {isPickingEmoji && (
        <EmojiPicker
          onSelect={insertEmoji}
          onClose={() => setIsPickingEmoji(false)}
        />
      )}
    </View>
  );
}

export default memo(MessageComposer);
