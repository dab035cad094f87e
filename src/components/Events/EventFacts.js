import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import {
  countSeatsLeft,
  isOpenToJoin,
  splitLocation,
} from '../../utils/events';
import { formatFullDate, formatTimeRange } from '../../utils/eventTimes';
import { translate } from '../../utils/translation';
import IconTile from '../Display/IconTile';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  facts: { gap: 12 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  dateTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  month: { fontSize: 10, lineHeight: 12 },
  day: { lineHeight: 20 },
});

function renderFact(tile, title, detail) {
  return (
    <View style={styles.fact}>
      {tile}
      <View style={styles.text}>
        <ThemedText variant="titleSmall" selectable>
          {title}
        </ThemedText>
        {detail && (
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {detail}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

/** When, where and for how many. */
function EventFacts({ event }) {
  const { colors } = useTheme();
  const start = moment(event.startsAt);
  const location = splitLocation(event.location);
  const tileText = { color: 'onPrimaryContainer', allowFontScaling: false };
  const dateTile = (
    <View
      aria-hidden
      style={[styles.dateTile, { backgroundColor: colors.primaryContainer }]}
    >
      <ThemedText variant="labelSmall" style={styles.month} {...tileText}>
        {start.format('MMM')}
      </ThemedText>
      <ThemedText variant="titleLarge" style={styles.day} {...tileText}>
        {start.format('D')}
      </ThemedText>
    </View>
  );

  return (
    <View style={styles.facts}>
      {renderFact(dateTile, formatFullDate(start), formatTimeRange(event))}
      {renderFact(
        <IconTile icon="map-marker-outline" />,
        location.name,
        location.detail
      )}
      {event.capacity !== null &&
        isOpenToJoin(event) &&
        renderFact(
          <IconTile icon="seat-outline" />,
          translate('events.detail.seatsLeft', {
            count: countSeatsLeft(event),
          }),
          translate('events.detail.capacity', { count: event.capacity })
        )}
    </View>
  );
}

export default EventFacts;
