import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { TextInput, useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { countCharacters } from '../../utils/text';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';
import FieldMessage from './FieldMessage';

const INPUT_PROPS_BY_KIND = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  password: {
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  newPassword: {
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  integer: { inputMode: 'numeric' },
};

const LINE_HEIGHT = 22;
// A counter far from a high limit is noise.
const COUNTER_REMAINING_COUNT = 500;

const styles = StyleSheet.create({
  // Paper draws the outline 2 dp taller than this.
  singleLine: { height: 50 },
  outline: { borderRadius: RADII.input },
});

function getMaxLength(schema) {
  return schema.unwrap ? getMaxLength(schema.unwrap()) : schema.maxLength;
}

function parseInteger(text) {
  const digits = text.replace(/\D/g, '').slice(0, 9);
  return digits === '' ? null : Number(digits);
}

/**
 * The text input for the field `name` of a `useApiForm` form.
 *
 * `kind` is a key of INPUT_PROPS_BY_KIND; an 'integer' field holds a number or null. `lineCount` makes
 * it multiline, with a counter near its limit. Return moves to the field `nextName`, or else submits.
 */
function TextField({
  form,
  name,
  label,
  kind,
  hint,
  lineCount,
  nextName,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const text = String(field.value ?? '');
  const isPassword = kind === 'password' || kind === 'newPassword';
  const maxLength = lineCount && getMaxLength(form.schema.shape[name]);
  const length = countCharacters(text.trim());
  const layoutProps = lineCount
    ? {
        multiline: true,
        dataSet: { autogrow: true },
        contentStyle: {
          minHeight: lineCount * LINE_HEIGHT + 30,
          lineHeight: LINE_HEIGHT,
        },
      }
    : {
        enterKeyHint: nextName ? 'next' : 'done',
        submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: nextName ? () => form.setFocus(nextName) : form.submit,
      };

  return (
    <View style={style}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={text}
        onChangeText={(value) =>
          field.onChange(kind === 'integer' ? parseInteger(value) : value)
        }
        onBlur={field.onBlur}
        error={fieldState.invalid}
        secureTextEntry={isPassword && !isRevealed}
        outlineStyle={styles.outline}
        style={[
          !lineCount && styles.singleLine,
          { backgroundColor: colors.surface },
        ]}
        right={
          isPassword && (
            <TextInput.Icon
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={translate(
                isRevealed ? 'forms.hidePassword' : 'forms.showPassword'
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...layoutProps}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...props}
      />
      <FieldMessage
        error={fieldState.error}
        hint={hint}
        counter={
          maxLength &&
          maxLength - length <= COUNTER_REMAINING_COUNT && (
            <ThemedText
              variant="bodySmall"
              color={length > maxLength ? 'error' : 'onSurfaceVariant'}
            >
              {`${length}/${maxLength}`}
            </ThemedText>
          )
        }
      />
    </View>
  );
}

export default TextField;
