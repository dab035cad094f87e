import { useServices } from '../../context/servicesContext';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';

/** In a phone's browser, hands the current link to the installed app. Absent elsewhere. */
function OpenInAppButton() {
  const { openInApp } = useServices();
  return openInApp ? (
    <PillButton
      tone="tonal"
      icon="cellphone"
      label={translate('signIn.openInApp')}
      onPress={openInApp}
    />
  ) : null;
}

export default OpenInAppButton;
