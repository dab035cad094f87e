import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import SectionHeader from '../Display/SectionHeader';
import { TONES_BY_OUTCOME } from './ImportRow';

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, marginTop: 8 },
});

/** The heading of the previewed `rows`, with a chip for each outcome among them. */
function OutcomeFilter({ rows, selectedOutcome, onSelect }) {
  return (
    <>
      <SectionHeader
        title={translate('rosterImport.preview')}
        detail={translate('rosterImport.rowCount', { count: rows.length })}
        style={styles.heading}
      />
      <ChipRow>
        <FilterChip
          label={translate('rosterImport.allRows')}
          isSelected={selectedOutcome === null}
          onPress={() => onSelect(null)}
        />
        {Object.keys(TONES_BY_OUTCOME).map((outcome) => {
          const count = rows.filter((row) => row.outcome === outcome).length;
          return (
            count > 0 && (
              <FilterChip
                key={outcome}
                label={translate(`rosterImport.filters.${outcome}`, { count })}
                isSelected={outcome === selectedOutcome}
                onPress={() => onSelect(outcome)}
              />
            )
          );
        })}
      </ChipRow>
    </>
  );
}

export default OutcomeFilter;
