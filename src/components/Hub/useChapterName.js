import { useChapterOverviews } from '../../api/administration';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

/** Returns undefined for a null `chapterId`, and a generic name until another chapter's has loaded. */
export function useChapterName(chapterId) {
  const viewer = useViewer();
  const chapters = [viewer.chapter, ...useChapterOverviews().items];
  if (!chapterId) {
    return undefined;
  }
  return (
    chapters.find(({ id }) => id === chapterId)?.name ??
    translate('fields.chapter')
  );
}
