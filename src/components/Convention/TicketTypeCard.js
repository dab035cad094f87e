import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { formatPrice, isOnSale } from '../../utils/convention';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const LOW_SEAT_COUNT = 10;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 150,
    justifyContent: 'space-between',
    gap: 4,
    padding: 13,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  selectedCard: { padding: 12, borderWidth: 2 },
  nameRow: { flexDirection: 'row', gap: 8 },
  name: { flex: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});

function describeAvailability({ hasSalesEnded, availableCount }) {
  if (hasSalesEnded) {
    return translate('convention.salesEnded');
  }
  return availableCount > 0
    ? translate('convention.seatsLeft', { count: availableCount })
    : translate('convention.soldOut');
}

/** One choice of ticket. Without `onSelect` it cannot be chosen. */
function TicketTypeCard({ ticketType, isSelected, onSelect }) {
  const { colors } = useTheme();
  const isAvailable = isOnSale(ticketType);
  const textColor =
    isAvailable || isSelected ? 'onSurface' : 'onSurfaceVariant';
  const price = formatPrice(ticketType.priceCents);
  const availability = describeAvailability(ticketType);
  const isLow = isAvailable && ticketType.availableCount <= LOW_SEAT_COUNT;
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      aria-label={`${ticketType.name}, ${price}, ${availability}`}
      disabled={!onSelect}
      onPress={onSelect}
      style={[
        styles.card,
        { borderColor: colors.outlineVariant },
        !isAvailable && { backgroundColor: colors.surfaceVariant },
        isSelected && [
          styles.selectedCard,
          {
            backgroundColor: colors.primaryContainer,
            borderColor: colors.primary,
          },
        ],
      ]}
    >
      <View style={styles.nameRow}>
        <ThemedText variant="titleSmall" color={textColor} style={styles.name}>
          {ticketType.name}
        </ThemedText>
        {onSelect && (
          <GlyphIcon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={20}
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
          />
        )}
      </View>
      <View style={styles.priceRow}>
        <ThemedText variant="headlineSmall" color={textColor}>
          {price}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color={isLow ? 'warning' : 'onSurfaceVariant'}
          weight={isLow ? 'semiBold' : 'regular'}
        >
          {availability}
        </ThemedText>
      </View>
    </PressableSurface>
  );
}

export default TicketTypeCard;
