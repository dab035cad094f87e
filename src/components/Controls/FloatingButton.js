import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../../constants/layout';
import PillButton from './PillButton';

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    minHeight: 56,
    borderRadius: RADII.card,
    ...FLOATING_SHADOW,
  },
});

/** A screen's main action, over its list. Give that list `hasFloatingButton`. */
function FloatingButton(props) {
  return <PillButton style={styles.button} {...props} />;
}

export default FloatingButton;
