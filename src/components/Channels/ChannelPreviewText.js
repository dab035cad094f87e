import { useBlockedIds } from '../../api/blocks';
import { useDraftText } from '../../stores/drafts';
import { useProfileSummary } from '../../stores/profiles';
import { useViewer } from '../../stores/session';
import { getDisplayName } from '../../utils/members';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';
import { useMessagePreview } from '../Messages/useMessagePreview';

function usePreviewText({ kind, description, lastMessage }) {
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

/** The second line of a channel row: the viewer's draft, or else the last message. */
function ChannelPreviewText({ channel, showsDraft }) {
  const previewText = usePreviewText(channel);
  const draftText = useDraftText(channel.id);
  const hasDraft = showsDraft && Boolean(draftText?.trim());
  return (
    <ThemedText variant="bodyMedium" color="onSurfaceVariant" numberOfLines={1}>
      {hasDraft && (
        <ThemedText variant="labelLarge" color="tertiary">
          {translate('channels.draft')}
        </ThemedText>
      )}
      {hasDraft ? draftText : previewText}
    </ThemedText>
  );
}

export default ChannelPreviewText;
