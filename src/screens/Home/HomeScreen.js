import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { usePosts } from '../../api/posts';
import { refreshQueries } from '../../api/queryClient';
import FeedHeader from '../../components/Home/FeedHeader';
import HomeHeader from '../../components/Home/HomeHeader';
import HomeSidebar, { SIDEBAR_WIDTH } from '../../components/Home/HomeSidebar';
import PostList from '../../components/Posts/PostList';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import {
  CONTENT_MAX_WIDTH,
  DETAILS_PANEL_MIN_WIDTH,
} from '../../constants/layout';
import { useViewer } from '../../stores/session';
import { isLeader } from '../../utils/members';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  feed: { flex: 1 },
});

function HomeScreen() {
  const viewer = useViewer();
  const query = usePosts({ scope: 'chapter', chapterId: viewer.chapterId });
  const canPost = isLeader(viewer);
  const hasSidebar = useWindowDimensions().width >= DETAILS_PANEL_MIN_WIDTH;
  const list = useRef(null);
  useScrollToTop(list);

  return (
    <ScreenFrame
      header={<HomeHeader />}
      offlineMessage={translate('states.offline.messagesQueued')}
      maxWidth={CONTENT_MAX_WIDTH + (hasSidebar ? SIDEBAR_WIDTH : 0)}
    >
      <View style={styles.columns}>
        <View style={styles.feed}>
          <PostList
            ref={list}
            isSection
            query={query}
            onRefresh={() => refreshQueries({ type: 'active' })}
            header={<FeedHeader canPost={canPost} />}
            emptyState={
              <EmptyState
                isCompact
                icon="newspaper-variant-outline"
                title={translate('hub.news.emptyTitle')}
                message={translate(
                  canPost ? 'hub.news.emptyLeader' : 'hub.news.emptyMember'
                )}
              />
            }
          />
        </View>
        {hasSidebar && <HomeSidebar />}
      </View>
    </ScreenFrame>
  );
}

export default HomeScreen;
