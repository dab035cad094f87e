import { StyleSheet } from 'react-native';
import { declineFriendRequest } from '../../api/friends';
import { showErrorSnackbar } from '../../stores/overlays';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import AsyncButton from '../Controls/AsyncButton';
import ButtonRow from '../Controls/ButtonRow';
import NoticeBanner from '../Display/NoticeBanner';
import {
  acceptFriend,
  addFriend,
  confirmFriendRemoval,
  messageMember,
  offerCancellation,
  unblockMember,
} from './memberActions';

const BUTTONS_BY_FRIENDSHIP = {
  none: { icon: 'account-plus-outline', tone: 'tonal', runAction: addFriend },
  incoming: { icon: 'check', tone: 'tonal', runAction: acceptFriend },
  outgoing: {
    icon: 'clock-outline',
    tone: 'neutral',
    runAction: offerCancellation,
  },
  friends: {
    icon: 'account-check-outline',
    tone: 'neutral',
    runAction: confirmFriendRemoval,
  },
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12 },
});

/** Message and the friendship button of another member's profile. */
function MemberProfileActions({ member }) {
  const { friendship } = member;
  const { runAction, ...buttonProps } = BUTTONS_BY_FRIENDSHIP[friendship];

  return (
    <>
      {member.blocked && (
        <NoticeBanner
          tone="neutral"
          icon="cancel"
          message={translate('blocks.notice')}
        />
      )}
      {friendship === 'incoming' && (
        <NoticeBanner
          tone="tertiary"
          icon="account-heart-outline"
          message={translate('friends.incomingNotice', {
            name: getFirstName(member.name),
          })}
          action={{
            label: translate('friends.decline'),
            onPress: () =>
              declineFriendRequest(member.id).catch(showErrorSnackbar),
          }}
        />
      )}
      <ButtonRow>
        <AsyncButton
          icon="chat-outline"
          label={translate('profile.message')}
          onPress={() => messageMember(member)}
          style={styles.button}
        />
        {member.blocked ? (
          <AsyncButton
            tone="tonal"
            label={translate('blocks.unblock')}
            onPress={() => unblockMember(member)}
            style={styles.button}
          />
        ) : (
          <AsyncButton
            {...buttonProps}
            label={translate(`friends.buttons.${friendship}`)}
            onPress={() => runAction(member)}
            style={styles.button}
          />
        )}
      </ButtonRow>
    </>
  );
}

export default MemberProfileActions;
