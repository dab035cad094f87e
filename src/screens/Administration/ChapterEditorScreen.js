import { useChapterOverview } from '../../api/administration';
import ChapterForm from '../../components/Administration/ChapterForm';
import FormSkeleton from '../../components/Screens/FormSkeleton';
import LoadedScreen from '../../components/Screens/LoadedScreen';
import { translate } from '../../utils/translation';

/** Edits the chapter `chapterId`, or creates one when that parameter is absent. */
function ChapterEditorScreen({ route }) {
  const chapterId = route.params?.chapterId;
  const query = useChapterOverview(chapterId);
  if (!chapterId) {
    return <ChapterForm />;
  }
  return (
    <LoadedScreen
      query={query}
      skeleton={<FormSkeleton />}
      title={translate('chapterEditor.edit.title')}
    >
      {(chapter) => <ChapterForm chapter={chapter} />}
    </LoadedScreen>
  );
}

export default ChapterEditorScreen;
