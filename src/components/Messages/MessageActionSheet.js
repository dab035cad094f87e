import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { startReply } from '../../stores/drafts';
import { useStoredMessage, useViewerState } from '../../stores/messages';
import { getProfileSummary } from '../../stores/profiles';
import { useViewer } from '../../stores/session';
import { isPrivateChannel } from '../../utils/channels';
import { formatPlainText } from '../../utils/messageText';
import { translate } from '../../utils/translation';
import BottomSheet from '../Dialogs/BottomSheet';
import ListRow from '../Lists/ListRow';
import { useFileActions } from '../Media/useFileActions';
import { useShareActions } from '../Media/useShareActions';
import { openReportSheet } from '../Moderation/reportSheet';
import {
  confirmDeletion,
  isWithinEditWindow,
  startMessageEdit,
  togglePin,
  toggleReaction,
} from './messageCommands';
import MessageSummary from './MessageSummary';
import QuickReactions from './QuickReactions';

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    padding: 12,
    borderRadius: RADII.card,
  },
  separator: { height: 1, marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
  action: { minHeight: 48, gap: 16, paddingHorizontal: 24 },
});

/** The long-press sheet. `conversation` is the context's value, which does not reach into a portal. */
function MessageActionSheet({
  channel,
  message: pressedMessage,
  conversation,
  onClose,
}) {
  const { colors } = useTheme();
  const { copyText, shareText } = useShareActions();
  const { shareFile } = useFileActions();
  const message =
    useStoredMessage(channel.id, pressedMessage.id) ?? pressedMessage;
  const ownReactions = useViewerState(message)?.reactions ?? [];
  const isOwn = useViewer().id === message.senderId;
  const [isVisible, setIsVisible] = useState(true);
  const plainText = formatPlainText(message.text, getProfileSummary);
  const { canReact, canReply } = conversation;

  const actions = [
    canReply && {
      name: 'reply',
      icon: 'reply-outline',
      onPress: () => startReply(channel.id, message.id),
    },
    plainText && {
      name: 'copy',
      icon: 'content-copy',
      onPress: () => copyText(plainText),
    },
    canReply &&
      isOwn &&
      isWithinEditWindow(message) && {
        name: 'edit',
        icon: 'pencil-outline',
        onPress: () => startMessageEdit(message),
      },
    canReply &&
      (channel.canModerate || isPrivateChannel(channel)) && {
        name: message.pinned ? 'unpin' : 'pin',
        icon: message.pinned ? 'pin-off-outline' : 'pin-outline',
        onPress: () => togglePin(message),
      },
    {
      name: 'share',
      icon: 'share-variant-outline',
      onPress: () =>
        message.image ? shareFile(message.image) : shareText(plainText),
    },
    message.reactions.length > 0 && {
      name: 'viewReactions',
      icon: 'account-heart-outline',
      onPress: () => conversation.showReactors(message),
    },
  ];
  const moderationActions = [
    !isOwn && {
      name: 'report',
      icon: 'flag-outline',
      onPress: () =>
        openReportSheet({ targetType: 'message', targetId: message.id }),
    },
    (isOwn || channel.canModerate) && {
      name: 'delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      detail: isOwn ? undefined : translate('messages.actions.asModerator'),
      onPress: () => confirmDeletion(message),
    },
  ];

  function runAction(action) {
    setIsVisible(false);
    action();
  }

  function renderAction({ name, onPress, ...rowProps }) {
    return (
      <ListRow
        key={name}
        title={translate(`messages.actions.${name}`)}
        onPress={() => runAction(onPress)}
        style={styles.action}
        {...rowProps}
      />
    );
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <MessageSummary
        message={message}
        style={[styles.summary, { backgroundColor: colors.background }]}
      />
      {canReact && (
        <QuickReactions
          ownReactions={ownReactions}
          onSelect={(emoji) =>
            runAction(() =>
              toggleReaction(message, emoji, ownReactions.includes(emoji))
            )
          }
          onMore={() => runAction(() => conversation.pickReaction(message))}
        />
      )}
      {actions.filter(Boolean).map(renderAction)}
      <View
        style={[styles.separator, { backgroundColor: colors.outlineVariant }]}
      />
      {moderationActions.filter(Boolean).map(renderAction)}
    </BottomSheet>
  );
}

export default MessageActionSheet;
