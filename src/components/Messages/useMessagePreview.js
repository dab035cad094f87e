import { useViewerState } from '../../stores/messages';
import { useProfileSummaries } from '../../stores/profiles';
import { formatPlainText, listMentionedIds } from '../../utils/messageText';
import { translate } from '../../utils/translation';

const MAX_PREVIEW_LENGTH = 200;

/** Returns the key under `messages.withheld` that replaces a message's content, or null. */
export function getWithheldReason(message, viewerState) {
  if (message.deleted) {
    return 'deleted';
  }
  if (viewerState?.reported) {
    return 'reported';
  }
  return message.hidden ? 'hidden' : null;
}

/** Returns all of `message` as one line of plain text, or '' if there is no message. */
export function useMessageLine(message) {
  const viewerState = useViewerState(message ?? {});
  const profiles = useProfileSummaries(listMentionedIds(message?.text ?? ''));
  if (!message) {
    return '';
  }
  const withheldReason = getWithheldReason(message, viewerState);
  if (withheldReason) {
    return translate(`messages.withheld.${withheldReason}`);
  }
  const text = formatPlainText(
    message.text,
    (profileId) => profiles[profileId]
  );
  return text.replace(/\s+/g, ' ') || translate('messages.photo');
}

/** Returns the start of that line, for a quote or a row of the channel list. */
export function useMessagePreview(message) {
  return Array.from(useMessageLine(message))
    .slice(0, MAX_PREVIEW_LENGTH)
    .join('');
}
