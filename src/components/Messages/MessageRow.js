import { memo, useContext, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { ConversationContext } from '../../context/conversationContext';
import { useViewerState } from '../../stores/messages';
import { useWideLayout } from '../../utils/useWideLayout';
import BlockedMessages from './BlockedMessages';
import MessageBody from './MessageBody';
import MessageDivider from './MessageDivider';
import MessageHeader from './MessageHeader';
import MessageToolbar from './MessageToolbar';
import SenderButton from './SenderButton';
import { getWithheldReason } from './useMessagePreview';

const LONG_PRESS_DELAY_MS = 350;
const AVATAR_SIZE = 40;
const AVATAR_GAP = 12;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: AVATAR_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 3,
    cursor: 'auto',
  },
  wideRow: { borderRadius: RADII.input },
  firstRow: { marginTop: 4, paddingTop: 6 },
  continuingRow: { paddingLeft: SCREEN_MARGIN + AVATAR_SIZE + AVATAR_GAP },
  content: { flex: 1, gap: 2 },
});

/** One message of a conversation, below its dividers. `message` has no id while it is in the outbox. */
function MessageRow({
  message,
  hasHeader,
  startsDay,
  startsUnread,
  blockedIds,
  isHighlighted,
}) {
  const { colors } = useTheme();
  const isWide = useWideLayout();
  const { showActions } = useContext(ConversationContext);
  const viewerState = useViewerState(message);
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);

  const withheldReason = getWithheldReason(message, viewerState);
  const hasActions = !withheldReason;
  const handleLongPress = hasActions ? () => showActions(message) : undefined;

  function getRowStyle({ pressed }) {
    const isTinted = hasActions && (pressed || isHovered);
    return [
      styles.row,
      isWide && styles.wideRow,
      hasHeader ? styles.firstRow : styles.continuingRow,
      isTinted && { backgroundColor: colors.highlight },
      isHighlighted && { backgroundColor: colors.tertiaryContainer },
    ];
  }

  return (
    <>
      {(startsDay || startsUnread) && (
        <MessageDivider
          day={startsDay && message.sentAt}
          isUnread={startsUnread}
        />
      )}
      {blockedIds ? (
        <BlockedMessages messageIds={blockedIds} />
      ) : (
        // Not a button, because it contains some. Screen readers get the actions from the text.
        <Pressable
          accessible={false}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={handleLongPress}
          onPointerEnter={({ nativeEvent }) =>
            setIsHovered(nativeEvent.pointerType === 'mouse')
          }
          onPointerLeave={() => setIsHovered(false)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={getRowStyle}
        >
          {hasHeader && <SenderButton senderId={message.senderId} />}
          <View style={styles.content}>
            {hasHeader && <MessageHeader message={message} />}
            <MessageBody
              message={message}
              withheldReason={withheldReason}
              ownReactions={viewerState?.reactions}
              onLongPress={handleLongPress}
            />
          </View>
          {hasActions && isWide && (isHovered || isFocused) && (
            <MessageToolbar message={message} />
          )}
        </Pressable>
      )}
    </>
  );
}

export default memo(MessageRow);
