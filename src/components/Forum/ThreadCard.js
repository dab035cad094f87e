import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { getDisplayName } from '../../utils/members';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import MemberAvatar from '../Display/MemberAvatar';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import ThreadTags from './ThreadTags';

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  age: { flexShrink: 0, marginLeft: 'auto' },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.pill },
  title: { marginTop: 8, marginBottom: 2 },
  footer: { marginTop: 10 },
  author: { flexGrow: 1, maxWidth: '85%', marginLeft: 2 },
});

function ThreadCard({ thread }) {
  const { colors } = useTheme();
  const authorName = getDisplayName(thread.author);
  const replyCount = translate('forum.replyCount', {
    count: thread.replyCount,
  });
  const age = formatAge(thread.lastReplyAt);

  return (
    <SurfaceCard
      onPress={() => openScreen('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <ThreadTags thread={thread} />
        <ThemedText
          variant="bodySmall"
          color={thread.unread ? 'primary' : 'onSurfaceVariant'}
          weight={thread.unread ? 'semiBold' : 'regular'}
          style={styles.age}
        >
          {age}
        </ThemedText>
        {thread.unread && (
          <View
            role="img"
            aria-label={translate('forum.unread')}
            style={[styles.unreadDot, { backgroundColor: colors.primary }]}
          />
        )}
      </View>
      <ThemedText
        variant="titleMedium"
        weight="bold"
        numberOfLines={2}
        style={styles.title}
      >
        {thread.title}
      </ThemedText>
      <ThemedText
        variant="bodyMedium"
        color="onSurfaceVariant"
        numberOfLines={2}
      >
        {thread.excerpt}
      </ThemedText>
      <View style={[styles.row, styles.footer]}>
        <MemberAvatar profile={thread.author} size={24} />
        <ThemedText
          variant="bodySmall"
          weight="semiBold"
          numberOfLines={1}
          style={styles.author}
        >
          {authorName}
        </ThemedText>
        <GlyphIcon name="comment-outline" size={16} />
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {replyCount}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

export default ThreadCard;
