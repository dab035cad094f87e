/** What the controls of a message do. Each shows its own failure. */
import {
  deleteMessage,
  setMessagePinned,
  setReaction,
} from '../../api/messages';
import { startEdit } from '../../stores/drafts';
import { recordEmojiUse } from '../../stores/emojiPreferences';
import {
  confirmAction,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { getProfileSummary } from '../../stores/profiles';
import { createDraft } from '../../utils/messageText';
import { translate } from '../../utils/translation';

const EDIT_WINDOW_MS = 15 * 60_000;

/** Decides only whether Edit is offered. The server applies the window by its own clock. */
export function isWithinEditWindow(message) {
  return Date.now() - Date.parse(message.sentAt) < EDIT_WINDOW_MS;
}

export function addReaction(message, emoji) {
  setReaction(message.id, emoji, true).catch(showErrorSnackbar);
}

export function toggleReaction(message, emoji, isActive) {
  if (isActive) {
    setReaction(message.id, emoji, false).catch(showErrorSnackbar);
  } else {
    recordEmojiUse(emoji);
    addReaction(message, emoji);
  }
}

export function togglePin(message) {
  setMessagePinned(message.id, !message.pinned).then(
    () =>
      showSnackbar(
        translate(
          message.pinned ? 'messages.unpinnedNotice' : 'messages.pinnedNotice'
        )
      ),
    showErrorSnackbar
  );
}

export function startMessageEdit(message) {
  startEdit(message.channelId, {
    messageId: message.id,
    ...createDraft(message.text, getProfileSummary),
  });
}

export function confirmDeletion(message) {
  confirmAction({
    title: translate('messages.deleteTitle'),
    message: translate('messages.deleteMessage'),
    confirmLabel: translate('common.delete'),
    isDestructive: true,
    onConfirm: () => deleteMessage(message.id),
  });
}
