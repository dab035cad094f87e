import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../utils/members';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';
import { describeAdmission, describeTicket } from './describeScan';

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 12,
  },
  button: { alignSelf: 'flex-start' },
});

function renderAdmission(labelKey, admission) {
  return (
    <View>
      <ThemedText variant="labelSmall" color="onSurfaceVariant">
        {translate(labelKey)}
      </ThemedText>
      <ThemedText variant="bodyMedium">
        {describeAdmission(admission)}
      </ThemedText>
    </View>
  );
}

/** An offline admission that the server would have refused. */
function ConflictCard({ conflict, isBusy, onDismiss }) {
  const { attendee, result } = conflict;
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.heading}>
        <TextColumn>
          <ThemedText variant="titleMedium">
            {getDisplayName(attendee)}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {describeTicket(attendee)}
          </ThemedText>
        </TextColumn>
        <StatusTag
          tone={result === 'already_admitted' ? 'warning' : 'error'}
          label={translate(`checkIn.results.${result}.title`)}
        />
      </View>
      {attendee.admission &&
        renderAdmission('scanConflicts.counted', attendee.admission)}
      {renderAdmission('scanConflicts.offline', conflict)}
      <PillButton
        isSmall
        tone="tonal"
        icon="check"
        label={translate('scanConflicts.dismiss')}
        isBusy={isBusy}
        onPress={onDismiss}
        style={styles.button}
      />
    </SurfaceCard>
  );
}

export default ConflictCard;
