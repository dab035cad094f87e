import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import GlyphIcon from '../Display/GlyphIcon';

const ICON_PROPS_BY_STATE = {
  speaking: { name: 'volume-high', color: 'onGold' },
  unmuted: { name: 'microphone', color: 'onSurface' },
  muted: { name: 'microphone-off', color: 'onSurfaceVariant' },
};

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { transform: [{ scale: 0.75 }] },
});

/** `state` is 'connecting', 'speaking', 'unmuted' or 'muted'. The tile's label announces it. */
function AudioBadge({ state }) {
  const { colors } = useTheme();
  const backgroundColor =
    state === 'speaking' ? colors.gold : colors.background;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      {state === 'connecting' ? (
        <ActivityIndicator color={colors.onSurface} style={styles.spinner} />
      ) : (
        <GlyphIcon size={16} {...ICON_PROPS_BY_STATE[state]} />
      )}
    </View>
  );
}

export default AudioBadge;
