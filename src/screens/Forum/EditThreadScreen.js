import { useThread } from '../../api/forum';
import EditorLoader from '../../components/Discussion/EditorLoader';
import ThreadForm from '../../components/Forum/ThreadForm';
import { closeScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';

function EditThreadScreen({ route }) {
  const query = useThread(route.params.threadId);
  return (
    <EditorLoader query={query} title={translate('forum.editThread')}>
      {(thread) => (
        <ThreadForm
          thread={thread}
          categoryId={thread.category.id}
          onSaved={closeScreen}
        />
      )}
    </EditorLoader>
  );
}

export default EditThreadScreen;
