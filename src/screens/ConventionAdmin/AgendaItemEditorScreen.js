import { useConvention } from '../../api/conventions';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import AgendaItemForm from '../../components/ConventionAdmin/AgendaItemForm';
import FormSkeleton from '../../components/Screens/FormSkeleton';
import { translate } from '../../utils/translation';

function AgendaItemEditorScreen({ route }) {
  const query = useConvention(route.params);
  return (
    <ConventionLoader
      query={query}
      skeleton={<FormSkeleton />}
      title={translate('convention.agenda')}
    >
      {(convention) => (
        <AgendaItemForm convention={convention} itemId={route.params.itemId} />
      )}
    </ConventionLoader>
  );
}

export default AgendaItemEditorScreen;
