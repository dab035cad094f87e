import { useState } from 'react';
import { useChapters } from '../../api/federation';
import { translate } from '../../utils/translation';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import OptionSheet from '../Dialogs/OptionSheet';

export const FILTERS = ['all', 'chapter', 'state', 'tabling', 'mine', 'past'];

/** The Events tab's chips, with a choice of chapter if `chapterId` is given. `onChange` gets what changed. */
function EventFilterRow({ filter, chapterId, onChange }) {
  const [isChoosingChapter, setIsChoosingChapter] = useState(false);
  const chapters = useChapters().data?.items ?? [];
  const selectedChapter = chapters.find(({ id }) => id === chapterId);
  return (
    <>
      <ChipRow showsEnd={filter === FILTERS.at(-1)}>
        {chapterId && (
          <FilterChip
            hasMenu
            label={selectedChapter?.name ?? translate('fields.chapter')}
            onPress={() => setIsChoosingChapter(true)}
          />
        )}
        {FILTERS.map((name) => (
          <FilterChip
            key={name}
            label={translate(`events.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => onChange({ filter: name })}
          />
        ))}
      </ChipRow>
      <OptionSheet
        isVisible={isChoosingChapter}
        title={translate('events.chooseChapter')}
        options={chapters.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={chapterId}
        onSelect={(id) => onChange({ chapterId: id })}
        onClose={() => setIsChoosingChapter(false)}
      />
    </>
  );
}

export default EventFilterRow;
