import { StyleSheet, View } from 'react-native';
import { openEvent, splitLocation } from '../../utils/events';
import { formatStart } from '../../utils/eventTimes';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import EventCover from './EventCover';

export const CARD_WIDTH = 216;

const styles = StyleSheet.create({
  text: { paddingHorizontal: 12, paddingVertical: 10, gap: 2 },
});

function NextUpCard({ event, width }) {
  return (
    <SurfaceCard
      isPadded={false}
      onPress={() => openEvent(event)}
      style={{ width }}
    >
      <EventCover event={event} height={72} />
      <View style={styles.text}>
        <ThemedText variant="titleSmall" numberOfLines={1}>
          {event.title}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          <ThemedText variant="bodySmall" weight="semiBold" color="primary">
            {formatStart(event)}
          </ThemedText>
          {` · ${splitLocation(event.location).name}`}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

export default NextUpCard;
