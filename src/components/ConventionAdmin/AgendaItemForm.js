import moment from 'moment';
import { deleteAgendaItem, saveAgendaItem } from '../../api/conventions';
import { zAgendaItemInput } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { formatDateRange } from '../../utils/convention';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import FormScreen from '../Forms/FormScreen';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import { confirmEdit } from './conventionDialogs';
import { requireEndAfterStart } from './formRules';
import TimeRangeFields from './TimeRangeFields';

/** A new session starts when the last one ends. */
function createDefaults(convention) {
  const startsAt = convention.agenda.at(-1)?.endsAt ?? convention.startsAt;
  const endsAt = moment(startsAt).add(1, 'hour').toISOString();
  return { title: '', room: '', startsAt, endsAt };
}

/** Edits the agenda item `itemId` of `convention`, or adds one without it. */
function AgendaItemForm({ convention, itemId }) {
  const item = convention.agenda.find(({ id }) => id === itemId);
  const { title, room, startsAt, endsAt } = item ?? createDefaults(convention);
  const form = useApiForm({
    schema: requireEndAfterStart(zAgendaItemInput),
    defaultValues: { title, room, startsAt, endsAt },
    fieldsByErrorCode: { outside_convention_days: 'startsAt' },
    async onSubmit(values) {
      await saveAgendaItem(convention.id, itemId, values);
      showSnackbar(translate('conventionAdmin.saved'));
      closeScreen();
    },
  });

  function confirmDeletion() {
    confirmEdit('deleteAgendaItem', {
      async onConfirm() {
        await deleteAgendaItem(convention.id, itemId);
        closeScreen();
      },
    });
  }

  return (
    <FormScreen
      form={form}
      title={translate(
        `conventionAdmin.${itemId ? 'editAgendaItem' : 'newAgendaItem'}`
      )}
      subtitle={`${convention.title} · ${formatDateRange(convention)}`}
      submitLabel={translate('common.save')}
      confirmsDiscard={Boolean(item || !itemId)}
      secondaryActions={
        item && (
          <PillButton
            tone="error"
            label={translate('conventionAdmin.deleteAgendaItem')}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <TextField
        form={form}
        name="title"
        label={translate('conventionAdmin.fields.title')}
        nextName="room"
      />
      <TextField
        form={form}
        name="room"
        label={translate('conventionAdmin.fields.room')}
        // The times follow, so Done only closes the keyboard.
        onSubmitEditing={undefined}
      />
      <TimeRangeFields form={form} />
    </FormScreen>
  );
}

export default AgendaItemForm;
