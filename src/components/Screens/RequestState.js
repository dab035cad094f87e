import { isUnavailableError } from '../../api/ApiError';
import FailureState from './FailureState';
import ListSkeleton from './ListSkeleton';

/** Old data survives a failed refresh, unless the item is no longer available. */
export function hasUsableData(query) {
  return query.data !== undefined && !isUnavailableError(query.error);
}

/** Chooses between `skeleton`, the failure state and `children(data)` for one query. */
function RequestState({
  query,
  skeleton = <ListSkeleton isCards />,
  isCompact,
  children,
}) {
  if (hasUsableData(query)) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <FailureState
        error={query.error}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}

export default RequestState;
