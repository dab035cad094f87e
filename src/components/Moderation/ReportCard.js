import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import MemberAvatar from '../Display/MemberAvatar';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import StoredCopy from './StoredCopy';

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  identity: { flex: 1 },
});

function serializeCopy({ title, text, images }) {
  return JSON.stringify([title, text, images.map((image) => image.id)]);
}

/** One report of `reportCase`. It shows its own copy only where that differs from the case's. */
function ReportCard({ report, reportCase }) {
  const hasChanged =
    serializeCopy(report.content) !== serializeCopy(reportCase.content);
  const reason = translate(`reports.reasons.${report.reason}.label`);
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <MemberAvatar profile={report.reporter} size={32} />
        <View style={styles.identity}>
          <ThemedText variant="titleSmall">
            {report.reporter?.name ?? translate('reports.case.unnamedReporter')}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {`${reason} · ${formatAge(report.createdAt)}`}
          </ThemedText>
        </View>
      </View>
      {report.note !== '' && <ThemedText>{report.note}</ThemedText>}
      {hasChanged && (
        <>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {translate('reports.case.changed')}
          </ThemedText>
          <StoredCopy
            targetType={reportCase.targetType}
            content={report.content}
          />
        </>
      )}
    </SurfaceCard>
  );
}

export default ReportCard;
