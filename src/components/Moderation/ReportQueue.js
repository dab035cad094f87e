import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReportCases } from '../../api/reports';
import { translate } from '../../utils/translation';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import CaseCard from './CaseCard';

const VIEWS = ['waiting', 'handled'];

const styles = StyleSheet.create({ chips: { marginVertical: 5 } });

/** The Reports tab of the Leader console. */
function ReportQueue() {
  const [view, setView] = useState('waiting');
  const query = useReportCases({ handled: view === 'handled' });
  return (
    <PagedList
      isCards
      query={query}
      header={
        <ChipRow style={styles.chips}>
          {VIEWS.map((name) => (
            <FilterChip
              key={name}
              label={translate(`reports.queue.${name}`)}
              isSelected={name === view}
              onPress={() => setView(name)}
            />
          ))}
        </ChipRow>
      }
      renderItem={(reportCase) => (
        <CaseCard isPreview reportCase={reportCase} />
      )}
      emptyState={
        <EmptyState
          icon="shield-check-outline"
          title={translate(`reports.queue.empty.${view}.title`)}
          message={translate(`reports.queue.empty.${view}.message`)}
        />
      }
    />
  );
}

export default ReportQueue;
