import { StyleSheet, View } from 'react-native';
import { describeError } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const ICONS_BY_RESTRICTION = {
  cannot_message: 'cancel',
  channel_archived: 'archive-outline',
  channel_read_only: 'lock-outline',
};

const styles = StyleSheet.create({
  notice: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
  text: { flexShrink: 1 },
});

/** Replaces the composer where the viewer cannot post. */
function PostingNotice({ restriction }) {
  return (
    <View style={styles.notice}>
      <GlyphIcon name={ICONS_BY_RESTRICTION[restriction]} size={20} />
      <ThemedText
        variant="bodyMedium"
        color="onSurfaceVariant"
        style={styles.text}
      >
        {describeError({ code: restriction })}
      </ThemedText>
    </View>
  );
}

export default PostingNotice;
