import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const APPEARANCE_BY_STATE = {
  done: {
    fill: 'primary',
    border: 'primary',
    icon: 'check',
    iconColor: 'onPrimary',
    line: 'primary',
  },
  current: {
    fill: 'gold',
    border: 'gold',
    icon: 'clock-outline',
    iconColor: 'onGold',
    line: 'outlineVariant',
  },
  upcoming: { fill: 'surface', border: 'outlineVariant' },
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, marginVertical: 4 },
  text: { flex: 1, paddingTop: 2 },
  spacing: { paddingBottom: 20 },
});

/** One step of a vertical timeline. `state` is 'done', 'current' or, for the last step, 'upcoming'. */
function ProgressStep({ state, title, detail }) {
  const { colors } = useTheme();
  const { fill, border, icon, iconColor, line } = APPEARANCE_BY_STATE[state];
  return (
    <View style={styles.step}>
      <View style={styles.track}>
        <View
          style={[
            styles.marker,
            { backgroundColor: colors[fill], borderColor: colors[border] },
          ]}
        >
          {icon && <GlyphIcon name={icon} size={15} color={iconColor} />}
        </View>
        {line && (
          <View style={[styles.line, { backgroundColor: colors[line] }]} />
        )}
      </View>
      <View style={[styles.text, line && styles.spacing]}>
        <ThemedText
          variant="titleSmall"
          color={state === 'upcoming' ? 'onSurfaceVariant' : 'onSurface'}
        >
          {title}
        </ThemedText>
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {detail}
        </ThemedText>
      </View>
    </View>
  );
}

export default ProgressStep;
