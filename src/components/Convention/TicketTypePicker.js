import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import SectionHeader from '../Display/SectionHeader';
import TicketTypeCard from './TicketTypeCard';

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

function TicketTypePicker({ ticketTypes, selectedType, canSelect, onSelect }) {
  const salesEnd =
    selectedType &&
    !selectedType.hasSalesEnded &&
    translate('convention.salesEnd', {
      date: moment(selectedType.salesEnd).format('MMMM D'),
    });
  return (
    <View>
      <SectionHeader
        title={translate('convention.tickets')}
        detail={salesEnd}
      />
      <View
        role="radiogroup"
        aria-label={translate('convention.tickets')}
        style={styles.cards}
      >
        {ticketTypes.map((ticketType) => (
          <TicketTypeCard
            key={ticketType.id}
            ticketType={ticketType}
            isSelected={ticketType === selectedType}
            onSelect={
              canSelect(ticketType) ? () => onSelect(ticketType.id) : undefined
            }
          />
        ))}
      </View>
    </View>
  );
}

export default TicketTypePicker;
