import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import ThemedText from './ThemedText';

const MAX_COUNT = 99;

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontSize: 11, lineHeight: 14 },
});

function formatCount(count) {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

/** The badge is hidden from screen readers, so its control's label states the count. */
export function addCountToLabel(label, count) {
  return count > 0
    ? translate('common.labelWithCount', { label, total: formatCount(count) })
    : label;
}

/** A count, absent at zero. `ringColor` separates it from the icon that it overlaps. */
function CountBadge({ count, tone = 'primary', ringColor, style }) {
  const { colors } = useTheme();
  if (!count) {
    return null;
  }
  const { fill, text } = TONES[tone];
  const ring = ringColor && { boxShadow: `0 0 0 2px ${colors[ringColor]}` };
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors[fill] }, ring, style]}
    >
      <ThemedText
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={styles.count}
      >
        {formatCount(count)}
      </ThemedText>
    </View>
  );
}

export default CountBadge;
