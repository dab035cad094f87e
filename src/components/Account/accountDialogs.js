import { cancelApplication, deleteAccount, logOut } from '../../api/accounts';
import { confirmAction } from '../../stores/overlays';
import { getViewer } from '../../stores/session';
import { countQueuedItems } from '../../utils/accountStorage';
import { translate } from '../../utils/translation';

export async function confirmSignOut() {
  const count = await countQueuedItems(getViewer().id);
  confirmAction({
    title: translate('account.signOutTitle'),
    message:
      count > 0
        ? translate('account.unsentWarning', { count })
        : translate('account.signOutMessage'),
    confirmLabel: translate('account.signOut'),
    isDestructive: count > 0,
    onConfirm: logOut,
  });
}

export function confirmAccountDeletion() {
  confirmAction({
    title: translate('account.deleteTitle'),
    message: translate('account.deleteMessage'),
    confirmLabel: translate('account.delete'),
    isDestructive: true,
    onConfirm: deleteAccount,
  });
}

export function confirmCancellation() {
  confirmAction({
    title: translate('pending.cancelTitle'),
    message: translate('pending.cancelMessage'),
    confirmLabel: translate('pending.cancel'),
    cancelLabel: translate('pending.keep'),
    isDestructive: true,
    onConfirm: cancelApplication,
  });
}
