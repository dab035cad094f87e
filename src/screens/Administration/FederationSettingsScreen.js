import { useFederationSettings } from '../../api/administration';
import FederationSettingsForm from '../../components/Administration/FederationSettingsForm';
import RequestState, {
  hasUsableData,
} from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

function FederationSettingsScreen() {
  const query = useFederationSettings();
  if (hasUsableData(query)) {
    return <FederationSettingsForm settings={query.data} />;
  }
  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('federationSettings.title')} />}
    >
      <RequestState query={query} />
    </ScreenFrame>
  );
}

export default FederationSettingsScreen;
