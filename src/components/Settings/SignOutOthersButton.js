import { useSignOutOtherDevices } from '../../api/devices';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';

function SignOutOthersButton({ style }) {
  const { mutateAsync: signOutOtherDevices } = useSignOutOtherDevices();

  function confirmSignOut() {
    confirmAction({
      title: translate('devices.others.title'),
      message: translate('devices.others.message'),
      confirmLabel: translate('account.signOut'),
      async onConfirm() {
        await signOutOtherDevices();
        showSnackbar(translate('devices.others.done'));
      },
    });
  }

  return (
    <PillButton
      tone="tonal"
      icon="logout"
      label={translate('devices.others.action')}
      onPress={confirmSignOut}
      style={style}
    />
  );
}

export default SignOutOthersButton;
