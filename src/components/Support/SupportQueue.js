import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { zSupportStatus } from '../../api/schemas.gen';
import { useSupportQueue } from '../../api/support';
import { translate } from '../../utils/translation';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import SupportTicketCard from './SupportTicketCard';

const styles = StyleSheet.create({ filters: { marginVertical: 5 } });

/** The Support tab of the Leader console. */
function SupportQueue() {
  const [status, setStatus] = useState('open');
  const query = useSupportQueue(status);
  return (
    <>
      <ChipRow style={styles.filters}>
        {zSupportStatus.options.map((option) => (
          <FilterChip
            key={option}
            label={translate(`support.statuses.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        isCards
        query={query}
        renderItem={(ticket) => (
          <SupportTicketCard showsOpener ticket={ticket} />
        )}
        emptyState={
          <EmptyState
            icon="lifebuoy"
            title={translate(`support.emptyQueue.${status}.title`)}
            message={translate(`support.emptyQueue.${status}.message`)}
          />
        }
      />
    </>
  );
}

export default SupportQueue;
