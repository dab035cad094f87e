import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { FLOATING_SHADOW, RADII } from '../../constants/layout';
import { getDisplayName } from '../../utils/members';
import { LIGHT_THEME } from '../../utils/themes';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import PinnedBar from '../Screens/PinnedBar';
import { describeAdmission, describeTicket } from './describeScan';

// The dark theme's pastel red and green are too alike at a glance.
const { colors } = LIGHT_THEME;
const ICON_SIZE = 56;
const REFUSED = { fill: 'error', text: 'onError', icon: 'close-octagon' };
// The icon's shape differs too, so that the result does not rest on color.
const APPEARANCES_BY_RESULT = {
  checking: { fill: 'inverseSurface', text: 'inverseOnSurface' },
  admitted: { fill: 'success', text: 'surface', icon: 'check-circle' },
  already_admitted: { fill: 'gold', text: 'onGold', icon: 'alert' },
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 20,
    borderRadius: RADII.sheet,
    ...FLOATING_SHADOW,
  },
  text: { textAlign: 'center' },
  buttons: {
    width: '100%',
    maxWidth: 400,
    flexDirection: 'row',
    gap: 8,
    marginTop: 12,
  },
  nextButton: { flex: 1 },
});

function explainResult({ result, attendee, isOffline }) {
  if (result === 'already_admitted' && attendee.admission) {
    return describeAdmission(attendee.admission);
  }
  const key = isOffline ? 'offlineMessage' : 'message';
  return translate(`checkIn.results.${result}.${key}`, {
    defaultValue: translate(`checkIn.results.${result}.message`, {
      defaultValue: '',
    }),
  });
}

/** The latest scan, readable at arm's length. The next scan replaces it. `onTakePayment` is for a viewer who may record payments. */
function ScanResultCard({ scan, onUndo, onTakePayment, onDismiss }) {
  const { result, attendee } = scan;
  const { fill, text, icon } = APPEARANCES_BY_RESULT[result] ?? REFUSED;
  const canTakePayment = result === 'unpaid' && Boolean(onTakePayment);

  function renderLine(variant, content) {
    return (
      Boolean(content) && (
        <ThemedText
          variant={variant}
          color={text}
          numberOfLines={3}
          style={styles.text}
        >
          {content}
        </ThemedText>
      )
    );
  }

  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <PinnedBar
        role="alert"
        style={[styles.card, { backgroundColor: colors[fill] }]}
      >
        {icon ? (
          <GlyphIcon name={icon} size={ICON_SIZE} color={text} />
        ) : (
          <ActivityIndicator size="large" color={colors[text]} aria-hidden />
        )}
        {renderLine(
          'displaySmall',
          translate(`checkIn.results.${result}.title`)
        )}
        {renderLine('titleLarge', attendee && getDisplayName(attendee))}
        {renderLine('titleSmall', attendee && describeTicket(attendee))}
        {renderLine('bodyLarge', !canTakePayment && explainResult(scan))}
        {icon && (
          <View style={styles.buttons}>
            {attendee?.admission && (
              <PillButton
                tone="neutral"
                icon="undo"
                label={translate('checkIn.undo')}
                onPress={onUndo}
              />
            )}
            {canTakePayment && (
              <PillButton
                tone="neutral"
                icon="cash-check"
                label={translate('checkIn.takePayment')}
                onPress={onTakePayment}
              />
            )}
            <PillButton
              tone="neutral"
              label={translate('checkIn.next')}
              onPress={onDismiss}
              style={styles.nextButton}
            />
          </View>
        )}
      </PinnedBar>
    </ThemeProvider>
  );
}

export default ScanResultCard;
