import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
});

/** A row of actions for ScreenFrame's `footer`. */
function ScreenFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

export default ScreenFooter;
