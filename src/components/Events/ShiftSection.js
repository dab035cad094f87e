import { View } from 'react-native';
import { isOpenToJoin } from '../../utils/events';
import { translate } from '../../utils/translation';
import SectionHeader from '../Display/SectionHeader';
import RowGroup from '../Lists/RowGroup';
import ShiftRow from './ShiftRow';

function ShiftSection({ event }) {
  const openSpots = translate('events.shifts.spotsOpen', {
    count: event.openSpotCount,
  });
  return (
    <View>
      <SectionHeader
        title={translate('events.shifts.title')}
        detail={isOpenToJoin(event) ? openSpots : undefined}
      />
      <RowGroup>
        {event.slots.map((slot) => (
          <ShiftRow key={slot.id} event={event} slot={slot} />
        ))}
      </RowGroup>
    </View>
  );
}

export default ShiftSection;
