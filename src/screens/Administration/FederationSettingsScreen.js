import { useFederationSettings } from '../../api/administration';
import FederationSettingsForm from '../../components/Administration/FederationSettingsForm';
import FormSkeleton from '../../components/Screens/FormSkeleton';
import LoadedScreen from '../../components/Screens/LoadedScreen';
import { translate } from '../../utils/translation';

function FederationSettingsScreen() {
  const query = useFederationSettings();
  return (
    <LoadedScreen
      query={query}
      skeleton={<FormSkeleton />}
      title={translate('federationSettings.title')}
    >
      {(settings) => <FederationSettingsForm settings={settings} />}
    </LoadedScreen>
  );
}

export default FederationSettingsScreen;
