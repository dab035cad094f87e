import { useEffect } from 'react';
import { useBlockedIds } from '../../api/blocks';
import { fetchMessage } from '../../api/messageHistory';
import { useConnectionStore } from '../../stores/connection';
import { useStoredMessage } from '../../stores/messages';
import { useProfileSummary } from '../../stores/profiles';
import { getDisplayName } from '../../utils/members';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import { useMessagePreview } from './useMessagePreview';

/** Returns the `name` and `text` that stand for a quoted message, and fetches one that is not loaded. */
export function useQuote(channelId, messageId) {
  const message = useStoredMessage(channelId, messageId);
  const sender = useProfileSummary(message?.senderId);
  const preview = useMessagePreview(message);
  const isBlocked = useBlockedIds().has(message?.senderId);
  const isConnected = useConnectionStore(
    (state) => state.socketStatus === 'connected'
  );

  const isMissing = !message;
  useEffect(() => {
    if (isMissing && isConnected) {
      // After a failure the quote keeps its placeholder, and pressing it tries again.
      fetchMessage(channelId, messageId).catch(() => {});
    }
  }, [isMissing, isConnected, channelId, messageId]);

  if (isMissing || isBlocked) {
    return {
      name: '',
      text: translate(
        isMissing ? 'messages.quoteMissing' : 'messages.blockedQuote'
      ),
    };
  }
  if (sender === undefined) {
    return { name: '', text: preview };
  }
  return {
    name: sender ? getFirstName(sender.name) : getDisplayName(null),
    text: preview,
  };
}
