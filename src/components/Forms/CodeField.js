import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';
import FieldMessage from './FieldMessage';

const DIGIT_COUNT = 6;

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  label: { marginBottom: 6 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  emphasizedCell: { borderWidth: 2 },
  // Safari zooms the page to an input with smaller text.
  input: { fontSize: 16 },
});

/**
 * The emailed `code` of a `useApiForm` form, one cell for each digit. The opaque cells cover one text
 * input, so that paste, autofill and screen readers work as in any field.
 */
function CodeField({ form }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(field.value.length, DIGIT_COUNT - 1);

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  function renderCell(_, index) {
    const hasCursor = isFocused && index === cursorIndex;
    const validColor = hasCursor ? colors.primary : colors.outline;
    return (
      <View
        key={index}
        style={[
          styles.cell,
          hasCursor && styles.emphasizedCell,
          { borderColor: fieldState.invalid ? colors.error : validColor },
        ]}
      >
        <ThemedText variant="headlineSmall" maxFontSizeMultiplier={1.5}>
          {field.value[index]}
        </ThemedText>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <ThemedText
        aria-hidden
        variant="labelMedium"
        color="onSurfaceVariant"
        style={styles.label}
      >
        {translate('fields.code')}
      </ThemedText>
      <View>
        <TextInput
          ref={field.ref}
          autoFocus
          caretHidden
          aria-label={translate('fields.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          selectionColor="transparent"
          value={field.value}
          onChangeText={(text) =>
            field.onChange(text.replace(/\D/g, '').slice(0, DIGIT_COUNT))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          onSubmitEditing={form.submit}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
        <View
          aria-hidden
          pointerEvents="none"
          style={[styles.cells, { backgroundColor: colors.surface }]}
        >
          {Array.from({ length: DIGIT_COUNT }, renderCell)}
        </View>
      </View>
      <FieldMessage error={fieldState.error} />
    </View>
  );
}

export default CodeField;
