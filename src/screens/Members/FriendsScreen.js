import { StyleSheet } from 'react-native';
import { useFriendCounts, useFriends } from '../../api/friends';
import SectionTabs from '../../components/Controls/SectionTabs';
import FriendRow from '../../components/Members/FriendRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';

const TAB_KEYS = ['friends', 'incoming', 'outgoing'];

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

/** Friends, and the requests received and sent. */
function FriendsScreen({ navigation, route }) {
  const tab = TAB_KEYS.find((key) => key === route.params?.tab) ?? 'friends';
  const query = useFriends(tab);
  const counts = useFriendCounts();

  const header = (
    <>
      <ScreenHeader
        title={translate('friends.title')}
        subtitle={
          counts.friends > 0 &&
          translate('friends.count', { count: counts.friends })
        }
      />
      <SectionTabs
        tabs={TAB_KEYS.map((key) => ({
          key,
          label: translate(`friends.tabs.${key}`),
          count: key === 'incoming' ? counts.incoming : 0,
        }))}
        selectedKey={tab}
        onSelect={(key) => navigation.setParams({ tab: key })}
      />
    </>
  );

  return (
    <ScreenFrame isHeaderRaised background="surface" header={header}>
      <PagedList
        key={tab}
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(member) => <FriendRow member={member} />}
        emptyState={
          <EmptyState
            icon="account-heart-outline"
            title={translate(`friends.empty.${tab}.title`)}
            message={translate(`friends.empty.${tab}.message`)}
            action={{
              label: translate('friends.findPeople'),
              icon: 'magnify',
              onPress: () => openScreen('Directory'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

export default FriendsScreen;
