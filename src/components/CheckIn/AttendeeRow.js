import { getDisplayName } from '../../utils/members';
import { formatCompactTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import StatusTag from '../Display/StatusTag';
import ListRow from '../Lists/ListRow';
import { describeTicket } from './describeScan';

function AttendeeRow({ attendee, onCheckIn }) {
  const { refusal, admission } = attendee;
  const name = getDisplayName(attendee);
  const rowProps = { title: name, subtitle: describeTicket(attendee) };
  if (!refusal && !admission) {
    return (
      <ListRow
        {...rowProps}
        accessory={
          <PillButton
            isSmall
            tone="tonal"
            label={translate('checkIn.admit')}
            aria-label={translate('checkIn.admitMember', { name })}
            onPress={onCheckIn}
          />
        }
      />
    );
  }
  const tagProps = refusal
    ? { tone: 'error', label: translate(`checkIn.results.${refusal}.title`) }
    : {
        tone: 'success',
        icon: 'check',
        label: translate('checkIn.inAt', {
          time: formatCompactTime(admission.scannedAt),
        }),
      };
  return (
    <ListRow
      {...rowProps}
      accessory={<StatusTag {...tagProps} />}
      onPress={onCheckIn}
    />
  );
}

export default AttendeeRow;
