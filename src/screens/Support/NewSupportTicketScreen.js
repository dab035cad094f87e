import { zSupportTicketCreate } from '../../api/schemas.gen';
import { useCreateSupportTicket } from '../../api/support';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { translate } from '../../utils/translation';

function NewSupportTicketScreen({ navigation, route }) {
  const creation = useCreateSupportTicket();
  const form = useApiForm({
    schema: zSupportTicketCreate,
    defaultValues: { subject: route.params?.subject ?? '', body: '' },
    async onSubmit(values) {
      const ticket = await creation.mutateAsync(values);
      navigation.replace('SupportTicket', { ticketId: ticket.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={translate('support.newTicket')}
      description={translate('support.newTicketDescription')}
      submitLabel={translate('support.submit')}
    >
      <TextField
        form={form}
        name="subject"
        label={translate('support.subject')}
        nextName="body"
      />
      <TextField
        form={form}
        name="body"
        label={translate('support.body')}
        lineCount={7}
      />
    </FormScreen>
  );
}

export default NewSupportTicketScreen;
