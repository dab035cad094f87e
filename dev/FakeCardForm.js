import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import PillButton from '../src/components/Controls/PillButton';
import NoticeBanner from '../src/components/Display/NoticeBanner';
import FormError from '../src/components/Forms/FormError';
import TextField from '../src/components/Forms/TextField';
import { useApiForm } from '../src/components/Forms/useApiForm';

const APPROVED_NUMBER = '4242 4242 4242 4242';
const DECLINED_NUMBER = '4000 0000 0000 0002';

const SCHEMA = z.object({
  number: z.string().regex(/^(\d ?){16}$/, 'Enter the card’s 16 digits.'),
  expiry: z.string().regex(/^(0[1-9]|1[0-2])\/?\d\d$/, 'Enter it as MM/YY.'),
  securityCode: z.string().regex(/^\d{3,4}$/, 'Enter 3 or 4 digits.'),
});

const styles = StyleSheet.create({
  form: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  half: { flex: 1, minWidth: 0 },
});

/** Returns a token that the development server's FakePaymentGateway approves or declines. */
function createToken(number) {
  const isApproved =
    number.replaceAll(' ', '') === APPROVED_NUMBER.replaceAll(' ', '');
  return isApproved ? 'tok_approved' : 'tok_declined';
}

/** Stands in for a processor's card form. The number stays here; only a token reaches `onToken`. */
function FakeCardForm({ submitLabel, isDisabled, onToken }) {
  const form = useApiForm({
    schema: SCHEMA,
    defaultValues: { number: '', expiry: '', securityCode: '' },
    onSubmit: ({ number }) => onToken(createToken(number)),
  });

  function fillApprovedCard() {
    form.reset({
      number: APPROVED_NUMBER,
      expiry: '12/40',
      securityCode: '123',
    });
  }

  return (
    <View style={styles.form}>
      <NoticeBanner
        tone="neutral"
        icon="flask-outline"
        title="Test payments"
        message={`${APPROVED_NUMBER} is approved.\n${DECLINED_NUMBER} is declined.`}
        action={{ label: 'Fill in', onPress: fillApprovedCard }}
      />
      <TextField
        form={form}
        name="number"
        label="Card number"
        inputMode="numeric"
        maxLength={19}
        nextName="expiry"
      />
      <View style={styles.row}>
        <TextField
          form={form}
          name="expiry"
          label="Expiry"
          placeholder="MM/YY"
          inputMode="numeric"
          maxLength={5}
          nextName="securityCode"
          style={styles.half}
        />
        <TextField
          form={form}
          name="securityCode"
          label="CVC"
          inputMode="numeric"
          maxLength={4}
          style={styles.half}
        />
      </View>
      <FormError form={form} />
      <PillButton
        icon="lock-outline"
        label={submitLabel}
        disabled={isDisabled}
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </View>
  );
}

export default FakeCardForm;
