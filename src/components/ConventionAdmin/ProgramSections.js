import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import {
  formatAgendaDay,
  formatPrice,
  groupAgendaByDay,
} from '../../utils/convention';
import { formatTimeRange } from '../../utils/eventTimes';
import { formatDate } from '../../utils/time';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import ThemedText from '../Display/ThemedText';
import ListRow from '../Lists/ListRow';
import RowGroup from '../Lists/RowGroup';

const styles = StyleSheet.create({ day: { gap: 6, marginBottom: 12 } });

function renderHeader(title, addKey, onAdd) {
  return (
    <SectionHeader title={title}>
      <PillButton
        isSmall
        tone="tonal"
        icon="plus"
        label={translate(addKey)}
        onPress={onAdd}
      />
    </SectionHeader>
  );
}

function renderHint(key) {
  return <ThemedText color="onSurfaceVariant">{translate(key)}</ThemedText>;
}

/** A convention's ticket types and agenda, each row opening its editor. */
function ProgramSections({ convention }) {
  const { id: conventionId, ticketTypes, agenda } = convention;

  function openTicketType(ticketTypeId) {
    openScreen('TicketTypeEditor', {
      conventionId,
      ...(ticketTypeId && { ticketTypeId }),
    });
  }

  function openAgendaItem(itemId) {
    openScreen('AgendaItemEditor', { conventionId, ...(itemId && { itemId }) });
  }

  return (
    <>
      <View>
        {renderHeader(
          translate('convention.tickets'),
          'conventionAdmin.addTicketType',
          () => openTicketType()
        )}
        {ticketTypes.length === 0 ? (
          renderHint('conventionAdmin.noTicketTypes')
        ) : (
          <RowGroup>
            {ticketTypes.map((ticketType) => (
              <ListRow
                key={ticketType.id}
                hasChevron
                title={ticketType.name}
                subtitle={translate('conventionAdmin.ticketTypeSales', {
                  sold: ticketType.sold,
                  quantity: ticketType.quantity,
                  date: formatDate(ticketType.salesEnd),
                })}
                detail={formatPrice(ticketType.priceCents)}
                onPress={() => openTicketType(ticketType.id)}
              />
            ))}
          </RowGroup>
        )}
      </View>
      <View>
        {renderHeader(
          translate('convention.agenda'),
          'conventionAdmin.addAgendaItem',
          () => openAgendaItem()
        )}
        {agenda.length === 0 && renderHint('conventionAdmin.noAgenda')}
        {groupAgendaByDay(agenda).map(([day, items]) => (
          <View key={day} style={styles.day}>
            <ThemedText variant="labelSmall" color="onSurfaceVariant">
              {formatAgendaDay(day, 'dddd, MMMM D')}
            </ThemedText>
            <RowGroup>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  hasChevron
                  title={item.title}
                  subtitle={[formatTimeRange(item), item.room]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() => openAgendaItem(item.id)}
                />
              ))}
            </RowGroup>
          </View>
        ))}
      </View>
    </>
  );
}

export default ProgramSections;
