import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { formatDateRangeWithYear } from '../../utils/convention';
import { useLargeText } from '../../utils/useLargeText';
import GlyphIcon from '../Display/GlyphIcon';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import EventCover from '../Events/EventCover';
import ConventionStatusTag from './ConventionStatusTag';

const COVER_SIZE = 64;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: { width: COVER_SIZE, borderRadius: RADII.thumbnail },
  text: { flex: 1, alignItems: 'flex-start', gap: 4 },
});

function ConventionCard({ convention, icon = 'chevron-right', onPress }) {
  const isTextLarge = useLargeText();
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      {!isTextLarge && (
        <EventCover
          event={{ id: convention.id, kind: 'convention' }}
          height={COVER_SIZE}
          style={styles.cover}
        />
      )}
      <View style={styles.text}>
        <ConventionStatusTag convention={convention} />
        <ThemedText variant="titleLarge" numberOfLines={2}>
          {convention.title}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={2}
        >
          {`${formatDateRangeWithYear(convention)} · ${convention.location}`}
        </ThemedText>
      </View>
      {onPress && <GlyphIcon name={icon} size={20} />}
    </SurfaceCard>
  );
}

export default ConventionCard;
