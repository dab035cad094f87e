import { StyleSheet, View } from 'react-native';
import { useCaseReports, useReportCase } from '../../api/reports';
import SectionHeader from '../../components/Display/SectionHeader';
import CaseCard from '../../components/Moderation/CaseCard';
import ReportCard from '../../components/Moderation/ReportCard';
import PagedList from '../../components/Screens/PagedList';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});

function ReportCaseScreen({ route }) {
  const { caseId } = route.params;
  const caseQuery = useReportCase(caseId);
  const reportsQuery = useCaseReports(caseId);

  function renderCase(reportCase) {
    return (
      <PagedList
        isCards
        query={reportsQuery}
        onRefresh={() =>
          Promise.all([caseQuery.refetch(), reportsQuery.refetch()])
        }
        header={
          <View style={styles.header}>
            <CaseCard reportCase={reportCase} />
            <SectionHeader
              title={translate('reports.case.reportCount', {
                count: reportCase.reportCount,
              })}
            />
          </View>
        }
        renderItem={(report) => (
          <ReportCard report={report} reportCase={reportCase} />
        )}
      />
    );
  }

  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('reports.case.title')} />}
    >
      <RequestState query={caseQuery}>{renderCase}</RequestState>
    </ScreenFrame>
  );
}

export default ReportCaseScreen;
