import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { formatAgendaDay } from '../../utils/convention';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import AgendaRow from './AgendaRow';

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  day: { flexGrow: 1, flexBasis: 300, paddingBottom: 0 },
  title: { marginBottom: 16 },
});

/** Every day of the agenda side by side. `days` comes from `groupAgendaByDay`. */
function AgendaColumns({ days }) {
  return (
    <View style={styles.days}>
      {days.map(([day, items]) => (
        <SurfaceCard key={day} style={styles.day}>
          <ThemedText variant="titleLarge" role="heading" style={styles.title}>
            {formatAgendaDay(day, 'dddd, MMMM D')}
          </ThemedText>
          {items.map((item, index) => (
            <AgendaRow
              key={item.id}
              item={item}
              isLast={index === items.length - 1}
            />
          ))}
        </SurfaceCard>
      ))}
    </View>
  );
}

export default AgendaColumns;
