import { useNote } from '../../api/hub';
import EditorLoader from '../../components/Discussion/EditorLoader';
import NoteForm from '../../components/Hub/NoteForm';
import { translate } from '../../utils/translation';

function EditNoteScreen({ route }) {
  const query = useNote(route.params.noteId);
  return (
    <EditorLoader query={query} title={translate('hub.notes.edit')}>
      {(note) => <NoteForm note={note} chapterId={note.chapterId} />}
    </EditorLoader>
  );
}

export default EditNoteScreen;
