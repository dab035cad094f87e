import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import SurfaceCard from '../Display/SurfaceCard';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';

const TITLE_WIDTHS = ['70%', '50%', '62%'];

const styles = StyleSheet.create({
  list: { gap: 24, padding: SCREEN_MARGIN },
  day: { gap: 10 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 9 },
  lines: { flex: 1, gap: 9 },
});

function renderDay(titleWidth) {
  return (
    <View key={titleWidth} style={styles.day}>
      <SkeletonBlock width={130} height={16} />
      <SurfaceCard isPadded={false} style={styles.card}>
        <SkeletonBlock width={64} height={64} radius={RADII.thumbnail} />
        <View style={styles.lines}>
          <SkeletonBlock width="25%" height={10} />
          <SkeletonBlock width={titleWidth} />
          <SkeletonBlock width="40%" height={10} />
        </View>
      </SurfaceCard>
    </View>
  );
}

/** The loading state of the Events tab. */
function EventListSkeleton() {
  return (
    <SkeletonPulse style={styles.list}>
      {TITLE_WIDTHS.map(renderDay)}
    </SkeletonPulse>
  );
}

export default EventListSkeleton;
