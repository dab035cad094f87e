import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import { useQuote } from '../Messages/useQuote';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 12 },
  text: { flex: 1 },
});

/** The message that the draft answers or, with `isEdit`, changes. */
function DraftContextBar({ channelId, messageId, isEdit, onCancel }) {
  const { name, text } = useQuote(channelId, messageId);
  const replyTitle = name
    ? translate('composer.replyingTo', { name })
    : translate('composer.replying');
  return (
    <View style={styles.bar}>
      <GlyphIcon
        name={isEdit ? 'pencil-outline' : 'reply-outline'}
        size={20}
        color="primary"
      />
      <View style={styles.text}>
        <ThemedText variant="labelMedium" color="primary" numberOfLines={1}>
          {isEdit ? translate('composer.editing') : replyTitle}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {text}
        </ThemedText>
      </View>
      <IconAction
        icon="close"
        iconSize={20}
        color="onSurfaceVariant"
        label={translate(
          isEdit ? 'composer.cancelEdit' : 'composer.cancelReply'
        )}
        onPress={onCancel}
      />
    </View>
  );
}

export default DraftContextBar;
