import { ApiError } from '../../api/ApiError';
import { useWideLayout } from '../../utils/useWideLayout';
import FailureState from './FailureState';
import ListSkeleton from './ListSkeleton';
import RequestState, { hasUsableData } from './RequestState';
import ScreenFrame from './ScreenFrame';
import ScreenHeader from './ScreenHeader';

const NOT_FOUND_ERROR = new ApiError({ code: 'not_found', status: 404 });

/**
 * Renders the screen `children(data)` once `query` has loaded, and until then its request state under
 * `title`. Null data is "no longer available".
 */
function LoadedScreen({ query, title, skeleton = <ListSkeleton />, children }) {
  const isWide = useWideLayout();
  if (hasUsableData(query) && query.data !== null) {
    return children(query.data);
  }
  // A cached list may predate the item, so its absence counts only after a fetch.
  const isFirstFetch = query.isFetching && !query.isFetchedAfterMount;
  return (
    <ScreenFrame
      background={isWide ? 'background' : 'surface'}
      header={<ScreenHeader title={title} />}
    >
      <RequestState query={query} skeleton={skeleton}>
        {() =>
          isFirstFetch ? skeleton : <FailureState error={NOT_FOUND_ERROR} />
        }
      </RequestState>
    </ScreenFrame>
  );
}

export default LoadedScreen;
