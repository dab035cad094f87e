import { useState } from 'react';
import moment from 'moment';
import { useSaveNote } from '../../api/hub';
import { zMeetingNoteCreate } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import DateTimeField from '../Forms/DateTimeField';
import FormScreen from '../Forms/FormScreen';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import { useChapterName } from './useChapterName';

function getFormValues(note) {
  return {
    title: note?.title ?? '',
    meetingDate: note?.meetingDate ?? moment().format(moment.HTML5_FMT.DATE),
    body: note?.body ?? '',
  };
}

/** Writes a note in the chapter, or edits `note`. Overwriting another leader's edit needs consent. */
function NoteForm({ note, chapterId }) {
  const [baseRevision, setBaseRevision] = useState(note?.revision);
  const saving = useSaveNote(chapterId, note?.id);
  const form = useApiForm({
    schema: zMeetingNoteCreate,
    defaultValues: getFormValues(note),
    async onSubmit(values) {
      await saving.mutateAsync({ ...values, revision: baseRevision });
      closeScreen();
      showSnackbar(translate('hub.notes.saved'));
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const isOutdated =
    note?.revision !== baseRevision && !isSubmitting && !isSubmitSuccessful;

  function acceptRevision() {
    if (!isDirty) {
      form.reset(getFormValues(note));
    }
    form.clearErrors('root');
    setBaseRevision(note.revision);
  }

  return (
    <FormScreen
      form={form}
      title={translate(note ? 'hub.notes.edit' : 'hub.notes.new')}
      subtitle={useChapterName(chapterId)}
      submitLabel={translate('common.save')}
    >
      {isOutdated && (
        <NoticeBanner
          icon="file-sync-outline"
          message={translate('hub.notes.outdated')}
          action={{
            label: translate(
              isDirty ? 'hub.notes.keepMine' : 'hub.notes.loadTheirs'
            ),
            onPress: acceptRevision,
          }}
        />
      )}
      <TextField
        form={form}
        name="title"
        label={translate('hub.titleField')}
        nextName="body"
      />
      <DateTimeField
        form={form}
        name="meetingDate"
        mode="date"
        label={translate('hub.notes.date')}
      />
      <TextField
        form={form}
        name="body"
        label={translate('hub.notes.body')}
        lineCount={12}
      />
    </FormScreen>
  );
}

export default NoteForm;
