import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';

export const TONES_BY_OUTCOME = {
  invalid: 'error',
  conflict: 'warning',
  invite: 'success',
  update: 'tonal',
  unchanged: 'neutral',
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  rowNumber: { minWidth: 22, marginTop: 2, fontVariant: ['tabular-nums'] },
  text: { gap: 1 },
});

function describeOutcome(row) {
  if (row.problem) {
    return translate(`rosterImport.problems.${row.problem}`, {
      value: row.problemValue,
    });
  }
  const standing = translate(`standings.${row.standing}`);
  if (row.previousStanding) {
    return translate('rosterImport.standingChange', {
      previous: translate(`standings.${row.previousStanding}`),
      standing,
    });
  }
  if (row.outcome === 'unchanged') {
    return standing;
  }
  const gradYear =
    row.gradYear && translate('members.classOf', { year: row.gradYear });
  return [row.chapterName, gradYear, standing].filter(Boolean).join(' · ');
}

/** One row of the file, and what the import would do with it. */
function ImportRow({ row }) {
  const tone = TONES_BY_OUTCOME[row.outcome];
  return (
    <View accessible style={styles.row}>
      <ThemedText
        variant="labelMedium"
        color="onSurfaceVariant"
        style={styles.rowNumber}
      >
        {row.rowNumber}
      </ThemedText>
      <TextColumn style={styles.text}>
        <ThemedText variant="titleSmall">
          {row.name || translate('rosterImport.noName')}
        </ThemedText>
        {row.email !== '' && (
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {row.email}
          </ThemedText>
        )}
        <ThemedText
          variant="bodySmall"
          color={row.problem ? tone : 'onSurfaceVariant'}
        >
          {describeOutcome(row)}
        </ThemedText>
      </TextColumn>
      <StatusTag
        tone={tone}
        label={translate(`rosterImport.outcomes.${row.outcome}`)}
      />
    </View>
  );
}

export default ImportRow;
