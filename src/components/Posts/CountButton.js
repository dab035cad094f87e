import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
});

/** The like or comment button of a post. A `count` of zero is not shown. */
function CountButton({ icon, count, color = 'onSurfaceVariant', ...props }) {
  return (
    <PressableSurface hitSlop={2} style={styles.button} {...props}>
      <GlyphIcon name={icon} size={20} color={color} />
      {count > 0 && (
        <ThemedText variant="labelLarge" color={color}>
          {count.toLocaleString()}
        </ThemedText>
      )}
    </PressableSurface>
  );
}

export default CountButton;
