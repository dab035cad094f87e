import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSalesTotals } from '../../api/registrations';
import { RADII } from '../../constants/layout';
import { formatMoney } from '../../utils/convention';
import { translate } from '../../utils/translation';
import ProgressBar from '../Convention/ProgressBar';
import SectionHeader from '../Display/SectionHeader';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';
import RowGroup from '../Lists/RowGroup';
import RequestState from '../Screens/RequestState';
import ScrollContent from '../Screens/ScrollContent';

const styles = StyleSheet.create({
  content: { paddingTop: 16 },
  summary: { gap: 4, padding: 20, borderRadius: RADII.tile },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 12 },
  figure: { flexGrow: 1, minWidth: '28%' },
  row: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  rowText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
});

function renderFigure(key, value, values) {
  return (
    <View accessible style={styles.figure}>
      <ThemedText variant="titleLarge" color="onBrand">
        {value}
      </ThemedText>
      <ThemedText variant="bodySmall" color="onBrandVariant">
        {translate(`registrations.totals.${key}`, values)}
      </ThemedText>
    </View>
  );
}

function renderRow({ id, name, detail, paidCents, sold, quantity }) {
  return (
    <View key={id} accessible style={styles.row}>
      <View style={styles.rowText}>
        <TextColumn>
          <ThemedText variant="titleMedium">{name}</ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {detail}
          </ThemedText>
        </TextColumn>
        <ThemedText variant="titleMedium">{formatMoney(paidCents)}</ThemedText>
      </View>
      {quantity && <ProgressBar value={sold} total={quantity} />}
    </View>
  );
}

function renderSection(titleKey, rows) {
  return (
    rows.length > 0 && (
      <View>
        <SectionHeader title={translate(`registrations.totals.${titleKey}`)} />
        <RowGroup>{rows.map(renderRow)}</RowGroup>
      </View>
    )
  );
}

function SalesTotals({ conventionId }) {
  const { colors } = useTheme();
  const query = useSalesTotals(conventionId);
  return (
    <RequestState query={query}>
      {(totals) => (
        <ScrollContent onRefresh={query.refetch} contentStyle={styles.content}>
          <View style={[styles.summary, { backgroundColor: colors.brand }]}>
            <ThemedText variant="labelSmall" color="gold">
              {translate('registrations.totals.collected')}
            </ThemedText>
            <ThemedText variant="displaySmall" color="onBrand">
              {formatMoney(totals.paidCents)}
            </ThemedText>
            <View style={styles.figures}>
              {renderFigure('sold', totals.sold)}
              {renderFigure('unpaid', totals.unpaidCount)}
              {renderFigure('refunded', formatMoney(totals.refundedCents), {
                count: totals.refundedCount,
              })}
            </View>
          </View>
          {renderSection(
            'byTicketType',
            totals.ticketTypes.map((total) => ({
              ...total,
              detail: translate('registrations.totals.soldOfQuantity', total),
            }))
          )}
          {renderSection(
            'byMethod',
            totals.methods.map(({ method, sold, paidCents }) => ({
              id: method,
              name: translate(`registrations.methods.${method}`),
              detail: translate('registrations.totals.ticketCount', {
                count: sold,
              }),
              paidCents,
            }))
          )}
        </ScrollContent>
      )}
    </RequestState>
  );
}

export default SalesTotals;
