import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { ConversationContext } from '../../context/conversationContext';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  icon: { width: 40, textAlign: 'center' },
  text: { flexShrink: 1 },
});

/** Stands for consecutive messages of blocked members, and shows them when pressed. */
function BlockedMessages({ messageIds }) {
  const { revealMessages } = useContext(ConversationContext);
  return (
    <PressableSurface
      isRow
      onPress={() => revealMessages(messageIds)}
      style={styles.row}
    >
      <GlyphIcon name="cancel" size={20} style={styles.icon} />
      <ThemedText
        variant="bodyMedium"
        color="onSurfaceVariant"
        style={styles.text}
      >
        {translate('messages.blocked', { count: messageIds.length })}
      </ThemedText>
      <ThemedText variant="labelLarge" color="primary">
        {translate('messages.show')}
      </ThemedText>
    </PressableSurface>
  );
}

export default BlockedMessages;
