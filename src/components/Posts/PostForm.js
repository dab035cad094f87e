import { useSavePost } from '../../api/posts';
import { zPostCreate } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import FormScreen from '../Forms/FormScreen';
import SelectField from '../Forms/SelectField';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import { useChapterName } from '../Hub/useChapterName';
import ImageField from '../Media/ImageField';

const SCHEMA = zPostCreate.refine(
  ({ text, imageId }) => text !== '' || imageId,
  {
    path: ['text'],
    error: () => translate('posts.form.contentRequired'),
  }
);

/** Writes a post to `scope`, which a state officer can switch between a chapter and the state, or edits `post`. */
function PostForm({ post, scope, chapterId }) {
  const viewer = useViewer();
  const chapterName = useChapterName(chapterId);
  const saving = useSavePost(post?.id);
  const form = useApiForm({
    schema: SCHEMA,
    defaultValues: {
      scope,
      chapterId,
      text: post?.text ?? '',
      imageId: post?.image?.id ?? null,
    },
    async onSubmit(values) {
      await saving.mutateAsync(values);
      closeScreen();
      showSnackbar(
        translate(
          post ? 'posts.form.saved' : `posts.form.published.${values.scope}`
        )
      );
    },
  });
  const audience = translate(`posts.form.audience.${form.watch('scope')}`, {
    chapter: chapterName,
  });
  const canPickScope = !post && scope !== 'profile' && isStateOfficer(viewer);

  return (
    <FormScreen
      form={form}
      title={translate(post ? 'posts.edit' : 'posts.new')}
      description={post || canPickScope ? undefined : audience}
      submitLabel={translate(post ? 'common.save' : 'posts.form.submit')}
    >
      {canPickScope && (
        <SelectField
          form={form}
          name="scope"
          label={translate('posts.form.scope')}
          hint={audience}
          options={[
            {
              value: 'chapter',
              label: translate('posts.scopes.chapter'),
              description: chapterName,
            },
            {
              value: 'state',
              label: translate('posts.scopes.state'),
              description: translate('posts.form.everyChapter'),
            },
          ]}
        />
      )}
      <TextField
        form={form}
        name="text"
        label={translate('posts.form.text')}
        lineCount={6}
        autoFocus={!post}
      />
      <ImageField
        form={form}
        name="imageId"
        label={translate('posts.form.image')}
        shape="wide"
        initialUrl={post?.image?.url}
      />
    </FormScreen>
  );
}

export default PostForm;
