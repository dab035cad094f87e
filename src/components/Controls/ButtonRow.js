import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../utils/useLargeText';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
  stacked: { width: '100%' },
});

/** Buttons of equal width side by side, or with large text one below the other. */
function ButtonRow({ maxButtonWidth, style, children }) {
  const buttonStyle = useLargeText()
    ? styles.stacked
    : { flex: 1, maxWidth: maxButtonWidth };
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => (
        <View style={buttonStyle}>{button}</View>
      ))}
    </View>
  );
}

export default ButtonRow;
