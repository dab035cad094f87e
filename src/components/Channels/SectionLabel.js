import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  label: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 18, paddingBottom: 6 },
});

/** The small capitalized heading above a group of rows. */
function SectionLabel({ children }) {
  return (
    <ThemedText
      variant="labelSmall"
      color="onSurfaceVariant"
      role="heading"
      style={styles.label}
    >
      {children}
    </ThemedText>
  );
}

export default SectionLabel;
