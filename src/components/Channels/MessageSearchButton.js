import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN, getHitSlop } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const HEIGHT = 44;

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  // The wide layout's channel list is on the theme's background color.
  outlined: { borderWidth: 1 },
  label: { flex: 1, fontSize: 16 },
});

/** Looks like a SearchField, and opens the message search. */
function MessageSearchButton() {
  const { colors } = useTheme();
  const isWide = useWideLayout();
  const label = translate('channels.searchMessages');
  return (
    <PressableSurface
      aria-label={label}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={() => openScreen('MessageSearch')}
      style={[
        styles.button,
        isWide && styles.outlined,
        {
          backgroundColor: isWide ? colors.surface : colors.surfaceVariant,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <GlyphIcon name="magnify" size={22} />
      <ThemedText
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

export default MessageSearchButton;
