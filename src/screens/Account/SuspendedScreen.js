import {
  confirmAccountDeletion,
  confirmSignOut,
} from '../../components/Account/accountDialogs';
import StatusFrame from '../../components/Account/StatusFrame';
import StatusReason from '../../components/Account/StatusReason';
import PillButton from '../../components/Controls/PillButton';
import { translate } from '../../utils/translation';

function SuspendedScreen({ navigation }) {
  return (
    <StatusFrame
      title={translate('suspended.title')}
      message={translate('suspended.message')}
      tag={{ label: translate('suspended.status'), tone: 'error' }}
      actions={
        <>
          <PillButton
            icon="help-circle-outline"
            label={translate('suspended.contact')}
            onPress={() => navigation.navigate('Support')}
          />
          <PillButton
            tone="link"
            label={translate('account.signOut')}
            onPress={confirmSignOut}
          />
          <PillButton
            tone="quiet"
            label={translate('account.delete')}
            onPress={confirmAccountDeletion}
          />
        </>
      }
    >
      <StatusReason />
    </StatusFrame>
  );
}

export default SuspendedScreen;
