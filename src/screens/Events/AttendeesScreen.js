import { useEvent, useEventAttendees } from '../../api/events';
import MemberRow from '../../components/Lists/MemberRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { openScreen } from '../../navigation/navigationRef';
import { formatTimeRange } from '../../utils/eventTimes';
import { translate } from '../../utils/translation';

/** Who is going to an event or, with `slotId`, who staffs one of its shifts. */
function AttendeesScreen({ route }) {
  const { eventId, slotId } = route.params;
  const { data: event } = useEvent(eventId);
  const query = useEventAttendees(eventId, slotId);
  const slot = event?.slots.find(({ id }) => id === slotId);
  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate(
            `events.attendees.${slotId ? 'volunteers' : 'going'}`
          )}
          subtitle={
            slot ? `${formatTimeRange(slot)} · ${event.title}` : event?.title
          }
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(profile) => (
          <MemberRow
            profile={profile}
            onPress={() => openScreen('Profile', { profileId: profile.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title={translate('events.attendees.emptyTitle')}
            message={translate('events.attendees.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

export default AttendeesScreen;
