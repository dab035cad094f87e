import { useEvent } from '../../api/events';
import { translate } from '../../utils/translation';
import FormSkeleton from '../Screens/FormSkeleton';
import RequestState, { hasUsableData } from '../Screens/RequestState';
import ScreenFrame from '../Screens/ScreenFrame';
import ScreenHeader from '../Screens/ScreenHeader';
import EventUpdateForm from './EventUpdateForm';

function EventUpdateLoader({ eventId }) {
  const query = useEvent(eventId);
  if (hasUsableData(query)) {
    return <EventUpdateForm event={query.data} />;
  }
  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('events.detail.edit')} />}
    >
      <RequestState query={query} skeleton={<FormSkeleton />} />
    </ScreenFrame>
  );
}

export default EventUpdateLoader;
