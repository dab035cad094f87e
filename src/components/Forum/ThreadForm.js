import { useForumCategories, useSaveThread } from '../../api/forum';
import { zThreadContent } from '../../api/schemas.gen';
import { describeError, translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import FormScreen from '../Forms/FormScreen';
import SelectField from '../Forms/SelectField';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';

/** Starts a thread in `categoryId`, or edits `thread`. `onSaved` receives the saved thread. */
function ThreadForm({ thread, categoryId = null, onSaved }) {
  const categories = useForumCategories();
  const saving = useSaveThread(thread?.id);
  const form = useApiForm({
    schema: zThreadContent,
    defaultValues: {
      categoryId,
      title: thread?.title ?? '',
      body: thread?.body ?? '',
    },
    fieldsByErrorCode: { category_unavailable: 'categoryId' },
    onSubmit: async (values) => onSaved(await saving.mutateAsync(values)),
  });

  return (
    <FormScreen
      form={form}
      title={translate(thread ? 'forum.editThread' : 'forum.newThread')}
      subtitle={translate('forum.subtitle')}
      submitLabel={translate(thread ? 'common.save' : 'forum.form.submit')}
    >
      {categories.error && !categories.data ? (
        <NoticeBanner
          icon="cloud-off-outline"
          title={translate('forum.form.categoriesFailed')}
          message={describeError(categories.error)}
          action={{
            label: translate('common.retry'),
            onPress: () => categories.refetch(),
          }}
        />
      ) : (
        <SelectField
          form={form}
          name="categoryId"
          label={translate('forum.form.category')}
          options={categories.items.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
      <TextField
        form={form}
        name="title"
        label={translate('forum.form.title')}
        nextName="body"
      />
      <TextField
        form={form}
        name="body"
        label={translate('forum.form.body')}
        lineCount={8}
      />
    </FormScreen>
  );
}

export default ThreadForm;
