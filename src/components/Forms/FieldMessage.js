import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../utils/useAnnouncement';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingTop: 4, paddingHorizontal: 16 },
  message: { flex: 1 },
});

/** The line below a field: its `error` or else its `hint`, and an optional `counter` element. */
function FieldMessage({ error, hint, counter }) {
  useAnnouncement(error?.message);
  if (!error && !hint && !counter) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ThemedText
        variant="bodySmall"
        color={error ? 'error' : 'onSurfaceVariant'}
        aria-live="polite"
        style={styles.message}
      >
        {error?.message ?? hint}
      </ThemedText>
      {counter}
    </View>
  );
}

export default FieldMessage;
