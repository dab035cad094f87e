import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import HemicycleArt from '../Brand/HemicycleArt';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';
import { useShareActions } from '../Media/useShareActions';
import ScrollContent from '../Screens/ScrollContent';

const MAX_CODE_SIZE = 256;
// The screen margins and the code's quiet zone, on both sides.
const CODE_MARGINS = 104;

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 20 },
  heading: { alignItems: 'center', gap: 4 },
  text: { textAlign: 'center' },
  hint: { maxWidth: 300, textAlign: 'center' },
  // Scanners need dark modules on white, in both themes.
  code: {
    padding: 28,
    borderRadius: RADII.sheet,
    backgroundColor: LIGHT_COLORS.surface,
  },
});

function JoinPoster({ link: { chapterName: name, campus, url } }) {
  const { shareText } = useShareActions();
  const { width } = useWindowDimensions();
  return (
    <ScrollContent contentStyle={styles.content}>
      <HemicycleArt width={200} />
      <View style={styles.heading}>
        <ThemedText variant="labelSmall" color="gold">
          {translate('events.qr.eyebrow')}
        </ThemedText>
        <ThemedText
          variant="headlineMedium"
          color="onBrand"
          role="heading"
          style={styles.text}
        >
          {name}
        </ThemedText>
        <ThemedText color="onBrandVariant" style={styles.text}>
          {campus}
        </ThemedText>
      </View>
      <View
        accessible
        role="img"
        aria-label={translate('events.qr.label', { name })}
        style={styles.code}
      >
        <QRCode
          value={url}
          size={Math.min(MAX_CODE_SIZE, width - CODE_MARGINS)}
          color={LIGHT_COLORS.onSurface}
        />
      </View>
      <ThemedText
        variant="bodyMedium"
        color="onBrandVariant"
        style={styles.hint}
      >
        {translate('events.qr.hint')}
      </ThemedText>
      <PillButton
        tone="gold"
        icon="share-variant-outline"
        label={translate('events.qr.share')}
        onPress={() =>
          shareText(translate('events.qr.shareText', { name, url }))
        }
      />
    </ScrollContent>
  );
}

export default JoinPoster;
