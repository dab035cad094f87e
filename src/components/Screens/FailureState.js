import { isConnectionError, isUnavailableError } from '../../api/ApiError';
import { translate } from '../../utils/translation';
import EmptyState from './EmptyState';

const ICONS_BY_KIND = {
  unavailable: 'eye-off-outline',
  unreachable: 'cloud-off-outline',
  error: 'alert-circle-outline',
};

function getFailureKind(error) {
  if (isUnavailableError(error)) {
    return 'unavailable';
  }
  return isConnectionError(error) ? 'unreachable' : 'error';
}

/** The offline, "no longer available" or error state, whichever `error` calls for. */
function FailureState({ error, onRetry, isCompact }) {
  const kind = getFailureKind(error);
  const retryAction = {
    label: translate('common.tryAgain'),
    icon: 'refresh',
    tone: 'tonal',
    onPress: () => onRetry(),
  };
  return (
    <EmptyState
      icon={ICONS_BY_KIND[kind]}
      title={translate(`states.${kind}.title`)}
      message={translate(`states.${kind}.message`)}
      action={kind === 'unavailable' ? undefined : retryAction}
      isCompact={isCompact}
    />
  );
}

export default FailureState;
