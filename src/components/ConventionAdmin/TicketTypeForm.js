import { deleteTicketType, saveTicketType } from '../../api/conventions';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import DateTimeField from '../Forms/DateTimeField';
import FormScreen from '../Forms/FormScreen';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import { confirmEdit } from './conventionDialogs';
import { createTicketTypeSchema } from './formRules';

/** Edits the ticket type `ticketTypeId` of `convention`, or adds one without it. */
function TicketTypeForm({ convention, ticketTypeId }) {
  const ticketType = convention.ticketTypes.find(
    ({ id }) => id === ticketTypeId
  );
  const takenCount = ticketType
    ? ticketType.quantity - ticketType.availableCount
    : 0;
  const form = useApiForm({
    schema: createTicketTypeSchema(),
    defaultValues: {
      name: ticketType?.name ?? '',
      priceCents: ticketType ? (ticketType.priceCents / 100).toFixed(2) : '',
      quantity: ticketType?.quantity ?? null,
      salesEnd: ticketType?.salesEnd ?? convention.startsAt,
    },
    fieldsByErrorCode: { quantity_below_sold: 'quantity' },
    async onSubmit(values) {
      await saveTicketType(convention.id, ticketTypeId, values);
      showSnackbar(translate('conventionAdmin.saved'));
      closeScreen();
    },
  });

  function confirmDeletion() {
    confirmEdit('deleteTicketType', {
      async onConfirm() {
        await deleteTicketType(convention.id, ticketTypeId);
        closeScreen();
      },
    });
  }

  return (
    <FormScreen
      form={form}
      title={translate(
        `conventionAdmin.${ticketTypeId ? 'editTicketType' : 'newTicketType'}`
      )}
      subtitle={convention.title}
      submitLabel={translate('common.save')}
      confirmsDiscard={Boolean(ticketType || !ticketTypeId)}
      secondaryActions={
        ticketType &&
        takenCount === 0 && (
          <PillButton
            tone="error"
            label={translate('conventionAdmin.deleteTicketType')}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <TextField
        form={form}
        name="name"
        label={translate('conventionAdmin.fields.name')}
        nextName="priceCents"
      />
      <TextField
        form={form}
        name="priceCents"
        label={translate('conventionAdmin.fields.price')}
        hint={translate('conventionAdmin.priceHint')}
        inputMode="decimal"
        nextName="quantity"
      />
      <TextField
        form={form}
        name="quantity"
        kind="integer"
        // The end of sales follows, so Done only closes the keyboard.
        onSubmitEditing={undefined}
        label={translate('conventionAdmin.fields.quantity')}
        hint={
          takenCount > 0
            ? translate('conventionAdmin.quantityHint', { count: takenCount })
            : undefined
        }
      />
      <DateTimeField
        form={form}
        name="salesEnd"
        label={translate('conventionAdmin.fields.salesEnd')}
      />
    </FormScreen>
  );
}

export default TicketTypeForm;
