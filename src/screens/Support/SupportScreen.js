import { StyleSheet } from 'react-native';
import { useOwnTickets } from '../../api/support';
import FloatingButton from '../../components/Controls/FloatingButton';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import SupportTicketCard from '../../components/Support/SupportTicketCard';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

/** The viewer's own support tickets, for an account of any status. */
function SupportScreen({ navigation }) {
  const query = useOwnTickets();
  const creationAction = {
    icon: 'pencil-outline',
    label: translate('support.newTicket'),
    onPress: () => navigation.navigate('NewSupportTicket'),
  };
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('support.title')}
          subtitle={translate('support.subtitle')}
        />
      }
    >
      <PagedList
        isCards
        hasFloatingButton
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(ticket) => <SupportTicketCard ticket={ticket} />}
        emptyState={
          <EmptyState
            icon="lifebuoy"
            title={translate('support.emptyTitle')}
            message={translate('support.emptyMessage')}
            action={creationAction}
          />
        }
      />
      {query.items.length > 0 && <FloatingButton {...creationAction} />}
    </ScreenFrame>
  );
}

export default SupportScreen;
