import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sellTicket } from '../../api/registrations';
import { zDirectSale } from '../../api/schemas.gen';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import TicketTypeCard from '../Convention/TicketTypeCard';
import DialogFrame from '../Dialogs/DialogFrame';
import ThemedText from '../Display/ThemedText';
import { useApiForm } from '../Forms/useApiForm';
import RecordPaymentForm from './RecordPaymentForm';

const styles = StyleSheet.create({
  content: { gap: 12, padding: 24, paddingBottom: 12 },
  ticketTypes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

/** Registers `member` for one of `ticketTypes`, which is not empty, and records the payment. */
function SaleDialog({ member, ticketTypes, onSold, onClose }) {
  const defaultType =
    ticketTypes.find(({ availableCount }) => availableCount > 0) ??
    ticketTypes[0];
  const form = useApiForm({
    schema: zDirectSale.omit({ profileId: true }),
    defaultValues: {
      ticketTypeId: defaultType.id,
      method: 'cash',
      reference: '',
    },
    async onSubmit(values) {
      await sellTicket({ ...values, profileId: member.id });
      showSnackbar(translate('ticketSale.done', { name: member.name }));
      onSold();
    },
  });
  const { field } = useController({
    control: form.control,
    name: 'ticketTypeId',
  });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <DialogFrame
      label={member.name}
      onDismiss={isDirty || isSubmitting ? undefined : onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ThemedText variant="headlineSmall" role="heading">
          {member.name}
        </ThemedText>
        <View
          role="radiogroup"
          aria-label={translate('convention.tickets')}
          style={styles.ticketTypes}
        >
          {ticketTypes.map((ticketType) => (
            <TicketTypeCard
              key={ticketType.id}
              // `salesEnd` does not apply to an officer's sale.
              ticketType={{ ...ticketType, hasSalesEnded: false }}
              isSelected={ticketType.id === field.value}
              onSelect={() => field.onChange(ticketType.id)}
            />
          ))}
        </View>
        <RecordPaymentForm form={form} />
        <PillButton
          tone="quiet"
          label={translate('common.cancel')}
          disabled={isSubmitting}
          onPress={onClose}
        />
      </ScrollView>
    </DialogFrame>
  );
}

export default SaleDialog;
