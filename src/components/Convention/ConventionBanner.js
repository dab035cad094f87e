import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useConvention } from '../../api/conventions';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { findClosedReason, formatDateRange } from '../../utils/convention';
import { translate } from '../../utils/translation';
import { useLargeText } from '../../utils/useLargeText';
import HemicycleArt from '../Brand/HemicycleArt';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';

// The first entry whose `minWidth` the column reaches applies.
const SIZES = [
  { minWidth: 600, artWidth: 140, title: { fontSize: 28, lineHeight: 32 } },
  { minWidth: 360, artWidth: 100, title: { fontSize: 20, lineHeight: 24 } },
  { minWidth: 0, artWidth: 88, title: { fontSize: 18, lineHeight: 22 } },
];

const styles = StyleSheet.create({
  banner: {
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  text: { flex: 1, alignItems: 'flex-start', gap: 4 },
  action: {
    marginTop: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
});

function getActionKey(convention, viewer) {
  const status = convention.registration?.status;
  if (status === 'paid') {
    return 'going';
  }
  if (status === 'pending_payment') {
    return 'pay';
  }
  return findClosedReason(convention, viewer) ? 'details' : 'tickets';
}

/**
 * Opens the current convention. Renders nothing while none is announced.
 * `columnWidth` is for a column narrower than the window.
 */
function ConventionBanner({ columnWidth }) {
  const { colors } = useTheme();
  const isTextLarge = useLargeText();
  const { width } = useWindowDimensions();
  const size = SIZES.find(({ minWidth }) => (columnWidth ?? width) >= minWidth);
  const viewer = useViewer();
  const { data: convention } = useConvention();
  if (!convention || convention.cancelled) {
    return null;
  }
  return (
    <PressableSurface
      onPress={() => openScreen('Convention')}
      style={[styles.banner, { backgroundColor: colors.brand }]}
    >
      <ThemedText variant="labelSmall" color="gold" numberOfLines={1}>
        {`${formatDateRange(convention)} · ${convention.location}`}
      </ThemedText>
      <View style={styles.row}>
        <View style={styles.text}>
          <ThemedText
            variant="headlineSmall"
            color="onBrand"
            numberOfLines={2}
            style={size.title}
          >
            {convention.title}
          </ThemedText>
          <View style={[styles.action, { backgroundColor: colors.gold }]}>
            <ThemedText variant="labelLarge" color="onGold">
              {translate(
                `convention.banner.${getActionKey(convention, viewer)}`
              )}
            </ThemedText>
          </View>
        </View>
        {!isTextLarge && <HemicycleArt width={size.artWidth} hasMark={false} />}
      </View>
    </PressableSurface>
  );
}

export default ConventionBanner;
