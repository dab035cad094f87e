import { StyleSheet, View } from 'react-native';
import { useFriendCounts } from '../../api/friends';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import ListRow from '../Lists/ListRow';
import RowGroup from '../Lists/RowGroup';
import StandingCard from './StandingCard';

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, padding: SCREEN_MARGIN, paddingBottom: 0 },
});

/** What only its owner sees on a profile: the standing and the friend lists. */
function OwnProfileCards({ profile }) {
  const counts = useFriendCounts();
  return (
    <View style={styles.cards}>
      <StandingCard profile={profile} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="account-plus-outline"
          title={translate('friends.requests')}
          badgeCount={counts.incoming}
          onPress={() => openScreen('Friends', { tab: 'incoming' })}
        />
        <ListRow
          hasChevron
          icon="account-heart-outline"
          title={translate('friends.title')}
          detail={counts.friends > 0 && counts.friends.toLocaleString()}
          onPress={() => openScreen('Friends', { tab: 'friends' })}
        />
      </RowGroup>
    </View>
  );
}

export default OwnProfileCards;
