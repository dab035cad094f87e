import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import {
  formatCountdown,
  formatDateRangeWithYear,
  formatMoney,
} from '../../utils/convention';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import ProgressBar from './ProgressBar';

const RESERVATION_SECONDS = 30 * 60;
const WARNING_SECONDS = 5 * 60;

const styles = StyleSheet.create({
  card: { borderRadius: RADII.tile },
  heading: { gap: 4, padding: 16 },
  body: { gap: 12, padding: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});

/** What is being bought, and for how long the seat is held while `remainingSeconds` is above 0. */
function OrderSummary({ convention, remainingSeconds }) {
  const { colors } = useTheme();
  const { ticketName, priceCents } = convention.registration;
  const timerColor = remainingSeconds > WARNING_SECONDS ? 'primary' : 'error';
  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <View style={[styles.heading, { backgroundColor: colors.brand }]}>
        <ThemedText variant="labelSmall" color="gold">
          {formatDateRangeWithYear(convention)}
        </ThemedText>
        <ThemedText variant="titleLarge" color="onBrand">
          {convention.title}
        </ThemedText>
      </View>
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.label}>
            <ThemedText variant="titleMedium">{ticketName}</ThemedText>
            <ThemedText variant="bodySmall" color="onSurfaceVariant">
              {translate('payment.noFees')}
            </ThemedText>
          </View>
          <ThemedText variant="headlineSmall">
            {formatMoney(priceCents)}
          </ThemedText>
        </View>
        {remainingSeconds > 0 && (
          <>
            <ProgressBar
              value={remainingSeconds}
              total={RESERVATION_SECONDS}
              color={timerColor}
            />
            <View accessible role="timer" style={styles.row}>
              <GlyphIcon name="timer-outline" size={20} color={timerColor} />
              <ThemedText variant="bodyMedium" style={styles.label}>
                {translate('payment.seatHeld')}
              </ThemedText>
              <ThemedText
                variant="titleMedium"
                color={timerColor}
                style={styles.time}
              >
                {formatCountdown(remainingSeconds)}
              </ThemedText>
            </View>
          </>
        )}
      </View>
    </SurfaceCard>
  );
}

export default OrderSummary;
