import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { getHitSlop, RADII } from '../../constants/layout';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import PressableSurface from './PressableSurface';

const BUTTON_TONES = {
  ...TONES,
  neutral: { fill: 'surfaceVariant', text: 'onSurface' },
  destructive: { fill: 'error', text: 'onError' },
  link: { text: 'primary' },
  quiet: { text: 'onSurfaceVariant' },
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  regular: { minHeight: 48, gap: 8, paddingHorizontal: 20 },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center', paddingVertical: 4 },
});

function getColorNames(tone, isDisabled) {
  const colorNames = BUTTON_TONES[tone];
  return isDisabled
    ? { fill: colorNames.fill && 'surfaceVariant', text: 'onSurfaceVariant' }
    : colorNames;
}

/** `tone` is a key of TONES, or 'destructive', or the unfilled 'link' or 'quiet'. */
function PillButton({
  label,
  icon,
  tone = 'primary',
  isSmall,
  isBusy = false,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, text } = getColorNames(tone, disabled);
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hitSlop={isSmall ? getHitSlop(36) : 0}
      style={[
        styles.button,
        isSmall ? styles.small : styles.regular,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {isBusy && (
        <ActivityIndicator size="small" color={colors[text]} aria-hidden />
      )}
      {icon && !isBusy && (
        <GlyphIcon name={icon} size={isSmall ? 18 : 20} color={text} />
      )}
      <ThemedText
        variant={isSmall ? 'labelLarge' : 'titleSmall'}
        color={text}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

export default PillButton;
