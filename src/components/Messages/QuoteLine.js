import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ConversationContext } from '../../context/conversationContext';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import { useQuote } from './useQuote';

const HIT_SLOP = { top: 13, bottom: 13 };

const styles = StyleSheet.create({
  quote: {
    minHeight: 22,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  bar: { width: 3, alignSelf: 'stretch', marginVertical: 1, borderRadius: 2 },
  name: { maxWidth: 120, flexShrink: 0 },
  text: { flexShrink: 1 },
});

/** The message that a reply answers. Pressing it moves the conversation there. */
function QuoteLine({ channelId, messageId, onLongPress }) {
  const { colors } = useTheme();
  const { jumpToMessage } = useContext(ConversationContext);
  const { name, text } = useQuote(channelId, messageId);
  return (
    <PressableSurface
      aria-label={translate('messages.quote', {
        quote: name ? `${name}: ${text}` : text,
      })}
      hitSlop={HIT_SLOP}
      onPress={() => jumpToMessage(messageId)}
      onLongPress={onLongPress}
      style={styles.quote}
    >
      <View style={[styles.bar, { backgroundColor: colors.outline }]} />
      {name !== '' && (
        <ThemedText
          variant="bodySmall"
          weight="semiBold"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </ThemedText>
      )}
      <ThemedText
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </PressableSurface>
  );
}

export default QuoteLine;
