import { useWatch } from 'react-hook-form';
import { fetchEvent, useUpdateEvent } from '../../api/events';
import { zEventUpdate } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import CheckboxField from '../Forms/CheckboxField';
import FormScreen from '../Forms/FormScreen';
import { useApiForm } from '../Forms/useApiForm';
import EventFields from './EventFields';

function countDisplacedVolunteers(event, keptSlots) {
  return event.slots
    .filter(({ id }) => !keptSlots.some((slot) => slot.id === id))
    .reduce((total, slot) => total + slot.volunteerCount, 0);
}

/** `event` stays live while the form keeps the values, and the revision, that it opened with. */
function EventUpdateForm({ event }) {
  const update = useUpdateEvent(event.id);
  const form = useApiForm({
    schema: zEventUpdate,
    // Parsing keeps only the fields of the request.
    defaultValues: zEventUpdate.parse(event),
    async onSubmit(values) {
      try {
        await update.mutateAsync(values);
      } catch (error) {
        if (error.code === 'event_edited') {
          // The next save replaces this revision. `event` may not have been refetched yet.
          form.setValue('revision', (await fetchEvent(event.id)).revision);
        }
        throw error;
      }
      showSnackbar(translate('events.editor.saved'));
      closeScreen();
    },
  });
  const slots = useWatch({ control: form.control, name: 'slots' });
  const displacedCount = countDisplacedVolunteers(event, slots);

  return (
    <FormScreen
      form={form}
      title={translate('events.detail.edit')}
      subtitle={event.chapterName ?? translate('events.tags.statewide')}
      submitLabel={translate('common.save')}
    >
      <EventFields form={form} kind={event.kind} />
      {displacedCount > 0 && (
        <NoticeBanner
          icon="account-alert-outline"
          message={translate('events.editor.displaced', {
            count: displacedCount,
          })}
        />
      )}
      {event.laterWeekCount > 0 && (
        <CheckboxField
          form={form}
          name="includeLaterWeeks"
          label={translate('events.editor.includeLaterWeeks', {
            count: event.laterWeekCount,
          })}
        />
      )}
    </FormScreen>
  );
}

export default EventUpdateForm;
