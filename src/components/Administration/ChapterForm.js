import { useSaveChapter } from '../../api/administration';
import { zChapterUpdate } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import CheckboxField from '../Forms/CheckboxField';
import FormScreen from '../Forms/FormScreen';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';

/** Edits `chapter`, or creates one when it is undefined. */
function ChapterForm({ chapter }) {
  const saving = useSaveChapter(chapter?.id);
  const scope = chapter ? 'chapterEditor.edit' : 'chapterEditor.create';
  const { name = '', campus = '', active = true } = chapter ?? {};
  const form = useApiForm({
    schema: zChapterUpdate,
    defaultValues: { name, campus, active },
    fieldsByErrorCode: { chapter_name_taken: 'name' },
    async onSubmit(values) {
      await saving.mutateAsync(values);
      showSnackbar(translate(`${scope}.done`, { name: values.name }));
      closeScreen();
    },
  });

  return (
    <FormScreen
      form={form}
      title={translate(`${scope}.title`)}
      description={translate(`${scope}.description`)}
      submitLabel={translate(`${scope}.submit`)}
    >
      <TextField
        form={form}
        name="name"
        label={translate('chapterEditor.name')}
        hint={translate('chapterEditor.nameHint')}
        autoCapitalize="words"
        nextName="campus"
      />
      <TextField
        form={form}
        name="campus"
        label={translate('chapterEditor.campus')}
        hint={translate('chapterEditor.campusHint')}
        autoCapitalize="words"
      />
      {chapter && (
        <CheckboxField
          form={form}
          name="active"
          label={translate('chapterEditor.active')}
        />
      )}
    </FormScreen>
  );
}

export default ChapterForm;
