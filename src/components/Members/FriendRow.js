import { StyleSheet } from 'react-native';
import { declineFriendRequest, removeFriendship } from '../../api/friends';
import { openScreen } from '../../navigation/navigationRef';
import { showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import AsyncButton from '../Controls/AsyncButton';
import IconAction from '../Controls/IconAction';
import MemberRow from '../Lists/MemberRow';
import RowWithActions from '../Lists/RowWithActions';
import { acceptFriend, messageMember } from './memberActions';
import { describeMembership } from './memberText';

const styles = StyleSheet.create({ row: { paddingRight: 8 } });

function renderActions(member) {
  const { id, name, friendship } = member;
  if (friendship === 'incoming') {
    return (
      <>
        <IconAction
          icon="close"
          fill="surfaceVariant"
          size={36}
          iconSize={20}
          label={translate('friends.declineNamed', { name })}
          onPress={() => declineFriendRequest(id).catch(showErrorSnackbar)}
        />
        <AsyncButton
          key={id}
          isSmall
          label={translate('friends.accept')}
          aria-label={translate('friends.acceptNamed', { name })}
          onPress={() => acceptFriend(member)}
        />
      </>
    );
  }
  if (friendship === 'outgoing') {
    return (
      <AsyncButton
        key={id}
        isSmall
        tone="neutral"
        label={translate('common.cancel')}
        aria-label={translate('friends.cancelNamed', { name })}
        onPress={() => removeFriendship(id)}
      />
    );
  }
  return (
    <IconAction
      icon="chat-outline"
      fill="primaryContainer"
      color="onPrimaryContainer"
      size={40}
      iconSize={20}
      label={translate('newConversation.messageNamed', { name })}
      onPress={() => messageMember(member).catch(showErrorSnackbar)}
    />
  );
}

/** A friend or a pending request, with the commands that fit it. */
function FriendRow({ member }) {
  return (
    <RowWithActions actions={renderActions(member)}>
      <MemberRow
        profile={member}
        subtitle={describeMembership(member)}
        trailing={null}
        onPress={() => openScreen('Profile', { profileId: member.id })}
        style={styles.row}
      />
    </RowWithActions>
  );
}

export default FriendRow;
