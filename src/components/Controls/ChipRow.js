import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 7 },
});

/**
 * A horizontally scrolling row of FilterChips. It includes the screen margin. `showsEnd` scrolls to the
 * last chip, for a selection that was made elsewhere.
 */
function ChipRow({ showsEnd, children, style }) {
  const scrollRef = useRef(null);

  const revealEnd = useCallback(() => {
    if (showsEnd) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [showsEnd]);

  useEffect(revealEnd, [revealEnd]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealEnd}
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
