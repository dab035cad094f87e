import { StyleSheet } from 'react-native';
import { useDismissConflict, useScanConflicts } from '../../api/checkIn';
import ConflictCard from '../../components/CheckIn/ConflictCard';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

function ScanConflictsScreen({ route }) {
  const { conventionId } = route.params;
  const query = useScanConflicts(conventionId);
  const dismissal = useDismissConflict(conventionId);
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('scanConflicts.title')}
          subtitle={translate('scanConflicts.subtitle')}
        />
      }
    >
      <PagedList
        isCards
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(conflict) => (
          <ConflictCard
            conflict={conflict}
            isBusy={dismissal.isPending && dismissal.variables === conflict.id}
            onDismiss={() =>
              dismissal.mutate(conflict.id, { onError: showErrorSnackbar })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            title={translate('scanConflicts.empty.title')}
            message={translate('scanConflicts.empty.message')}
          />
        }
      />
    </ScreenFrame>
  );
}

export default ScanConflictsScreen;
