import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});

/** "5 in a meeting", for a channel's row. */
function LiveMeetingLabel({ meeting }) {
  return (
    <View style={styles.row}>
      <GlyphIcon name="headphones" size={16} color="success" />
      <ThemedText
        variant="bodyMedium"
        weight="semiBold"
        color="success"
        numberOfLines={1}
        style={styles.text}
      >
        {translate('meetings.inMeeting', {
          count: meeting.participants.length,
        })}
      </ThemedText>
    </View>
  );
}

export default LiveMeetingLabel;
