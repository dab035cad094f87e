import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAgendaDay, groupAgendaByDay } from '../../utils/convention';
import { translate } from '../../utils/translation';
import FilterChip from '../Controls/FilterChip';
import ThemedText from '../Display/ThemedText';
import AgendaRow from './AgendaRow';

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 16 },
  day: { flexGrow: 1, minWidth: 76, maxWidth: 180 },
});

/** The agenda, one day at a time. It opens on today during the convention. */
function AgendaTimeline({ agenda }) {
  const [chosenDay, setChosenDay] = useState(moment().format('YYYY-MM-DD'));
  const groups = groupAgendaByDay(agenda);
  if (groups.length === 0) {
    return (
      <ThemedText color="onSurfaceVariant">
        {translate('convention.noAgenda')}
      </ThemedText>
    );
  }
  const [selectedDay, items] =
    groups.find(([day]) => day === chosenDay) ?? groups[0];
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={translate('convention.days')}
        style={styles.days}
      >
        {groups.map(([day]) => (
          <FilterChip
            key={day}
            label={formatAgendaDay(day, 'ddd D')}
            isSelected={day === selectedDay}
            onPress={() => setChosenDay(day)}
            style={styles.day}
          />
        ))}
      </View>
      {items.map((item, index) => (
        <AgendaRow
          key={item.id}
          item={item}
          isLast={index === items.length - 1}
        />
      ))}
    </View>
  );
}

export default AgendaTimeline;
