import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import SurfaceCard from '../Display/SurfaceCard';
import SkeletonBlock from './SkeletonBlock';
import SkeletonPulse from './SkeletonPulse';

const LINE_WIDTHS = ['55%', '40%', '65%', '48%'];

const styles = StyleSheet.create({
  list: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 8 },
  card: { gap: 10 },
});

function renderRow(index) {
  return (
    <View key={index} style={styles.row}>
      <SkeletonBlock width={40} height={40} />
      <View style={styles.lines}>
        <SkeletonBlock width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
        <SkeletonBlock width="30%" height={10} />
      </View>
    </View>
  );
}

function renderCard(index) {
  return (
    <SurfaceCard key={index} style={styles.card}>
      {renderRow(index)}
      <SkeletonBlock />
      <SkeletonBlock width="72%" />
    </SurfaceCard>
  );
}

/** The loading state of a list of rows, or with `isCards` of cards. */
function ListSkeleton({ isCards, count = isCards ? 3 : 7 }) {
  const indexes = Array.from({ length: count }, (_, index) => index);
  return (
    <SkeletonPulse style={styles.list}>
      {indexes.map(isCards ? renderCard : renderRow)}
    </SkeletonPulse>
  );
}

export default ListSkeleton;
