import { useBlockedIds } from '../../api/blocks';
import { useDraftText } from '../../stores/drafts';
import { useOutboxStore } from '../../stores/outbox';
import { useProfileSummary } from '../../stores/profiles';
import { useViewer } from '../../stores/session';
import { getDisplayName } from '../../utils/members';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import { useMessagePreview } from '../Messages/useMessagePreview';

function useLastMessageText({ kind, description, lastMessage }) {
  const viewer = useViewer();
  const blockedIds = useBlockedIds();
  const sender = useProfileSummary(lastMessage?.senderId);
  const text = useMessagePreview(lastMessage);
  if (!lastMessage) {
    return description || translate('channels.noMessages');
  }
  if (lastMessage.deleted || lastMessage.hidden) {
    return text;
  }
  if (blockedIds.has(lastMessage.senderId)) {
    return translate('channels.blockedPreview');
  }
  if (lastMessage.senderId === viewer.id) {
    return translate('channels.ownPreview', { text });
  }
  if (kind === 'dm' || sender === undefined) {
    return text;
  }
  return translate('channels.preview', {
    sender: sender ? getFirstName(sender.name) : getDisplayName(sender),
    text,
  });
}

/**
 * Returns the second line of a channel row: a refused message, the viewer's draft, or else the last
 * message. `prefix` is the `{label, color}` that marks the first two.
 */
export function useChannelPreview(channel, showsDraft) {
  const messageText = useLastMessageText(channel);
  const draftText = useDraftText(channel.id).trim();
  const refusedItem = useOutboxStore(({ items }) =>
    items.find((item) => item.errorCode && item.channelId === channel.id)
  );
  const refusedText = useMessagePreview(refusedItem);
  if (refusedItem) {
    const prefix = { label: translate('messages.notSent'), color: 'error' };
    return { prefix, text: refusedText };
  }
  if (showsDraft && draftText !== '') {
    const prefix = { label: translate('channels.draft'), color: 'tertiary' };
    return { prefix, text: draftText };
  }
  return { prefix: null, text: messageText };
}
