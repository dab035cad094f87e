import { useConvention } from '../../api/conventions';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import TicketTypeForm from '../../components/ConventionAdmin/TicketTypeForm';
import FormSkeleton from '../../components/Screens/FormSkeleton';
import { translate } from '../../utils/translation';

function TicketTypeEditorScreen({ route }) {
  const query = useConvention(route.params);
  return (
    <ConventionLoader
      query={query}
      skeleton={<FormSkeleton />}
      title={translate('convention.tickets')}
    >
      {(convention) => (
        <TicketTypeForm
          convention={convention}
          ticketTypeId={route.params.ticketTypeId}
        />
      )}
    </ConventionLoader>
  );
}

export default TicketTypeEditorScreen;
