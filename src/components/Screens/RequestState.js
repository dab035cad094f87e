import { useState } from 'react';
import { isUnavailableError } from '../../api/ApiError';
import FailureState from './FailureState';
import ListSkeleton from './ListSkeleton';

/** Old data survives a failed refresh, unless the item is no longer available. */
export function hasUsableData(query) {
  return query.data !== undefined && !isUnavailableError(query.error);
}

/** A refetch clears `query.error`. An unavailable item keeps its error, so that no skeleton flashes. */
function useDisplayedError(query) {
  const [unavailableError, setUnavailableError] = useState(null);
  if (isUnavailableError(query.error) && !unavailableError) {
    setUnavailableError(query.error);
  }
  return query.error ?? (query.errorUpdateCount > 0 ? unavailableError : null);
}

/** Chooses between `skeleton`, the failure state and `children(data)` for one query. */
function RequestState({
  query,
  skeleton = <ListSkeleton isCards />,
  isCompact,
  children,
}) {
  const error = useDisplayedError(query);
  if (hasUsableData(query)) {
    return children(query.data);
  }
  if (error) {
    return (
      <FailureState
        error={error}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}

export default RequestState;
