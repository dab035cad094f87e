import { StyleSheet, View } from 'react-native';
import { useNextEvents } from '../../api/events';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { openEvent } from '../../utils/events';
import { formatStart } from '../../utils/eventTimes';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';
import ListRow from '../Lists/ListRow';
import EventCover from './EventCover';

const EVENT_COUNT = 2;
const COVER_SIZE = 44;

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  cover: { width: COVER_SIZE, borderRadius: RADII.thumbnail },
});

/** The next events as rows, for the wide layout's details panel. It is absent while there are none. */
function NextUpList({ chapterId, style }) {
  const { items } = useNextEvents(EVENT_COUNT, chapterId);
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      <ThemedText
        variant="labelSmall"
        color="onSurfaceVariant"
        role="heading"
        style={styles.heading}
      >
        {translate('events.nextUp.title')}
      </ThemedText>
      {items.map((event) => (
        <ListRow
          key={event.id}
          leading={
            <EventCover
              event={event}
              height={COVER_SIZE}
              style={styles.cover}
            />
          }
          title={event.title}
          subtitle={formatStart(event)}
          onPress={() => openEvent(event)}
        />
      ))}
    </View>
  );
}

export default NextUpList;
