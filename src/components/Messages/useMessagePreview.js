import { useProfileSummaries } from '../../stores/profiles';
import { useViewerState } from '../../stores/messages';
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

/** Returns one line that stands for `message`, or '' if that is null. */
export function useMessagePreview(message) {
  const viewerState = useViewerState(message ?? {});
  const profiles = useProfileSummaries(listMentionedIds(message?.text ?? ''));
  if (!message) {
    return '';
  }
  const withheldReason = getWithheldReason(message, viewerState);
  if (withheldReason) {
    return translate(`messages.withheld.${withheldReason}`);
  }
  const text = formatPlainText(message.text, (profileId) => profiles[profileId]);
  const line = Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
  return line || translate('messages.photo');
}
