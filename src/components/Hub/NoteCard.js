import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { getDisplayName } from '../../utils/members';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  date: {
    minWidth: 52,
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: 4,
    borderRadius: RADII.input,
  },
  text: { flex: 1, gap: 2 },
  author: { marginTop: 4 },
});

function NoteCard({ note }) {
  const { colors } = useTheme();
  const meetingDate = moment(note.meetingDate);
  const year =
    !meetingDate.isSame(moment(), 'year') && meetingDate.format('YYYY');
  return (
    <SurfaceCard
      onPress={() => openScreen('Note', { noteId: note.id })}
      style={styles.card}
    >
      <View style={[styles.date, { backgroundColor: colors.primaryContainer }]}>
        <ThemedText variant="labelSmall" color="primary">
          {meetingDate.format('MMM')}
        </ThemedText>
        <ThemedText variant="headlineSmall" color="onPrimaryContainer">
          {meetingDate.format('D')}
        </ThemedText>
        {year && (
          <ThemedText variant="labelMedium" weight="medium" color="primary">
            {year}
          </ThemedText>
        )}
      </View>
      <View style={styles.text}>
        <ThemedText variant="titleMedium" weight="bold" numberOfLines={2}>
          {note.title}
        </ThemedText>
        <ThemedText
          variant="bodyMedium"
          color="onSurfaceVariant"
          numberOfLines={2}
        >
          {note.excerpt}
        </ThemedText>
        <ThemedText
          variant="labelMedium"
          numberOfLines={1}
          style={styles.author}
        >
          {getDisplayName(note.author)}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

export default NoteCard;
