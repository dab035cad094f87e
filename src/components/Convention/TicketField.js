import { StyleSheet, View } from 'react-native';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  // Half a row less a margin for rounding, or as much of it as a long value needs.
  field: { minWidth: '49.9%', maxWidth: '100%', gap: 3, paddingRight: 12 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  text: { flexShrink: 1, minWidth: 0 },
});

/** A labelled value on the ticket, optionally followed by a `tag`. */
function TicketField({ label, value, tag }) {
  return (
    <View accessible style={styles.field}>
      <ThemedText variant="labelSmall" color="onSurfaceVariant">
        {label}
      </ThemedText>
      <View style={styles.value}>
        <ThemedText variant="titleMedium" style={styles.text}>
          {value}
        </ThemedText>
        {tag}
      </View>
    </View>
  );
}

export default TicketField;
