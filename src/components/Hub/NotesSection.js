import { useState } from 'react';
import { useNotes } from '../../api/hub';
import { openScreen } from '../../navigation/navigationRef';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import NoteCard from './NoteCard';
import SearchableSection from './SearchableSection';

function NotesSection({ chapterId, canEdit }) {
  const [searchText, setSearchText] = useState('');
  const query = useNotes(chapterId, useDebouncedValue(searchText.trim()));
  return (
    <SearchableSection
      stringsKey="hub.notes"
      icon="note-text-outline"
      query={query}
      renderItem={(note) => <NoteCard note={note} />}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      canEdit={canEdit}
      onCreate={() => openScreen('NewNote', { chapterId })}
    />
  );
}

export default NotesSection;
