import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/servicesContext';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';

/** Says how to turn on this device's alerts. It is absent while they are on. */
function PermissionBanner() {
  const { getPermission, requestPermission, openSettings } =
    useServices().localNotifications;
  const [permission, setPermission] = useState('granted');

  useEffect(() => {
    const refreshPermission = () => getPermission().then(setPermission);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [getPermission]);

  if (permission === 'granted') {
    return null;
  }
  const canRequest = permission === 'default';
  const requestAction = {
    label: translate('notifications.permission.turnOn'),
    onPress: () => requestPermission().then(setPermission),
  };
  const settingsAction = openSettings && {
    label: translate('notifications.permission.openSettings'),
    onPress: () => openSettings(),
  };
  const action = canRequest ? requestAction : settingsAction;
  return (
    <NoticeBanner
      icon="bell-off-outline"
      title={translate('notifications.permission.title')}
      message={translate(
        action
          ? 'notifications.permission.message'
          : 'notifications.permission.browserMessage'
      )}
      action={action}
    />
  );
}

export default PermissionBanner;
