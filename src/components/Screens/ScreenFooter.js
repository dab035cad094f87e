import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import PinnedBar from './PinnedBar';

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
  return <PinnedBar style={styles.footer}>{children}</PinnedBar>;
}

export default ScreenFooter;
