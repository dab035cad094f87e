import { StyleSheet } from 'react-native';
import { usePosts } from '../../api/posts';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import FloatingButton from '../Controls/FloatingButton';
import PostList from '../Posts/PostList';
import EmptyState from '../Screens/EmptyState';

const styles = StyleSheet.create({ list: { paddingTop: 16 } });

function NewsSection({ chapterId, canEdit }) {
  const query = usePosts({ scope: 'chapter', chapterId });
  return (
    <>
      <PostList
        query={query}
        hasFloatingButton={canEdit}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            icon="newspaper-variant-outline"
            title={translate('hub.news.emptyTitle')}
            message={translate(
              canEdit ? 'hub.news.emptyLeader' : 'hub.news.emptyMember'
            )}
          />
        }
      />
      {canEdit && (
        <FloatingButton
          icon="plus"
          label={translate('posts.new')}
          onPress={() =>
            openScreen('PostEditor', { scope: 'chapter', chapterId })
          }
        />
      )}
    </>
  );
}

export default NewsSection;
