import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { usePosts } from '../../api/posts';
import { refreshQueries } from '../../api/queryClient';
import ConfirmEmailBanner from '../../components/Account/ConfirmEmailBanner';
import PillButton from '../../components/Controls/PillButton';
import SectionHeader from '../../components/Display/SectionHeader';
import NextUpStrip from '../../components/Events/NextUpStrip';
import AnnouncementStrip from '../../components/Home/AnnouncementStrip';
import HomeHeader from '../../components/Home/HomeHeader';
import HomeSidebar, { SIDEBAR_WIDTH } from '../../components/Home/HomeSidebar';
import ShortcutRow from '../../components/Home/ShortcutRow';
import WelcomeCard from '../../components/Home/WelcomeCard';
import PostList from '../../components/Posts/PostList';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import {
  CONTENT_MAX_WIDTH,
  DETAILS_PANEL_MIN_WIDTH,
  SCREEN_MARGIN,
} from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { isLeader } from '../../utils/members';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  feed: { flex: 1 },
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 16 },
  nextUp: { marginTop: 8 },
  newsHeader: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    marginBottom: 2,
  },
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
      maxWidth={CONTENT_MAX_WIDTH + (hasSidebar ? SIDEBAR_WIDTH : 0)}
    >
      <View style={styles.columns}>
        <View style={styles.feed}>
          <PostList
            ref={list}
            query={query}
            onRefresh={() => refreshQueries({ type: 'active' })}
            header={
              <>
                <ShortcutRow />
                <ConfirmEmailBanner style={styles.banner} />
                <WelcomeCard />
                <AnnouncementStrip />
                <NextUpStrip style={styles.nextUp} />
                <SectionHeader
                  title={translate('posts.scopes.chapter')}
                  style={styles.newsHeader}
                >
                  {canPost && (
                    <PillButton
                      isSmall
                      tone="tonal"
                      icon="plus"
                      label={translate('posts.new')}
                      onPress={() =>
                        openScreen('PostEditor', { scope: 'chapter' })
                      }
                    />
                  )}
                </SectionHeader>
              </>
            }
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
