import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from './GlyphIcon';
import TextColumn from './TextColumn';
import ThemedText from './ThemedText';

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  action: { marginLeft: 'auto' },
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
      <TextColumn aria-live="polite">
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
      </TextColumn>
      {action && (
        <PressableSurface
          hitSlop={14}
          onPress={action.onPress}
          style={styles.action}
        >
          <ThemedText variant="labelLarge" weight="bold" color={text}>
            {action.label}
          </ThemedText>
        </PressableSurface>
      )}
    </View>
  );
}

export default NoticeBanner;
