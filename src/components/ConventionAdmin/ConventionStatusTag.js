import { getConventionStatus } from '../../utils/convention';
import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';

const TONES_BY_STATUS = {
  draft: 'tertiary',
  published: 'success',
  cancelled: 'error',
  ended: 'neutral',
};

function ConventionStatusTag({ convention }) {
  const status = getConventionStatus(convention);
  return (
    <StatusTag
      label={translate(`conventionAdmin.statuses.${status}`)}
      tone={TONES_BY_STATUS[status]}
    />
  );
}

export default ConventionStatusTag;
