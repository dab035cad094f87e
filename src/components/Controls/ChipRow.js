import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 7 },
});

/** A horizontally scrolling row of FilterChips. It includes the screen margin. */
function ChipRow({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export default ChipRow;
