import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';
import { FLOATING_SHADOW, RADII } from '../../constants/layout';
import { useAnnouncement } from '../../utils/useAnnouncement';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const DURATION_MS = 4000;
// Clears the tab bar, a composer or a footer.
const BOTTOM_OFFSET = 76;

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingHorizontal: 16 },
  snackbar: {
    width: '100%',
    maxWidth: 480,
    borderRadius: RADII.card,
    ...FLOATING_SHADOW,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});

/** The snackbar that `showSnackbar` opens. */
function ThemedSnackbar({ message, action, isError, onClose }) {
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0
  );
  useAnnouncement(message);

  // Paper starts its own timer from an animation callback, which can run after unmounting.
  const closeSnackbar = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => closeSnackbar(), DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Portal>
      <Snackbar
        visible
        duration={Infinity}
        action={action}
        onDismiss={onClose}
        elevation={0}
        wrapperStyle={[
          styles.wrapper,
          { bottom: BOTTOM_OFFSET + keyboardHeight },
        ]}
        style={styles.snackbar}
      >
        <View style={styles.content}>
          <GlyphIcon
            name={isError ? 'alert-circle' : 'check-circle'}
            size={20}
            color={isError ? 'inverseOnSurface' : 'inverseSuccess'}
          />
          <ThemedText
            variant="bodyMedium"
            color="inverseOnSurface"
            style={styles.message}
          >
            {message}
          </ThemedText>
        </View>
      </Snackbar>
    </Portal>
  );
}

export default ThemedSnackbar;
