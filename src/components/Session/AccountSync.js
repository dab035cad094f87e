import { useAccountSync } from '../../realtime/useAccountSync';
import { useNotificationSync } from '../../realtime/useNotificationSync';

/** Background work for a signed-in account of any status. */
function AccountSync() {
  useAccountSync();
  useNotificationSync();
  return null;
}

export default AccountSync;
