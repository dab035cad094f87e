import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import FieldMessage from './FieldMessage';

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    // Paper's outlined input reserves this space for its label.
    marginTop: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  invalid: { borderWidth: 2, paddingHorizontal: 14 },
  label: { position: 'absolute', top: -9, left: 11, paddingHorizontal: 4 },
  value: { flex: 1, paddingVertical: 10, fontSize: 16 },
});

/** Looks like a TextField, shows `valueText`, and opens a picker through `onPress`. */
function PickerField({ label, valueText, error, hint, onPress }) {
  const { colors } = useTheme();
  const labelColor = error ? 'error' : 'onSurfaceVariant';
  return (
    <View>
      <PressableSurface
        isRow
        aria-label={valueText ? `${label}, ${valueText}` : label}
        onPress={onPress}
        style={[
          styles.field,
          error && styles.invalid,
          { borderColor: error ? colors.error : colors.outline },
        ]}
      >
        {Boolean(valueText) && (
          <ThemedText
            variant="labelMedium"
            weight="regular"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            color={labelColor}
            style={[styles.label, { backgroundColor: colors.surface }]}
          >
            {label}
          </ThemedText>
        )}
        <ThemedText
          color={valueText ? 'onSurface' : labelColor}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText || label}
        </ThemedText>
        <GlyphIcon name="chevron-down" size={22} />
      </PressableSurface>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export default PickerField;
