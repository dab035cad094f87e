import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { FLOATING_SHADOW, RADII } from '../../constants/layout';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const DURATION_MS = 4000;

const styles = StyleSheet.create({
  // Clears the tab bar, a composer or a footer.
  wrapper: { bottom: 76, alignItems: 'center', paddingHorizontal: 16 },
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
  return (
    <Portal>
      <Snackbar
        visible
        duration={DURATION_MS}
        action={action}
        onDismiss={onClose}
        elevation={0}
        wrapperStyle={styles.wrapper}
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
