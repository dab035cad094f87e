import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { usePosts } from '../../api/posts';
import {
  CONTENT_MAX_WIDTH,
  RADII,
  SCREEN_MARGIN,
} from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';
import AnnouncementCard, { ANNOUNCEMENT_HEIGHT } from './AnnouncementCard';

const GAP = 8;
const PHONE_CARD_COUNT = 5;
const WIDE_CARD_COUNT = 2;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: 16 },
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN },
});

/** The latest state announcements, swiped one at a time or side by side. Absent when there are none. */
function AnnouncementStrip() {
  const { items, isPending } = usePosts({ scope: 'state' });
  const isWide = useWideLayout();
  const rowWidth =
    Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) -
    2 * SCREEN_MARGIN;
  const posts = items.slice(0, isWide ? WIDE_CARD_COUNT : PHONE_CARD_COUNT);
  const cardWidth =
    isWide && posts.length > 1 ? (rowWidth - GAP) / 2 : rowWidth;

  if (isPending) {
    return (
      <SkeletonPulse style={[styles.strip, styles.content]}>
        <SkeletonBlock height={ANNOUNCEMENT_HEIGHT} radius={RADII.card} />
      </SkeletonPulse>
    );
  }
  if (posts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + GAP}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {posts.map((post) => (
        <AnnouncementCard
          key={post.id}
          kicker={translate('posts.scopes.state')}
          text={post.text || translate('announcements.photo')}
          width={cardWidth}
          onPress={() => openScreen('Post', { postId: post.id })}
        />
      ))}
      {!isWide && items.length > posts.length && (
        <AnnouncementCard
          kicker={translate('announcements.title')}
          text={translate('announcements.seeAll')}
          width={cardWidth}
          onPress={() => openScreen('Announcements')}
        />
      )}
    </ScrollView>
  );
}

export default AnnouncementStrip;
