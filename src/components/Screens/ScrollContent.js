import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { usePullToRefresh } from './usePullToRefresh';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 32,
  },
});

/** Scrolling content of bounded length, with the screen margin and card gap. */
function ScrollContent({ onRefresh, contentStyle, ...props }) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      // Lets a keyboard scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

export default ScrollContent;
