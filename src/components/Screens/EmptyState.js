import { StyleSheet, View } from 'react-native';
import StateArt from '../Brand/StateArt';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  title: { marginTop: 24, textAlign: 'center' },
  message: { marginTop: 8, maxWidth: 296, textAlign: 'center' },
  action: { minWidth: 140, marginTop: 20 },
});

/**
 * One illustration, a headline, a message and at most one `action` of `{label, icon, onPress}`.
 * `icon` replaces the lectern. `isCompact` is for a section within a screen.
 */
function EmptyState({ title, message, icon, action, isCompact }) {
  return (
    <View style={styles.state}>
      <StateArt icon={icon} width={isCompact ? 170 : 264} />
      <ThemedText
        variant={isCompact ? 'titleLarge' : 'headlineSmall'}
        role="heading"
        style={styles.title}
      >
        {title}
      </ThemedText>
      <ThemedText color="onSurfaceVariant" style={styles.message}>
        {message}
      </ThemedText>
      {action && <PillButton style={styles.action} {...action} />}
    </View>
  );
}

export default EmptyState;
