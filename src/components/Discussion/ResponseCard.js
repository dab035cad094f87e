import { StyleSheet } from 'react-native';
import SurfaceCard from '../Display/SurfaceCard';
import LinkedText from '../Media/LinkedText';
import AuthorLine from './AuthorLine';
import { listEntryDetails } from './entryDetails';

const AVATAR_SIZE = 32;

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingBottom: 14 },
  text: { marginTop: 2, marginLeft: AVATAR_SIZE + 12 },
});

/** A comment or a forum reply. */
function ResponseCard({ entry, text, optionsLabel, onShowOptions }) {
  return (
    <SurfaceCard style={styles.card}>
      <AuthorLine
        author={entry.author}
        details={listEntryDetails(entry)}
        avatarSize={AVATAR_SIZE}
        optionsLabel={optionsLabel}
        onShowOptions={onShowOptions}
      />
      <LinkedText text={text} style={styles.text} />
    </SurfaceCard>
  );
}

export default ResponseCard;
