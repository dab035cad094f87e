import EventUpdateLoader from '../../components/Events/EventUpdateLoader';
import NewEventForm from '../../components/Events/NewEventForm';

/** Edits the event `eventId`. Without it, creates one, preset to `kind` and `chapterId` if they are given. */
function EventEditorScreen({ route }) {
  const { eventId, kind, chapterId } = route.params ?? {};
  return eventId ? (
    <EventUpdateLoader eventId={eventId} />
  ) : (
    <NewEventForm initialKind={kind} initialChapterId={chapterId} />
  );
}

export default EventEditorScreen;
