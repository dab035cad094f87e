import { translate } from '../../utils/translation';
import StatusTag from './StatusTag';

export const TONES_BY_STANDING = {
  good: 'success',
  probation: 'warning',
  lapsed: 'error',
};

function StandingTag({ standing }) {
  return (
    <StatusTag
      label={translate(`standings.${standing}`)}
      tone={TONES_BY_STANDING[standing]}
    />
  );
}

export default StandingTag;
