import { useIsFocused } from '@react-navigation/native';
import { useConvention } from '../../api/conventions';
import ConventionDetails from '../../components/Convention/ConventionDetails';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import DetailSkeleton from '../../components/Screens/DetailSkeleton';
import { translate } from '../../utils/translation';

// The server announces a sell-out but not each sale, which would make every open app refetch.
const SEAT_REFRESH_INTERVAL_MS = 30_000;

function ConventionScreen({ route }) {
  const isFocused = useIsFocused();
  const query = useConvention(route.params, {
    staleTime: 0,
    refetchInterval: isFocused && SEAT_REFRESH_INTERVAL_MS,
  });
  return (
    <ConventionLoader
      query={query}
      skeleton={<DetailSkeleton />}
      title={translate('convention.title')}
    >
      {(convention) => (
        <ConventionDetails convention={convention} onRefresh={query.refetch} />
      )}
    </ConventionLoader>
  );
}

export default ConventionScreen;
