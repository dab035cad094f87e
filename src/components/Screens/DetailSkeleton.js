import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import SkeletonBlock from './SkeletonBlock';
import SkeletonPulse from './SkeletonPulse';

const styles = StyleSheet.create({
  page: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { gap: 10 },
});

function renderFact(width) {
  return (
    <View style={styles.fact}>
      <SkeletonBlock width={40} height={40} radius={RADII.input} />
      <SkeletonBlock width={width} />
    </View>
  );
}

/** The loading state of a page with a cover, a title and text, such as an event. */
function DetailSkeleton() {
  return (
    <SkeletonPulse style={styles.page}>
      <SkeletonBlock height={132} radius={RADII.tile} />
      <SkeletonBlock width="70%" height={24} />
      {renderFact('50%')}
      {renderFact('35%')}
      <View style={styles.lines}>
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </View>
    </SkeletonPulse>
  );
}

export default DetailSkeleton;
