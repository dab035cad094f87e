import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { getStatusTag, openEvent, splitLocation } from '../../utils/events';
import { formatTimeRange } from '../../utils/eventTimes';
import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import EventCover from './EventCover';

const COVER_SIZE = 64;

const styles = StyleSheet.create({
  card: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 9,
    paddingRight: 12,
  },
  cover: { width: COVER_SIZE, borderRadius: RADII.thumbnail },
  cancelledCover: { opacity: 0.4 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  text: { flex: 1 },
  topLine: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
  },
  time: { flexGrow: 1 },
});

function EventCard({ event, style }) {
  const tag = getStatusTag(event);
  const kind = translate(`events.kinds.${event.kind}`);
  return (
    <SurfaceCard
      isPadded={false}
      onPress={() => openEvent(event)}
      style={[styles.card, style]}
    >
      <EventCover
        event={event}
        height={COVER_SIZE}
        style={[styles.cover, event.cancelled && styles.cancelledCover]}
      />
      <View style={styles.text}>
        <View style={styles.topLine}>
          <ThemedText
            variant="bodySmall"
            weight="semiBold"
            color={event.cancelled ? 'onSurfaceVariant' : 'primary'}
            style={styles.time}
          >
            {formatTimeRange(event)}
          </ThemedText>
          {tag && <StatusTag {...tag} />}
        </View>
        <ThemedText
          variant="titleMedium"
          numberOfLines={2}
          style={event.cancelled && styles.cancelledTitle}
        >
          {event.title}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {`${kind} · ${splitLocation(event.location).name}`}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

export default EventCard;
