import { useChapters } from '../../api/federation';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

/** Returns undefined for a null `chapterId`, and a generic name for a chapter that is not listed. */
export function useChapterName(chapterId) {
  const viewer = useViewer();
  const chapters = [viewer.chapter, ...(useChapters().data?.items ?? [])];
  if (!chapterId) {
    return undefined;
  }
  return (
    chapters.find(({ id }) => id === chapterId)?.name ??
    translate('fields.chapter')
  );
}
