/** Commands on another member, with their questions and feedback. */
import { setBlocked } from '../../api/blocks';
import { openDirectMessage } from '../../api/channelWrites';
import {
  acceptFriendRequest,
  removeFriendship,
  sendFriendRequest,
} from '../../api/friends';
import { openScreen } from '../../navigation/navigationRef';
import {
  confirmAction,
  showActionSheet,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { translate } from '../../utils/translation';

export async function messageMember({ id }) {
  const channel = await openDirectMessage(id);
  openScreen('Conversation', { channelId: channel.id });
}

export async function addFriend({ id, name }) {
  const { state } = await sendFriendRequest(id);
  showSnackbar(
    translate(state === 'friends' ? 'friends.accepted' : 'friends.sent', {
      name,
    })
  );
}

export async function acceptFriend({ id, name }) {
  await acceptFriendRequest(id);
  showSnackbar(translate('friends.accepted', { name }));
}

export function offerCancellation({ id, name }) {
  showActionSheet({
    title: name,
    actions: [
      {
        icon: 'account-cancel-outline',
        label: translate('friends.cancel'),
        isDestructive: true,
        onPress: () => removeFriendship(id).catch(showErrorSnackbar),
      },
    ],
  });
}

export function confirmFriendRemoval({ id, name }) {
  confirmAction({
    title: translate('friends.removeTitle', { name }),
    message: translate('friends.removeMessage'),
    confirmLabel: translate('friends.remove'),
    isDestructive: true,
    onConfirm: () => removeFriendship(id),
  });
}

export function confirmBlock({ id, name }) {
  confirmAction({
    title: translate('blocks.blockTitle', { name }),
    message: translate('blocks.blockMessage'),
    confirmLabel: translate('blocks.blockConfirm'),
    isDestructive: true,
    async onConfirm() {
      await setBlocked(id, true);
      showSnackbar(translate('blocks.blocked', { name }));
    },
  });
}

export async function unblockMember({ id, name }) {
  await setBlocked(id, false);
  showSnackbar(translate('blocks.unblocked', { name }));
}

/** Returns the Block or Unblock entry of a menu. */
export function getBlockAction(profile, isBlocked) {
  return isBlocked
    ? {
        icon: 'account-check-outline',
        label: translate('blocks.unblock'),
        onPress: () => unblockMember(profile).catch(showErrorSnackbar),
      }
    : {
        icon: 'cancel',
        label: translate('blocks.block'),
        isDestructive: true,
        onPress: () => confirmBlock(profile),
      };
}
