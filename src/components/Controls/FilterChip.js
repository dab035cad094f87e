import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getHitSlop, RADII } from '../../constants/layout';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import PressableSurface from './PressableSurface';

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  // Keeps the chevron and the next chip in view when the label is a long name.
  menuChip: { maxWidth: 220 },
  label: { flexShrink: 1 },
});

/** One choice of a filter. With `hasMenu` it is a button that opens further choices. */
function FilterChip({ label, isSelected = false, hasMenu, onPress, style }) {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <PressableSurface
      {...(!hasMenu && { 'role': 'radio', 'aria-checked': isSelected })}
      aria-label={label}
      hitSlop={getHitSlop(34)}
      onPress={onPress}
      style={[
        styles.chip,
        hasMenu && styles.menuChip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        },
        style,
      ]}
    >
      <ThemedText
        variant="labelLarge"
        color={textColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {hasMenu && <GlyphIcon name="chevron-down" size={18} color={textColor} />}
    </PressableSurface>
  );
}

export default FilterChip;
