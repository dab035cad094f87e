import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { getDisplayName } from '../../utils/members';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import MemberAvatar from '../Display/MemberAvatar';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';
import CaseActions from './CaseActions';
import ReportStatusTag from './ReportStatusTag';
import StoredCopy from './StoredCopy';

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reportCount: { flexDirection: 'row', alignItems: 'center' },
});

/** A case with its stored copy and actions. With `isPreview` its header opens the whole case. */
function CaseCard({ reportCase, isPreview }) {
  const { id, subject, status, handler, upheldCaseCount } = reportCase;
  const name = getDisplayName(subject);
  const reportCount = translate('reports.case.reportCount', {
    count: reportCase.reportCount,
  });
  const details = [
    reportCase.subjectChapterName,
    formatAge(reportCase.createdAt),
  ];
  const Header = isPreview ? PressableSurface : View;
  const linkProps = isPreview && {
    hitSlop: 4,
    onPress: () => openScreen('ReportCase', { caseId: id }),
  };

  return (
    <SurfaceCard style={styles.card}>
      <Header style={styles.header} {...linkProps}>
        <MemberAvatar profile={subject} />
        <TextColumn>
          <ThemedText variant="titleMedium">{name}</ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        </TextColumn>
        {isPreview && (
          <View style={styles.reportCount}>
            <ThemedText variant="labelLarge" color="primary">
              {reportCount}
            </ThemedText>
            <GlyphIcon name="chevron-right" size={20} color="primary" />
          </View>
        )}
      </Header>
      <View style={styles.tags}>
        {status !== 'open' && <ReportStatusTag status={status} />}
        {reportCase.hidden && (
          <StatusTag
            tone="warning"
            icon="eye-off-outline"
            label={translate('reports.case.hidden')}
          />
        )}
        {reportCase.reasons.map((reason) => (
          <StatusTag
            key={reason}
            label={translate(`reports.reasons.${reason}.label`)}
          />
        ))}
        {upheldCaseCount > 0 && (
          <StatusTag
            tone="error"
            label={translate('reports.case.upheld', { count: upheldCaseCount })}
          />
        )}
      </View>
      <StoredCopy
        targetType={reportCase.targetType}
        content={reportCase.content}
        isPreview={isPreview}
      />
      {status !== 'open' && (
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {translate('reports.case.handledBy', {
            status: translate(`reports.statuses.${status}`),
            name: getDisplayName(handler),
          })}
        </ThemedText>
      )}
      {reportCase.actions.length > 0 && <CaseActions reportCase={reportCase} />}
    </SurfaceCard>
  );
}

export default CaseCard;
