import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { Divider } from 'react-native-paper';
import { useDeleteNote, useNote } from '../../api/hub';
import IconAction from '../../components/Controls/IconAction';
import AuthorLine from '../../components/Discussion/AuthorLine';
import { listEntryDetails } from '../../components/Discussion/entryDetails';
import {
  buildDeleteAction,
  buildEditAction,
  useEntryActions,
} from '../../components/Discussion/useEntryActions';
import ThemedText from '../../components/Display/ThemedText';
import NoteSkeleton from '../../components/Hub/NoteSkeleton';
import { useChapterName } from '../../components/Hub/useChapterName';
import LinkedText from '../../components/Media/LinkedText';
import RequestState, {
  hasUsableData,
} from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import { showActionSheet } from '../../stores/overlays';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  heading: { gap: 6, marginTop: 4 },
  divider: { height: 1, marginVertical: 4 },
  body: { fontSize: 16, lineHeight: 25 },
});

function NoteScreen({ route }) {
  const { noteId } = route.params;
  const query = useNote(noteId);
  const note = hasUsableData(query) ? query.data : undefined;
  const deletion = useDeleteNote();
  const chapterName = useChapterName(note?.chapterId);
  const { buildCopyAction, buildShareAction } = useEntryActions();

  async function deleteNote() {
    await deletion.mutateAsync(noteId);
    closeScreen();
  }

  function showOptions() {
    showActionSheet({
      actions: [
        note.canEdit &&
          buildEditAction(() => openScreen('EditNote', { noteId })),
        buildCopyAction(note.body),
        buildShareAction(`notes/${noteId}`),
        note.canEdit && buildDeleteAction('hub.notes.deletion', deleteNote),
      ],
    });
  }

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('hub.notes.title')}
          subtitle={chapterName}
        >
          {note && (
            <IconAction
              icon="dots-horizontal"
              label={translate('hub.notes.options')}
              onPress={showOptions}
            />
          )}
        </ScreenHeader>
      }
    >
      <RequestState query={query} skeleton={<NoteSkeleton />}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <View style={styles.heading}>
              <ThemedText variant="labelSmall" color="primary">
                {moment(note.meetingDate).format('dddd, LL')}
              </ThemedText>
              <ThemedText variant="headlineMedium" role="heading">
                {note.title}
              </ThemedText>
            </View>
            <AuthorLine author={note.author} details={listEntryDetails(note)} />
            <Divider style={styles.divider} />
            <LinkedText selectable text={note.body} style={styles.body} />
          </ScrollContent>
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default NoteScreen;
