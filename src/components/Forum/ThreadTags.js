import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';
import CategoryTag from './CategoryTag';

const styles = StyleSheet.create({
  tags: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  category: { flexShrink: 1 },
});

/** A thread's category, and whether it is pinned or locked. */
function ThreadTags({ thread }) {
  return (
    <View style={styles.tags}>
      <CategoryTag category={thread.category} style={styles.category} />
      {thread.pinned && (
        <StatusTag
          tone="neutral"
          icon="pin"
          label={translate('forum.pinned')}
        />
      )}
      {thread.locked && (
        <StatusTag
          tone="neutral"
          icon="lock"
          label={translate('forum.locked')}
        />
      )}
    </View>
  );
}

export default ThreadTags;
