import { confirmCancellation } from '../../components/Account/accountDialogs';
import StatusFrame from '../../components/Account/StatusFrame';
import StatusReason from '../../components/Account/StatusReason';
import PillButton from '../../components/Controls/PillButton';
import { useViewer } from '../../stores/session';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';

function RejectedScreen({ navigation }) {
  const viewer = useViewer();
  return (
    <StatusFrame
      title={translate('rejected.title', { name: getFirstName(viewer.name) })}
      message={translate('rejected.message')}
      tag={{ label: translate('rejected.status'), tone: 'error' }}
      actions={
        <>
          <PillButton
            label={translate('rejected.applyAgain')}
            onPress={() => navigation.navigate('ApplyAgain')}
          />
          <PillButton
            tone="link"
            label={translate('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <PillButton
            tone="quiet"
            label={translate('rejected.withdraw')}
            onPress={confirmCancellation}
          />
        </>
      }
    >
      <StatusReason />
    </StatusFrame>
  );
}

export default RejectedScreen;
