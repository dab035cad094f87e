import { useUnreadNotificationCount } from '../../api/notifications';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';

/** Opens the inbox, and shows its unread count. */
function NotificationBell({ isOnRail }) {
  return (
    <IconAction
      icon="bell-outline"
      label={translate('notifications.title')}
      color={isOnRail ? 'onBrandVariant' : 'onSurface'}
      badgeCount={useUnreadNotificationCount()}
      badgeTone={isOnRail ? 'gold' : 'primary'}
      onPress={() => openScreen('Notifications')}
    />
  );
}

export default NotificationBell;
