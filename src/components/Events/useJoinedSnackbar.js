import { useServices } from '../../context/servicesContext';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

/** Returns a function that confirms an RSVP or sign-up, and offers reminders if they were never asked for. */
export function useJoinedSnackbar() {
  const { localNotifications } = useServices();
  return async (message) => {
    const canAsk = (await localNotifications.getPermission()) === 'default';
    const reminderAction = {
      label: translate('events.reminder.enable'),
      onPress: () => localNotifications.requestPermission(),
    };
    showSnackbar(message, canAsk ? reminderAction : undefined);
  };
}
