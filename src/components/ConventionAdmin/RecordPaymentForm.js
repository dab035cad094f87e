import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { zRecordedPayment } from '../../api/schemas.gen';
import { translate } from '../../utils/translation';
import FilterChip from '../Controls/FilterChip';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';
import FormError from '../Forms/FormError';
import TextField from '../Forms/TextField';

const METHODS = zRecordedPayment.shape.method.options;

const styles = StyleSheet.create({
  form: { gap: 12 },
  methods: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  method: { flexGrow: 1, paddingHorizontal: 10 },
});

function RecordPaymentForm({ form }) {
  const { field } = useController({ control: form.control, name: 'method' });
  return (
    <View style={styles.form}>
      <ThemedText variant="titleSmall">
        {translate('registrations.methodQuestion')}
      </ThemedText>
      <View
        role="radiogroup"
        aria-label={translate('registrations.fields.method')}
        style={styles.methods}
      >
        {METHODS.map((method) => (
          <FilterChip
            key={method}
            label={translate(`registrations.methods.${method}`)}
            isSelected={method === field.value}
            onPress={() => field.onChange(method)}
            style={styles.method}
          />
        ))}
      </View>
      <TextField
        form={form}
        name="reference"
        label={translate('registrations.fields.reference')}
        hint={translate('registrations.referenceHint')}
      />
      <FormError form={form} />
      <PillButton
        icon="cash-check"
        label={translate('registrations.record')}
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </View>
  );
}

export default RecordPaymentForm;
