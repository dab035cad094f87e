import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useLargeText } from '../../utils/useLargeText';
import PressableSurface from '../Controls/PressableSurface';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 7 },
  largeTextTile: { flexBasis: '33%' },
  icon: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 48, height: 48, borderRadius: RADII.card },
  circle: { width: 56, height: 56, borderRadius: RADII.pill, borderWidth: 1 },
  badge: { position: 'absolute', top: -5, left: '50%' },
  label: { textAlign: 'center' },
});

/** A catalog entry: a tinted square in a section of More, or without `tone` a round Home shortcut. */
function CatalogTile({ entry, tone, style }) {
  const { colors } = useTheme();
  const isTextLarge = useLargeText();
  const shape = tone
    ? [styles.square, { backgroundColor: colors[TONES[tone].fill] }]
    : [
        styles.circle,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ];
  return (
    <PressableSurface
      aria-label={addCountToLabel(entry.label, entry.count)}
      onPress={entry.onPress}
      style={[styles.tile, isTextLarge && styles.largeTextTile, style]}
    >
      <View style={[styles.icon, shape]}>
        <GlyphIcon
          name={entry.icon}
          color={tone && tone !== 'tonal' ? TONES[tone].text : 'primary'}
        />
      </View>
      <ThemedText
        variant="labelMedium"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {entry.label}
      </ThemedText>
      <CountBadge
        count={entry.count}
        ringColor={tone ? 'surface' : 'background'}
        style={[styles.badge, { marginLeft: tone ? 10 : 14 }]}
      />
    </PressableSurface>
  );
}

export default CatalogTile;
