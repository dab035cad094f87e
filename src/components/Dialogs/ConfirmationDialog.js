import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';
import FormError from '../Forms/FormError';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import DialogFrame from './DialogFrame';

const styles = StyleSheet.create({
  content: { gap: 12, padding: 24 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  button: { flexGrow: 1 },
});

/** The dialog that `confirmAction` opens. */
function ConfirmationDialog({
  title,
  message,
  input,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const form = useApiForm({
    schema: z.object({ text: input?.schema ?? z.string() }),
    defaultValues: { text: input?.defaultValue ?? '' },
    async onSubmit({ text }) {
      await onConfirm(text);
      onClose();
    },
  });
  const { isSubmitting, isDirty } = form.formState;

  return (
    <DialogFrame
      label={title}
      onDismiss={isSubmitting || isDirty ? undefined : onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ThemedText variant="headlineSmall" role="heading">
          {title}
        </ThemedText>
        {message && <ThemedText color="onSurfaceVariant">{message}</ThemedText>}
        {input && (
          <TextField
            form={form}
            name="text"
            label={input.label}
            lineCount={input.lineCount}
            autoFocus
          />
        )}
        <FormError form={form} />
        <View style={styles.buttons}>
          <PillButton
            tone="neutral"
            label={cancelLabel ?? translate('common.cancel')}
            disabled={isSubmitting}
            onPress={onClose}
            style={styles.button}
          />
          <PillButton
            tone={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isSubmitting}
            onPress={form.submit}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </DialogFrame>
  );
}

export default ConfirmationDialog;
