import { StyleSheet } from 'react-native';
import { usePosts } from '../../api/posts';
import FloatingButton from '../../components/Controls/FloatingButton';
import PostList from '../../components/Posts/PostList';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

function AnnouncementsScreen() {
  const query = usePosts({ scope: 'state' });
  const canPost = isStateOfficer(useViewer());
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('announcements.title')}
          subtitle={translate('announcements.subtitle')}
        />
      }
    >
      <PostList
        query={query}
        hasFloatingButton={canPost}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={translate('announcements.empty.title')}
            message={translate('announcements.empty.message')}
          />
        }
      />
      {canPost && (
        <FloatingButton
          icon="plus"
          label={translate('announcements.new')}
          onPress={() => openScreen('PostEditor', { scope: 'state' })}
        />
      )}
    </ScreenFrame>
  );
}

export default AnnouncementsScreen;
