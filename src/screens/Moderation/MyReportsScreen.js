import { StyleSheet } from 'react-native';
import { useOwnReports } from '../../api/reports';
import OwnReportCard from '../../components/Moderation/OwnReportCard';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

function MyReportsScreen() {
  const query = useOwnReports();
  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('reports.own.title')} />}
    >
      <PagedList
        isCards
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(report) => <OwnReportCard report={report} />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={translate('reports.own.emptyTitle')}
            message={translate('reports.own.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

export default MyReportsScreen;
