import { useConvention } from '../../api/conventions';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import ConventionForm from '../../components/ConventionAdmin/ConventionForm';
import FormSkeleton from '../../components/Screens/FormSkeleton';
import { translate } from '../../utils/translation';

function ConventionEditorScreen({ route }) {
  const isNew = !route.params?.conventionId;
  const query = useConvention(route.params, { enabled: !isNew });
  return isNew ? (
    <ConventionForm />
  ) : (
    <ConventionLoader
      query={query}
      skeleton={<FormSkeleton />}
      title={translate('conventionAdmin.edit.title')}
    >
      {(convention) => <ConventionForm convention={convention} />}
    </ConventionLoader>
  );
}

export default ConventionEditorScreen;
