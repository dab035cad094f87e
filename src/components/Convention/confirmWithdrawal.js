import { cancelRegistration } from '../../api/registrations';
import { closeScreen } from '../../navigation/navigationRef';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

export function confirmWithdrawal(registration) {
  confirmAction({
    title: translate('payment.withdraw.title'),
    message: translate('payment.withdraw.message'),
    confirmLabel: translate('payment.withdraw.confirm'),
    cancelLabel: translate('payment.withdraw.keep'),
    isDestructive: true,
    async onConfirm() {
      await cancelRegistration(registration);
      closeScreen();
      showSnackbar(translate('payment.withdraw.done'));
    },
  });
}
