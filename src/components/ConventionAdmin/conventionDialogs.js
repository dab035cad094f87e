import {
  cancelConvention,
  deleteConventionDraft,
  publishConvention,
} from '../../api/conventions';
import {
  refundAllRegistrations,
  refundRegistration,
} from '../../api/registrations';
import { closeScreen } from '../../navigation/navigationRef';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { formatMoney } from '../../utils/convention';
import { getDisplayName } from '../../utils/members';
import { translate } from '../../utils/translation';

/** Opens the dialog whose strings are under `conventionAdmin.dialogs.<key>`. */
export function confirmEdit(key, { values, isDestructive = true, onConfirm }) {
  const prefix = `conventionAdmin.dialogs.${key}`;
  confirmAction({
    title: translate(`${prefix}.title`, values),
    message: translate(`${prefix}.message`, values),
    confirmLabel: translate(`${prefix}.confirm`),
    cancelLabel: translate('conventionAdmin.dialogs.dismiss'),
    isDestructive,
    async onConfirm() {
      await onConfirm();
      showSnackbar(translate(`${prefix}.done`));
    },
  });
}

export function confirmPublication({ id, title, ticketTypes }) {
  confirmEdit(ticketTypes.length > 0 ? 'publish' : 'publishWithoutTickets', {
    values: { title },
    isDestructive: false,
    onConfirm: () => publishConvention(id),
  });
}

export function confirmCancellation({ id, title }) {
  confirmEdit('cancel', {
    values: { title },
    onConfirm: () => cancelConvention(id),
  });
}

export function confirmDraftDeletion({ id }) {
  confirmEdit('deleteDraft', {
    async onConfirm() {
      await deleteConventionDraft(id);
      closeScreen();
    },
  });
}

export function confirmRefund({ id, profile, priceCents, paymentMethod }) {
  const keysByMethod = { card: 'refundCard', free: 'voidFree' };
  confirmEdit(keysByMethod[paymentMethod] ?? 'refund', {
    values: { name: getDisplayName(profile), total: formatMoney(priceCents) },
    onConfirm: () => refundRegistration(id),
  });
}

export function confirmFullRefund({ id }, { sold, paidCents, methods }) {
  const hasCardPayments = methods.some(({ method }) => method === 'card');
  confirmEdit(hasCardPayments ? 'refundAllWithCards' : 'refundAll', {
    values: { count: sold, total: formatMoney(paidCents) },
    onConfirm: () => refundAllRegistrations(id),
  });
}
