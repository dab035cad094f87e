import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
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

/** A row of actions for ScreenFrame's `footer`. `hasBorder` is for one that a panel renders itself. */
function ScreenFooter({ hasBorder, children }) {
  const { colors } = useTheme();
  const border = { borderTopWidth: 1, borderColor: colors.outlineVariant };
  return (
    <PinnedBar style={[styles.footer, hasBorder && border]}>
      {children}
    </PinnedBar>
  );
}

export default ScreenFooter;
