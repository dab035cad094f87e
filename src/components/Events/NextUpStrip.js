import { ScrollView, StyleSheet, View } from 'react-native';
import { useNextEvents } from '../../api/events';
import {
  CARD_GAP,
  CONTENT_MAX_WIDTH,
  SCREEN_MARGIN,
} from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import PillButton from '../Controls/PillButton';
import NoticeBanner from '../Display/NoticeBanner';
import SectionHeader from '../Display/SectionHeader';
import SurfaceCard from '../Display/SurfaceCard';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';
import NextUpCard, { CARD_WIDTH } from './NextUpCard';

const EVENT_COUNT = 6;
// A mouse cannot swipe, so the wide layout shows only the cards that fit.
const WIDE_EVENT_COUNT = 3;
const WIDE_CARD_WIDTH =
  (CONTENT_MAX_WIDTH - 2 * SCREEN_MARGIN + CARD_GAP) / WIDE_EVENT_COUNT -
  CARD_GAP;

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 2 },
  row: {
    flexDirection: 'row',
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
  },
  skeleton: { overflow: 'hidden' },
  skeletonCard: { width: CARD_WIDTH },
  skeletonLines: { gap: 10, paddingHorizontal: 12, paddingVertical: 14 },
  notice: { marginHorizontal: SCREEN_MARGIN },
});

function renderSkeletonCard(index) {
  return (
    <SurfaceCard key={index} isPadded={false} style={styles.skeletonCard}>
      <SkeletonBlock height={72} radius={0} />
      <View style={styles.skeletonLines}>
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="55%" height={10} />
      </View>
    </SurfaceCard>
  );
}

function renderContent({ items, isPending, data, refetch }, isWide) {
  if (isPending) {
    return (
      <SkeletonPulse style={[styles.row, styles.skeleton]}>
        {[0, 1, 2].map(renderSkeletonCard)}
      </SkeletonPulse>
    );
  }
  if (items.length === 0) {
    const retry = {
      label: translate('common.retry'),
      onPress: () => refetch(),
    };
    return (
      <NoticeBanner
        tone="neutral"
        icon={data ? 'calendar-blank-outline' : 'cloud-off-outline'}
        message={translate(
          data ? 'events.nextUp.empty' : 'events.nextUp.failed'
        )}
        action={data ? undefined : retry}
        style={styles.notice}
      />
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {items.slice(0, isWide ? WIDE_EVENT_COUNT : EVENT_COUNT).map((event) => (
        <NextUpCard
          key={event.id}
          event={event}
          width={isWide ? WIDE_CARD_WIDTH : CARD_WIDTH}
        />
      ))}
    </ScrollView>
  );
}

/** Home's section of upcoming events. It includes its heading and the screen margin. */
function NextUpStrip({ style }) {
  const query = useNextEvents(EVENT_COUNT);
  const isWide = useWideLayout();
  return (
    <View style={style}>
      <SectionHeader
        title={translate('events.nextUp.title')}
        style={styles.header}
      >
        <PillButton
          isSmall
          tone="link"
          label={translate('events.nextUp.all')}
          onPress={() => openScreen('Events', { filter: 'all' })}
        />
      </SectionHeader>
      {renderContent(query, isWide)}
    </View>
  );
}

export default NextUpStrip;
