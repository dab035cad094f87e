import { useConvention } from '../../api/conventions';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import ConventionForm from '../../components/ConventionAdmin/ConventionForm';
import { translate } from '../../utils/translation';

function ConventionEditorScreen({ route }) {
  const isNew = !route.params?.conventionId;
  const query = useConvention(route.params, { enabled: !isNew });
  return isNew ? (
    <ConventionForm />
  ) : (
    <ConventionLoader
      query={query}
      title={translate('conventionAdmin.edit.title')}
    >
      {(convention) => <ConventionForm convention={convention} />}
    </ConventionLoader>
  );
}

export default ConventionEditorScreen;
