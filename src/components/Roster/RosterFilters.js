import { StyleSheet, View } from 'react-native';
import { useRosterSummary } from '../../api/roster';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import ChapterChip from './ChapterChip';
import MenuChip from './MenuChip';
import StandingSummary from './StandingSummary';

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 5 },
});

/** The counts by standing and the filter chips. `onChange` receives the changed fields of `filter`. */
function RosterFilters({ filter, canChooseChapter, onChange }) {
  const { chapterId, gradYear, standing, status } = filter;
  const { data: summary } = useRosterSummary({ chapterId, gradYear });
  const yearOptions = (summary?.gradYears ?? []).map((year) => ({
    value: year,
    label: translate('members.classOf', { year }),
  }));

  return (
    <>
      <View style={styles.summary}>
        <StandingSummary
          summary={summary}
          selectedStanding={standing}
          onSelect={(value) => onChange({ standing: value })}
        />
      </View>
      <ChipRow>
        {canChooseChapter && (
          <ChapterChip
            chapterId={chapterId}
            onChange={(value) =>
              onChange({ chapterId: value, gradYear: undefined })
            }
          />
        )}
        <MenuChip
          label={translate('roster.gradYear')}
          anyLabel={translate('roster.allYears')}
          options={yearOptions}
          value={gradYear}
          onChange={(value) => onChange({ gradYear: value })}
        />
        {(summary?.suspended > 0 || status) && (
          <FilterChip
            label={translate('roster.suspendedCount', {
              count: summary?.suspended ?? 0,
            })}
            isSelected={status === 'suspended'}
            onPress={() =>
              onChange({ status: status ? undefined : 'suspended' })
            }
          />
        )}
        {summary?.invited > 0 && (
          <FilterChip
            label={translate('roster.invitedCount', { count: summary.invited })}
            onPress={() => openScreen('Invitations', { chapterId })}
          />
        )}
      </ChipRow>
    </>
  );
}

export default RosterFilters;
