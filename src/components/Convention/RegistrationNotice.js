import { formatMoney } from '../../utils/convention';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import LapsedNotice from './LapsedNotice';
import { useCardForm } from './useCardForm';

const PROPS_BY_KIND = {
  cancelled: { tone: 'error', icon: 'calendar-remove-outline' },
  draft: { tone: 'tertiary', icon: 'eye-off-outline' },
  paid: { tone: 'success', icon: 'check-circle-outline' },
  expired: { tone: 'warning', icon: 'timer-off-outline' },
  awaitingOfficer: { tone: 'warning', icon: 'account-clock-outline' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
};

function getNoticeKind({ closedReason, state, hasCardForm }) {
  if (closedReason === 'cancelled' || closedReason === 'draft') {
    return closedReason;
  }
  if (closedReason === 'ended') {
    return null;
  }
  if (closedReason === 'lapsed' && state !== 'paid') {
    return 'lapsed';
  }
  return state === 'expired' && !hasCardForm ? 'awaitingOfficer' : state;
}

/** Explains the viewer's registration `state` or the `closedReason`, where either needs it. */
function RegistrationNotice({ convention, state, closedReason }) {
  const hasCardForm = Boolean(useCardForm(convention));
  const kind = getNoticeKind({ closedReason, state, hasCardForm });
  if (kind === 'lapsed') {
    return <LapsedNotice />;
  }
  if (!PROPS_BY_KIND[kind]) {
    return null;
  }
  const values = {
    ticket: convention.registration?.ticketName,
    total: formatMoney(convention.registration?.priceCents ?? 0),
  };
  return (
    <NoticeBanner
      {...PROPS_BY_KIND[kind]}
      title={translate(`convention.notices.${kind}.title`)}
      message={translate(`convention.notices.${kind}.message`, values)}
    />
  );
}

export default RegistrationNotice;
