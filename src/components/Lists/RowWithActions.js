import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: SCREEN_MARGIN,
  },
});

/** Puts `actions` beside a pressable row, because a button must not contain another. */
function RowWithActions({ actions, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.row}>{children}</View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

export default RowWithActions;
