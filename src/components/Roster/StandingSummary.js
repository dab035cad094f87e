import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const COLORS_BY_STANDING = {
  good: 'success',
  probation: 'gold',
  lapsed: 'error',
};
const STANDINGS = Object.keys(COLORS_BY_STANDING);

const styles = StyleSheet.create({
  card: { padding: 6, paddingBottom: 14, gap: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.input,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  bar: { flexDirection: 'row', gap: 3, marginHorizontal: 10 },
  segment: { minWidth: 8, height: 8, borderRadius: RADII.pill },
});

/** The member count of each standing. Pressing a count filters the roster by it. */
function StandingSummary({ summary, selectedStanding, onSelect }) {
  const { colors } = useTheme();
  const getColor = (standing) => colors[COLORS_BY_STANDING[standing]];
  const segments = STANDINGS.filter((standing) => summary?.[standing]).map(
    (standing) => ({
      flexGrow: summary[standing],
      backgroundColor: getColor(standing),
    })
  );
  const emptySegment = { flexGrow: 1, backgroundColor: colors.outlineVariant };

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <View style={styles.counts}>
        {STANDINGS.map((standing) => {
          const isSelected = standing === selectedStanding;
          const label = translate(`standings.${standing}`);
          const count = summary?.[standing].toLocaleString() ?? '–';
          return (
            <PressableSurface
              key={standing}
              isRow
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${label}, ${count}`}
              onPress={() => onSelect(isSelected ? undefined : standing)}
              style={[
                styles.count,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <ThemedText variant="headlineSmall">{count}</ThemedText>
              <View style={styles.legend}>
                <View
                  style={[styles.dot, { backgroundColor: getColor(standing) }]}
                />
                <ThemedText
                  variant="bodySmall"
                  color="onSurfaceVariant"
                  style={styles.label}
                >
                  {label}
                </ThemedText>
              </View>
            </PressableSurface>
          );
        })}
      </View>
      <View style={styles.bar}>
        {(segments.length > 0 ? segments : [emptySegment]).map((segment) => (
          <View
            key={segment.backgroundColor}
            style={[styles.segment, segment]}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

export default StandingSummary;
