import { Image, StyleSheet, View } from 'react-native';
import { buildApiUrl } from '../../api/client';
import { RADII } from '../../constants/layout';
import { useProfileSummary } from '../../stores/profiles';
import MemberAvatar from '../Display/MemberAvatar';
import ThemedText from '../Display/ThemedText';
import HighlightedText from './HighlightedText';
import MessageHeader from './MessageHeader';
import { useMessageLine } from './useMessagePreview';

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, gap: 2 },
  thumbnail: { width: 48, height: 48, borderRadius: RADII.thumbnail },
});

/** A message outside its conversation, with no controls of its own. The words of `query` are marked. */
function MessageSummary({
  message,
  query = '',
  numberOfLines = 2,
  formatSentAt,
  style,
}) {
  const sender = useProfileSummary(message.senderId);
  const line = useMessageLine(message);
  return (
    <View style={[styles.summary, style]}>
      <MemberAvatar profile={sender} />
      <View style={styles.content}>
        <MessageHeader message={message} formatSentAt={formatSentAt} />
        <ThemedText numberOfLines={numberOfLines}>
          <HighlightedText text={line} query={query} />
        </ThemedText>
      </View>
      {message.image && (
        <Image
          aria-hidden
          source={{ uri: buildApiUrl(message.image.thumbnailUrl) }}
          style={styles.thumbnail}
        />
      )}
    </View>
  );
}

export default MessageSummary;
