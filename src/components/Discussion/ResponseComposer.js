import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTheme } from 'react-native-paper';
import { z } from 'zod';
import { getHitSlop, SCREEN_MARGIN } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { countCharacters } from '../../utils/text';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import NoticeBanner from '../Display/NoticeBanner';
import ThemedText from '../Display/ThemedText';
import FormError from '../Forms/FormError';
import { useApiForm } from '../Forms/useApiForm';
import { useDiscardGuard } from '../Forms/useDiscardGuard';

const COUNTER_THRESHOLD = 0.9;

const styles = StyleSheet.create({
  composer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: 22,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
  },
  spinner: { width: 44, height: 44 },
  counter: { textAlign: 'right' },
});

/**
 * The footer that writes a comment or reply of `textSchema` and passes it to `onSend`.
 * `closedMessage` replaces the field, unless that would discard typed text.
 */
function ResponseComposer({
  placeholder,
  sendLabel = translate('discussion.send'),
  textSchema,
  closedMessage,
  onSend,
}) {
  const { colors } = useTheme();
  const sentText = useRef('');
  const form = useApiForm({
    schema: z.object({ text: textSchema }),
    defaultValues: { text: '' },
    onSubmit({ text }) {
      sentText.current = text;
      return onSend(text);
    },
  });
  const { field } = useController({ control: form.control, name: 'text' });
  const { reset, getValues, formState } = form;
  useDiscardGuard(form, true);

  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      // What was typed during the request stays in the field.
      const text = getValues('text').replace(sentText.current, '').trimStart();
      reset({ text }, { keepDefaultValues: true });
    }
  }, [formState.isSubmitSuccessful, getValues, reset]);

  const length = countCharacters(field.value.trim());
  const { maxLength } = textSchema;
  const canSend = length > 0 && length <= maxLength && !closedMessage;
  return (
    <View style={styles.composer}>
      {closedMessage ? (
        <NoticeBanner
          tone="neutral"
          icon="lock-outline"
          message={closedMessage}
        />
      ) : (
        <FormError form={form} />
      )}
      {length > maxLength * COUNTER_THRESHOLD && (
        <ThemedText
          variant="bodySmall"
          color={length > maxLength ? 'error' : 'onSurfaceVariant'}
          style={styles.counter}
        >
          {`${length}/${maxLength}`}
        </ThemedText>
      )}
      {(!closedMessage || length > 0) && (
        <View style={styles.row}>
          <TextInput
            multiline
            hitSlop={getHitSlop(44)}
            dataSet={{ autogrow: true }}
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.onSurfaceVariant}
            selectionColor={colors.primary}
            value={field.value}
            onChangeText={field.onChange}
            style={[
              styles.input,
              {
                color: colors.onSurface,
                backgroundColor: colors.surfaceVariant,
              },
            ]}
          />
          {formState.isSubmitting ? (
            <ActivityIndicator
              color={colors.primary}
              aria-label={translate('discussion.sending')}
              style={styles.spinner}
            />
          ) : (
            <IconAction
              icon="arrow-up"
              label={sendLabel}
              color={canSend ? 'onPrimary' : 'onSurfaceVariant'}
              fill={canSend ? 'primary' : 'surfaceVariant'}
              disabled={!canSend}
              onPress={form.submit}
            />
          )}
        </View>
      )}
    </View>
  );
}

export default ResponseComposer;
