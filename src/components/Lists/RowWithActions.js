import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useLargeText } from '../../utils/useLargeText';

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  stackedActions: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: 8,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: SCREEN_MARGIN,
  },
});

/** Puts `actions` beside a pressable row (below it with large text), because a button must not contain another. */
function RowWithActions({ actions, style, children }) {
  const isStacked = useLargeText();
  return (
    <View style={[!isStacked && styles.container, style]}>
      <View style={!isStacked && styles.row}>{children}</View>
      {actions && (
        <View style={[styles.actions, isStacked && styles.stackedActions]}>
          {actions}
        </View>
      )}
    </View>
  );
}

export default RowWithActions;
