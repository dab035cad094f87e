import { StyleSheet, View } from 'react-native';
import StateArt from '../Brand/StateArt';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';
import FormError from './FormError';

const styles = StyleSheet.create({
  body: { gap: 16 },
  illustratedBody: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  introduction: { alignItems: 'center', gap: 20, paddingBottom: 4 },
  centered: { maxWidth: '100%', textAlign: 'center' },
  actions: { gap: 12, marginTop: 8 },
  buttons: { gap: 12 },
  buttonRow: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  submitInRow: { minWidth: 160 },
});

/** The content of a FormScreen. `hasButtonRow` puts the buttons side by side, at the end of a row. */
function FormBody({
  form,
  description,
  icon,
  submitLabel,
  secondaryActions,
  hasButtonRow,
  children,
}) {
  return (
    <View style={[styles.body, icon && styles.illustratedBody]}>
      {description && (
        <View style={icon && styles.introduction}>
          {icon && <StateArt icon={icon} width={200} />}
          <ThemedText color="onSurfaceVariant" style={icon && styles.centered}>
            {description}
          </ThemedText>
        </View>
      )}
      {children}
      <View style={styles.actions}>
        <FormError form={form} />
        <View style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
          <PillButton
            label={submitLabel}
            isBusy={form.formState.isSubmitting}
            onPress={form.submit}
            style={hasButtonRow && styles.submitInRow}
          />
          {secondaryActions}
        </View>
      </View>
    </View>
  );
}

export default FormBody;
