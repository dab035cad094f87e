import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { formatDateRange } from '../../utils/convention';
import { useWideLayout } from '../../utils/useWideLayout';
import HemicycleArt from '../Brand/HemicycleArt';
import ThemedText from '../Display/ThemedText';

const MAX_ART_WIDTH = 300;
// Leaves room for the back and share buttons beside the artwork.
const BUTTON_CLEARANCE = 150;

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingTop: 12,
    paddingHorizontal: 24,
    paddingBottom: RADII.sheet + 22,
  },
  wideHero: { paddingTop: 28, paddingBottom: 28 },
  title: { marginTop: 16, textAlign: 'center' },
  details: { marginTop: 6, textAlign: 'center' },
});

function ConventionHero({ convention }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isWide = useWideLayout();
  return (
    <View
      style={[
        styles.hero,
        isWide && styles.wideHero,
        { backgroundColor: colors.brand },
      ]}
    >
      <HemicycleArt width={Math.min(MAX_ART_WIDTH, width - BUTTON_CLEARANCE)} />
      <ThemedText
        variant="headlineMedium"
        color="onBrand"
        role="heading"
        style={styles.title}
      >
        {convention.title}
      </ThemedText>
      <ThemedText
        variant="bodyMedium"
        color="onBrandVariant"
        style={styles.details}
      >
        <ThemedText variant="labelLarge" color="gold">
          {formatDateRange(convention)}
        </ThemedText>
        {` · ${convention.location}`}
      </ThemedText>
    </View>
  );
}

export default ConventionHero;
