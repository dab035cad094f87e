import { useSignOutDevice } from '../../api/devices';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import IconTile from '../Display/IconTile';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import ListRow from '../Lists/ListRow';

const LAPTOP_NAME_PATTERN = /Windows|Mac|Linux|Chromebook/;

function DeviceCard({ device }) {
  const { mutateAsync: signOutDevice } = useSignOutDevice();
  const name = device.name || translate('devices.unknown');

  function confirmDeviceSignOut() {
    confirmAction({
      title: translate('devices.signOutTitle', { name }),
      message: translate('devices.signOutMessage'),
      confirmLabel: translate('account.signOut'),
      async onConfirm() {
        await signOutDevice(device.id);
        showSnackbar(translate('devices.signedOut', { name }));
      },
    });
  }

  return (
    <SurfaceCard isPadded={false}>
      <ListRow
        leading={
          <IconTile
            icon={LAPTOP_NAME_PATTERN.test(name) ? 'laptop' : 'cellphone'}
          />
        }
        title={name}
        subtitle={formatDayAndTime(device.signedInAt)}
        accessory={
          device.isCurrent ? (
            <StatusTag tone="success" label={translate('devices.current')} />
          ) : (
            <PillButton
              isSmall
              tone="neutral"
              label={translate('account.signOut')}
              aria-label={translate('devices.signOutNamed', { name })}
              onPress={confirmDeviceSignOut}
            />
          )
        }
      />
    </SurfaceCard>
  );
}

export default DeviceCard;
