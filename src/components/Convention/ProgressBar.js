import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADII.pill },
});

/** Shows `value` out of `total`. It is decorative: the text beside it states both. */
function ProgressBar({ value, total, color = 'primary' }) {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

export default ProgressBar;
