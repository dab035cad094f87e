import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/layout';
import { useModalRegistration } from '../../stores/accessibility';
import { useReducedMotion } from '../../utils/useReducedMotion';

const OPEN_ANIMATION = { timing: { duration: 260 } };
const CLOSE_ANIMATION = { timing: { duration: 200 } };
const NO_ANIMATION = { timing: { duration: 0 } };

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  handle: { width: 36, height: 4 },
  header: { paddingTop: 24 },
});

/** The only use of Modalize. It opens on mount, closes when `isVisible` turns false, then calls `onClosed`. */
function ModalizeSheet({ isVisible, label, header, onClosed, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalizeRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  useModalRegistration();

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalizeRef.current.open();
    } else {
      modalizeRef.current.close();
    }
  }, [isVisible]);

  return (
    <Modalize
      ref={modalizeRef}
      adjustToContentHeight
      // On Android, Modalize omits the header from its measurement and locks content that overflows.
      disableScrollIfPossible={false}
      panGestureComponentEnabled
      // This gesture serves only snap points, and on Android it cancels presses on the content.
      tapGestureEnabled={false}
      // An edge-to-edge Android window is not resized for the keyboard.
      avoidKeyboardLikeIOS
      handlePosition="inside"
      modalTopOffset={insets.top + 48}
      openAnimationConfig={isMotionReduced ? NO_ANIMATION : OPEN_ANIMATION}
      closeAnimationConfig={isMotionReduced ? NO_ANIMATION : CLOSE_ANIMATION}
      modalStyle={[
        styles.sheet,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
      handleStyle={[styles.handle, { backgroundColor: colors.outline }]}
      overlayStyle={{ backgroundColor: colors.backdrop }}
      scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
      HeaderComponent={<View style={styles.header}>{header}</View>}
      onClosed={onClosed}
    >
      <View
        {...(isVisible && {
          'role': 'dialog',
          'aria-modal': true,
          'aria-label': label,
        })}
        onAccessibilityEscape={onClosed}
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {children}
      </View>
    </Modalize>
  );
}

export default ModalizeSheet;
