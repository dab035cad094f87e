import NoteForm from '../../components/Hub/NoteForm';

function NewNoteScreen({ route }) {
  return <NoteForm chapterId={route.params.chapterId} />;
}

export default NewNoteScreen;
