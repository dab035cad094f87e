import { StyleSheet } from 'react-native';
import { useConventionList } from '../../api/conventions';
import FloatingButton from '../../components/Controls/FloatingButton';
import ConventionCard from '../../components/ConventionAdmin/ConventionCard';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

function ConventionListScreen() {
  const query = useConventionList();
  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('conventionAdmin.listTitle')} />}
    >
      <PagedList
        isCards
        hasFloatingButton
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(convention) => (
          <ConventionCard
            convention={convention}
            onPress={() =>
              openScreen('ManageConvention', { conventionId: convention.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            title={translate('conventionAdmin.empty.title')}
            message={translate('conventionAdmin.empty.message')}
          />
        }
      />
      <FloatingButton
        icon="plus"
        label={translate('conventionAdmin.new')}
        onPress={() => openScreen('ConventionEditor')}
      />
    </ScreenFrame>
  );
}

export default ConventionListScreen;
