import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import IconTile from '../Display/IconTile';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';
import ReportStatusTag from './ReportStatusTag';

const ICONS_BY_TARGET_TYPE = {
  message: 'chat-outline',
  post: 'newspaper-variant-outline',
  comment: 'comment-outline',
  thread: 'forum-outline',
  reply: 'forum-outline',
  profile: 'account-outline',
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
});

/** A report that the viewer filed, with its outcome. */
function OwnReportCard({ report }) {
  const reason = translate(`reports.reasons.${report.reason}.label`);
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={ICONS_BY_TARGET_TYPE[report.targetType]} />
        <TextColumn>
          <ThemedText variant="titleMedium">
            {translate(`reports.targets.${report.targetType}`)}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {`${reason} · ${formatAge(report.createdAt)}`}
          </ThemedText>
        </TextColumn>
        <ReportStatusTag status={report.status} />
      </View>
      {report.note !== '' && (
        <ThemedText variant="bodyMedium" color="onSurfaceVariant">
          {translate('reports.own.note', { note: report.note })}
        </ThemedText>
      )}
      <ThemedText variant="bodyMedium">
        {translate(`reports.own.outcomes.${report.status}`)}
      </ThemedText>
    </SurfaceCard>
  );
}

export default OwnReportCard;
