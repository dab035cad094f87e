import { StyleSheet, View } from 'react-native';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0, gap: 3 },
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
