import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useConvention } from '../../api/conventions';
import { useDirectory } from '../../api/directory';
import SearchField from '../../components/Controls/SearchField';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import SaleDialog from '../../components/ConventionAdmin/SaleDialog';
import MemberRow from '../../components/Lists/MemberRow';
import { describeMembership } from '../../components/Members/memberText';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});

/** Finds the member who buys a ticket in person. The `query` param prefills the search. */
function SellTicketScreen({ route }) {
  const { conventionId, query = '' } = route.params;
  const conventionQuery = useConvention({ conventionId }, { staleTime: 0 });
  const [text, setText] = useState(query);
  const [buyer, setBuyer] = useState(null);
  const directoryQuery = useDirectory({
    query: useDebouncedValue(text.trim()),
  });
  const title = translate('ticketSale.title');

  function renderMemberSearch(ticketTypes) {
    return (
      <>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={translate('ticketSale.search')}
          style={styles.search}
        />
        <PagedList
          query={directoryQuery}
          renderItem={(member) => (
            <MemberRow
              profile={member}
              subtitle={describeMembership(member)}
              onPress={() => setBuyer(member)}
            />
          )}
          emptyState={
            <EmptyState
              icon="account-search-outline"
              title={translate('ticketSale.noMatch.title')}
              message={translate('ticketSale.noMatch.message')}
            />
          }
        />
        {buyer && (
          <SaleDialog
            member={buyer}
            ticketTypes={ticketTypes}
            onSold={() => {
              setBuyer(null);
              closeScreen();
            }}
            onClose={() => setBuyer(null)}
          />
        )}
      </>
    );
  }

  return (
    <ConventionLoader query={conventionQuery} title={title}>
      {(convention) => (
        <ScreenFrame
          background="surface"
          offlineMessage={translate('states.offline.banner')}
          header={<ScreenHeader title={title} subtitle={convention.title} />}
        >
          {convention.ticketTypes.length > 0 ? (
            renderMemberSearch(convention.ticketTypes)
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={translate('ticketSale.noTicketTypes.title')}
              message={translate('ticketSale.noTicketTypes.message')}
              action={{
                icon: 'plus',
                label: translate('ticketSale.noTicketTypes.action'),
                onPress: () => openScreen('TicketTypeEditor', { conventionId }),
              }}
            />
          )}
        </ScreenFrame>
      )}
    </ConventionLoader>
  );
}

export default SellTicketScreen;
