import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from './GlyphIcon';
import ThemedText from './ThemedText';

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});

/** An inline notice, with an optional `action` of `{label, onPress}`. */
function NoticeBanner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <GlyphIcon name={icon} size={22} color={text} />
      <View style={styles.text} aria-live="polite">
        {title && (
          <ThemedText variant="labelLarge" color={text}>
            {title}
          </ThemedText>
        )}
        {message && (
          <ThemedText variant={title ? 'bodySmall' : 'bodyMedium'} color={text}>
            {message}
          </ThemedText>
        )}
      </View>
      {action && (
        <PressableSurface hitSlop={14} onPress={action.onPress}>
          <ThemedText variant="labelLarge" weight="bold" color={text}>
            {action.label}
          </ThemedText>
        </PressableSurface>
      )}
    </View>
  );
}

export default NoticeBanner;
