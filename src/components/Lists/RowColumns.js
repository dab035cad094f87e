import { StyleSheet, View } from 'react-native';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { width: 230 },
  tag: { minWidth: 104, alignItems: 'flex-end' },
});

/** A ListRow's `accessory` in the wide layout: `text` and a tag (`children`) that align across rows. */
function RowColumns({ text, children }) {
  return (
    <View style={styles.columns}>
      <ThemedText
        variant="bodyMedium"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </ThemedText>
      <View style={styles.tag}>{children}</View>
    </View>
  );
}

export default RowColumns;
