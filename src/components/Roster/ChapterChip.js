import { useChapterOverviews } from '../../api/administration';
import { translate } from '../../utils/translation';
import MenuChip from './MenuChip';

/** A state officer's chapter filter. It also offers inactive chapters, which keep their members. */
function ChapterChip({ chapterId, onChange }) {
  const { items } = useChapterOverviews();
  return (
    <MenuChip
      label={translate('fields.chapter')}
      anyLabel={translate('roster.allChapters')}
      options={items.map(({ id, name }) => ({ value: id, label: name }))}
      value={chapterId}
      onChange={onChange}
    />
  );
}

export default ChapterChip;
