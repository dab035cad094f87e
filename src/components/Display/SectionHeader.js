import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../utils/useLargeText';
import ThemedText from './ThemedText';

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  text: { flexShrink: 1 },
});

/** A section title, with a `detail` text or a control (`children`) at its end. */
function SectionHeader({ title, detail, children, style }) {
  const isTextLarge = useLargeText();
  return (
    <View style={[styles.header, isTextLarge && styles.wrapping, style]}>
      <ThemedText variant="titleLarge" role="heading" style={styles.text}>
        {title}
      </ThemedText>
      {detail && (
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.text}
        >
          {detail}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

export default SectionHeader;
