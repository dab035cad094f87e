import { useChapterOverviews } from '../../api/administration';
import { ApiError } from '../../api/ApiError';
import ChapterForm from '../../components/Administration/ChapterForm';
import FailureState from '../../components/Screens/FailureState';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

const NOT_FOUND_ERROR = new ApiError({ code: 'not_found', status: 404 });

/** Edits the chapter `chapterId`, or creates one when that parameter is absent. */
function ChapterEditorScreen({ route }) {
  const chapterId = route.params?.chapterId;
  const query = useChapterOverviews();
  const chapter = query.items.find(({ id }) => id === chapterId);
  if (chapter || !chapterId) {
    return <ChapterForm chapter={chapter} />;
  }
  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('chapterEditor.edit.title')} />}
    >
      <RequestState query={query}>
        {() => <FailureState error={NOT_FOUND_ERROR} />}
      </RequestState>
    </ScreenFrame>
  );
}

export default ChapterEditorScreen;
