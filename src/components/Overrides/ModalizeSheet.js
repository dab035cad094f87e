import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/layout';

const OPEN_ANIMATION = { timing: { duration: 260 } };
const CLOSE_ANIMATION = { timing: { duration: 200 } };

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  handle: { width: 36, height: 4 },
  header: { paddingTop: 24 },
});

/** The only use of Modalize. It opens on mount, closes when `isVisible` turns false, then calls `onClosed`. */
function ModalizeSheet({ isVisible, header, onClosed, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalizeRef = useRef(null);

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
      handlePosition="inside"
      modalTopOffset={insets.top + 48}
      openAnimationConfig={OPEN_ANIMATION}
      closeAnimationConfig={CLOSE_ANIMATION}
      modalStyle={[styles.sheet, { backgroundColor: colors.surface }]}
      handleStyle={[styles.handle, { backgroundColor: colors.outline }]}
      overlayStyle={{ backgroundColor: colors.backdrop }}
      scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
      HeaderComponent={<View style={styles.header}>{header}</View>}
      onClosed={onClosed}
    >
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClosed}
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {children}
      </View>
    </Modalize>
  );
}

export default ModalizeSheet;
