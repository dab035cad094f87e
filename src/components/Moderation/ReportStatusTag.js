import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';

const TONES_BY_STATUS = {
  open: 'warning',
  escalated: 'tertiary',
  actioned: 'success',
  dismissed: 'neutral',
};

function ReportStatusTag({ status }) {
  return (
    <StatusTag
      label={translate(`reports.statuses.${status}`)}
      tone={TONES_BY_STATUS[status]}
    />
  );
}

export default ReportStatusTag;
