import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import HemicycleArt from '../Brand/HemicycleArt';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

export const ANNOUNCEMENT_HEIGHT = 68;
const ARTWORK_MIN_CARD_WIDTH = 320;

const styles = StyleSheet.create({
  card: {
    minHeight: ANNOUNCEMENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 3 },
  kicker: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

function AnnouncementCard({ kicker, text, width, onPress }) {
  const { colors } = useTheme();
  return (
    <PressableSurface
      onPress={onPress}
      style={[styles.card, { width, backgroundColor: colors.brand }]}
    >
      <View style={styles.text}>
        <View style={styles.kicker}>
          <GlyphIcon name="bullhorn" size={14} color="gold" />
          <ThemedText variant="labelSmall" color="gold" numberOfLines={1}>
            {kicker}
          </ThemedText>
        </View>
        <ThemedText variant="titleSmall" color="onBrand" numberOfLines={1}>
          {text}
        </ThemedText>
      </View>
      {width >= ARTWORK_MIN_CARD_WIDTH && (
        <HemicycleArt width={84} hasMark={false} />
      )}
    </PressableSurface>
  );
}

export default AnnouncementCard;
