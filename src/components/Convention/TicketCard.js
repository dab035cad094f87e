import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';
import { RADII } from '../../constants/layout';
import { useViewer } from '../../stores/session';
import {
  formatDateRangeWithYear,
  formatMoney,
  formatTicketCode,
} from '../../utils/convention';
import { LIGHT_THEME } from '../../utils/themes';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import { useLargeText } from '../../utils/useLargeText';
import HemicycleArt from '../Brand/HemicycleArt';
import IconTile from '../Display/IconTile';
import ThemedText from '../Display/ThemedText';
import RegistrationTag from './RegistrationTag';
import TicketField from './TicketField';

// The ticket stays white in the dark theme, so that scanners read it.
const { colors } = LIGHT_THEME;
// A whole number of dp for each of the 29 modules of an id's QR code.
const QR_CODE_SIZE = 203;
const NOTCH_SIZE = 28;

const styles = StyleSheet.create({
  ticket: { borderRadius: RADII.sheet, backgroundColor: colors.surface },
  heading: {
    gap: 10,
    padding: 20,
    borderTopLeftRadius: RADII.sheet - 1,
    borderTopRightRadius: RADII.sheet - 1,
    backgroundColor: colors.gold,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  title: { flex: 1 },
  // Separate from `fields`: Yoga resolves a field's `minWidth` against the space around its row.
  details: {
    paddingLeft: 20,
    paddingRight: 8,
    paddingTop: 20,
    paddingBottom: 12,
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
  line: { flex: 1 },
  stub: { alignItems: 'center', padding: 24, paddingTop: 14 },
  instruction: { marginTop: 18, textAlign: 'center' },
  detail: { marginTop: 2, textAlign: 'center' },
});

function describeStub({ cancelled, location, registration }) {
  if (registration.status === 'refunded' || cancelled) {
    const key = registration.status === 'refunded' ? 'refunded' : 'cancelled';
    return {
      isVoid: true,
      title: translate(`ticket.${key}.title`),
      detail: translate(`ticket.${key}.message`),
    };
  }
  return {
    title: registration.admittedAt
      ? translate('ticket.checkedIn', {
          time: formatDayAndTime(registration.admittedAt),
        })
      : translate('ticket.showAtCheckIn'),
    detail: `${location}\n${translate('ticket.code', { code: formatTicketCode(registration.id) })}`,
  };
}

/** The viewer's paid or refunded ticket. Its QR code is the registration id. */
function TicketCard({ convention }) {
  const isTextLarge = useLargeText();
  const viewer = useViewer();
  const { registration } = convention;
  const stub = describeStub(convention);
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <View style={styles.ticket}>
        <View style={styles.heading}>
          <ThemedText variant="labelSmall" color="onGold">
            {formatDateRangeWithYear(convention)}
          </ThemedText>
          <View style={styles.titleRow}>
            <ThemedText
              variant="headlineSmall"
              color="brand"
              role="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {convention.title}
            </ThemedText>
            {!isTextLarge && <HemicycleArt width={92} palette="gold" />}
          </View>
        </View>
        <View style={styles.details}>
          <View style={styles.fields}>
            <TicketField
              label={translate('ticket.attendee')}
              value={viewer.name}
            />
            <TicketField
              label={translate('ticket.chapter')}
              value={viewer.chapter.name}
            />
            <TicketField
              label={translate('ticket.type')}
              value={registration.ticketName}
            />
            <TicketField
              label={translate('ticket.total')}
              value={formatMoney(registration.priceCents)}
              tag={<RegistrationTag registration={registration} />}
            />
          </View>
        </View>
        <View aria-hidden style={styles.perforation}>
          <View style={styles.notch} />
          <Svg height={2} style={styles.line}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.outline}
              strokeOpacity={0.4}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
          </Svg>
          <View style={styles.notch} />
        </View>
        <View style={styles.stub}>
          {stub.isVoid ? (
            <IconTile icon="qrcode-remove" tone="neutral" size={96} />
          ) : (
            <View accessible role="img" aria-label={translate('ticket.qrCode')}>
              <QRCode
                value={registration.id}
                size={QR_CODE_SIZE}
                color={colors.onSurface}
                backgroundColor={colors.surface}
              />
            </View>
          )}
          <ThemedText variant="titleSmall" style={styles.instruction}>
            {stub.title}
          </ThemedText>
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.detail}
          >
            {stub.detail}
          </ThemedText>
        </View>
      </View>
    </ThemeProvider>
  );
}

export default TicketCard;
