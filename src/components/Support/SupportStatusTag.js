import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';

const TONES_BY_STATUS = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

function SupportStatusTag({ status }) {
  return (
    <StatusTag
      tone={TONES_BY_STATUS[status]}
      label={translate(`support.statuses.${status}`)}
    />
  );
}

export default SupportStatusTag;
