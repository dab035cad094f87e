import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { recordPayment } from '../../api/registrations';
import { zRecordedPayment } from '../../api/schemas.gen';
import { RADII } from '../../constants/layout';
import { showSnackbar } from '../../stores/overlays';
import { formatMoney, formatTicketCode } from '../../utils/convention';
import { getDisplayName } from '../../utils/members';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import RegistrationTag from '../Convention/RegistrationTag';
import DialogFrame from '../Dialogs/DialogFrame';
import ThemedText from '../Display/ThemedText';
import { useApiForm } from '../Forms/useApiForm';
import { confirmRefund } from './conventionDialogs';
import RecordPaymentForm from './RecordPaymentForm';

const styles = StyleSheet.create({
  content: { gap: 12, padding: 24, paddingBottom: 12 },
  heading: { gap: 4 },
  tag: { alignItems: 'flex-start' },
  facts: { gap: 6, padding: 12, borderRadius: RADII.input },
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  value: { flexGrow: 1, minWidth: 0, textAlign: 'right' },
});

function listFacts(registration) {
  const { paymentMethod, createdAt, paidAt, refundedAt, admittedAt } =
    registration;
  const timestamps = Object.entries({
    createdAt,
    paidAt,
    refundedAt,
    admittedAt,
  }).map(([name, time]) => [name, time && formatDayAndTime(time)]);
  return [
    ['ticket', registration.ticketName],
    ['total', formatMoney(registration.priceCents)],
    ['code', formatTicketCode(registration.id)],
    [
      'method',
      paymentMethod && translate(`registrations.methods.${paymentMethod}`),
    ],
    ['reference', registration.paymentRef],
    ...timestamps,
  ].filter(([, value]) => value);
}

/** One registration's details, with Record payment or Refund. */
function RegistrationDialog({ registration, onClose }) {
  const { colors } = useTheme();
  const name = getDisplayName(registration.profile);
  const isUnpaid =
    registration.status === 'pending_payment' || registration.expired;
  const form = useApiForm({
    schema: zRecordedPayment,
    defaultValues: { method: 'cash', reference: '' },
    async onSubmit(values) {
      await recordPayment(registration.id, values);
      showSnackbar(translate('registrations.recorded'));
      onClose();
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  function startRefund() {
    onClose();
    confirmRefund(registration);
  }

  return (
    <DialogFrame
      label={name}
      onDismiss={isDirty || isSubmitting ? undefined : onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <View style={styles.tag}>
            <RegistrationTag registration={registration} />
          </View>
          <ThemedText variant="headlineSmall" role="heading">
            {name}
          </ThemedText>
          {registration.profile && (
            <ThemedText variant="bodySmall" color="onSurfaceVariant" selectable>
              {`${registration.chapterName} · ${registration.email}`}
            </ThemedText>
          )}
        </View>
        <View
          style={[styles.facts, { backgroundColor: colors.surfaceVariant }]}
        >
          {listFacts(registration).map(([key, value]) => (
            <View key={key} accessible style={styles.fact}>
              <ThemedText variant="bodyMedium" color="onSurfaceVariant">
                {translate(`registrations.fields.${key}`)}
              </ThemedText>
              <ThemedText variant="labelLarge" selectable style={styles.value}>
                {value}
              </ThemedText>
            </View>
          ))}
        </View>
        {isUnpaid && <RecordPaymentForm form={form} />}
        {registration.status === 'paid' && (
          <PillButton
            tone="error"
            icon="cash-refund"
            label={translate('registrations.refund')}
            onPress={startRefund}
          />
        )}
        <PillButton
          tone="quiet"
          label={translate(isUnpaid ? 'common.cancel' : 'common.done')}
          disabled={isSubmitting}
          onPress={onClose}
        />
      </ScrollView>
    </DialogFrame>
  );
}

export default RegistrationDialog;
