import { StyleSheet, View } from 'react-native';
import { useCheckInCounts } from '../../api/checkIn';
import { openScreen } from '../../navigation/navigationRef';
import { useIsOffline } from '../../stores/connection';
import { countAdmissions } from '../../utils/attendees';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import ProgressBar from '../Convention/ProgressBar';
import NoticeBanner from '../Display/NoticeBanner';
import StatusTag from '../Display/StatusTag';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  summary: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  count: { flexGrow: 1 },
});

/** The live count, which comes from the downloaded list while scans wait to sync. */
function CheckInSummary({
  conventionId,
  attendees,
  downloadedAt,
  isSaved,
  queuedCount,
}) {
  const isOffline = useIsOffline();
  const { data: serverCounts } = useCheckInCounts(conventionId);
  const isLive = serverCounts && !isOffline && queuedCount === 0;
  const { admittedCount, sold } = isLive
    ? serverCounts
    : countAdmissions(attendees);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <ThemedText color="onSurfaceVariant" style={styles.count}>
          <ThemedText variant="headlineMedium">{admittedCount}</ThemedText>
          {` ${translate('checkIn.ofSold', { sold })}`}
        </ThemedText>
        {queuedCount > 0 && (
          <StatusTag
            tone="warning"
            icon="cloud-sync-outline"
            label={translate('checkIn.queuedCount', { count: queuedCount })}
          />
        )}
        {queuedCount === 0 && isSaved && (
          <StatusTag
            tone="neutral"
            icon="cloud-check-outline"
            label={translate('checkIn.offlineReady')}
          />
        )}
      </View>
      <ProgressBar value={admittedCount} total={sold} color="success" />
      {isOffline && (
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {translate('checkIn.listAge', {
            time: formatDayAndTime(downloadedAt),
          })}
        </ThemedText>
      )}
      {!isSaved && (
        <ThemedText variant="bodySmall" color="warning">
          {translate('checkIn.listNotSaved')}
        </ThemedText>
      )}
      {serverCounts?.conflictCount > 0 && (
        <NoticeBanner
          icon="alert-outline"
          title={translate('checkIn.conflictCount', {
            count: serverCounts.conflictCount,
          })}
          action={{
            label: translate('checkIn.review'),
            onPress: () => openScreen('ScanConflicts', { conventionId }),
          }}
        />
      )}
    </View>
  );
}

export default CheckInSummary;
