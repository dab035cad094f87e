import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';

const PROPS_BY_STATUS = {
  paid: { tone: 'success', icon: 'check' },
  pending_payment: { tone: 'tertiary', icon: 'timer-outline' },
  expired: { tone: 'warning' },
  refunded: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
};

function RegistrationTag({ registration }) {
  const status = registration.expired ? 'expired' : registration.status;
  return (
    <StatusTag
      label={translate(`registrations.statuses.${status}`)}
      {...PROPS_BY_STATUS[status]}
    />
  );
}

export default RegistrationTag;
