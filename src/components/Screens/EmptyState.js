import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import HemicycleArt from '../Brand/HemicycleArt';
import PillButton from '../Controls/PillButton';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  icon: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  title: { marginTop: 24, textAlign: 'center' },
  message: { marginTop: 8, maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 20 },
});

/**
 * One illustration, a headline, a message and at most one `action` of `{label, icon, onPress}`.
 * `icon` replaces the lectern. `isCompact` is for a section within a screen.
 */
function EmptyState({ title, message, icon, action, isCompact }) {
  const { dark } = useTheme();
  const artWidth = isCompact ? 170 : 264;
  return (
    <View style={styles.state}>
      <View>
        <HemicycleArt
          width={artWidth}
          palette={dark ? 'dark' : 'light'}
          hasMark={!icon}
        />
        {icon && (
          <GlyphIcon
            name={icon}
            size={artWidth * 0.17}
            color="primary"
            style={styles.icon}
          />
        )}
      </View>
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
