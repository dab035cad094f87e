import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LIGHT_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  button: { flex: 1, gap: 6, paddingHorizontal: 6 },
  pill: {
    height: 56,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { textAlign: 'center' },
  disabled: { opacity: 0.5 },
});

function getPillColors(colors, { isOn, isDestructive }) {
  if (isDestructive) {
    return { fill: LIGHT_COLORS.error, text: LIGHT_COLORS.onError };
  }
  return isOn
    ? { fill: colors.inverseSurface, text: colors.inverseOnSurface }
    : { fill: colors.surfaceVariant, text: colors.onSurface };
}

/** A meeting control: a switch with the state `isOn`, or with `isDestructive` a plain button. */
function ControlButton({
  label,
  caption = label,
  icon,
  isOn,
  isDestructive,
  disabled,
  onPress,
}) {
  const { colors } = useTheme();
  const { fill, text } = getPillColors(colors, { isOn, isDestructive });
  return (
    <PressableSurface
      {...(!isDestructive && { 'role': 'switch', 'aria-checked': isOn })}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <GlyphIcon name={icon} size={26} color={text} />
      </View>
      <ThemedText
        variant="labelMedium"
        weight="medium"
        color="onSurfaceVariant"
        style={styles.caption}
      >
        {caption}
      </ThemedText>
    </PressableSurface>
  );
}

export default ControlButton;
