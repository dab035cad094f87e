import { useEffect } from 'react';
import { useEvent } from '../../api/events';
import EventOverview from '../../components/Events/EventOverview';
import DetailSkeleton from '../../components/Screens/DetailSkeleton';
import RequestState, {
  hasUsableData,
} from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

/** A notification or reminder about a convention also opens this screen, which forwards it. */
function EventDetailScreen({ navigation, route }) {
  const { eventId } = route.params;
  const query = useEvent(eventId);
  const isConvention = query.data?.kind === 'convention';

  useEffect(() => {
    if (isConvention) {
      navigation.replace('Convention', { conventionId: eventId });
    }
  }, [eventId, isConvention, navigation]);

  if (hasUsableData(query) && !isConvention) {
    return <EventOverview event={query.data} onRefresh={query.refetch} />;
  }
  return (
    <ScreenFrame
      background="surface"
      header={<ScreenHeader title={translate('events.detail.title')} />}
    >
      <RequestState query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </RequestState>
    </ScreenFrame>
  );
}

export default EventDetailScreen;
