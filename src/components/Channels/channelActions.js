/** Channel commands with their questions and feedback, shared by the list, catalog and details. */
import {
  leaveChannel,
  removeGroupMember,
  renameGroup,
  setChannelMuted,
  updateChannel,
} from '../../api/channelWrites';
import { zGroupUpdate } from '../../api/schemas.gen';
import { openScreen } from '../../navigation/navigationRef';
import { sendEvent } from '../../realtime/socket';
import {
  confirmAction,
  showActionSheet,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { getChannelTitle } from '../../utils/channels';
import { translate } from '../../utils/translation';

function getLeaveMessageKey({ kind, participants }) {
  if (kind !== 'group') {
    return 'leaveChannelMessage';
  }
  return participants.length > 0 ? 'leaveGroupMessage' : 'leaveLastMessage';
}

export function getLeaveLabel({ kind }) {
  return translate(
    kind === 'group'
      ? 'channelDetails.leaveGroup'
      : 'channelDetails.leaveChannel'
  );
}

export function confirmLeaving(channel) {
  const name = getChannelTitle(channel);
  confirmAction({
    title: translate('channelDetails.leaveTitle', { name }),
    message: translate(`channelDetails.${getLeaveMessageKey(channel)}`),
    confirmLabel: translate('channelDetails.leaveConfirm'),
    isDestructive: true,
    async onConfirm() {
      await leaveChannel(channel.id);
      openScreen('Chat');
      showSnackbar(translate('channelDetails.left', { name }));
    },
  });
}

export function askForGroupName(channel) {
  confirmAction({
    title: translate('channelDetails.rename'),
    input: {
      label: translate('newConversation.groupName'),
      schema: zGroupUpdate.shape.name,
      defaultValue: channel.name,
    },
    confirmLabel: translate('common.save'),
    onConfirm: (name) => renameGroup(channel.id, name),
  });
}

export function confirmMemberRemoval(channel, { id, name }) {
  confirmAction({
    title: translate('channelDetails.removeTitle', { name }),
    message: translate('channelDetails.removeMessage'),
    confirmLabel: translate('channelDetails.removeConfirm'),
    isDestructive: true,
    onConfirm: () => removeGroupMember(channel.id, id),
  });
}

function confirmArchiving({ id, name }) {
  confirmAction({
    title: translate('channelEditor.archiveTitle', { name }),
    message: translate('channelEditor.archiveMessage'),
    confirmLabel: translate('channelEditor.archiveConfirm'),
    isDestructive: true,
    async onConfirm() {
      await updateChannel(id, { archived: true });
      showSnackbar(translate('channelEditor.archived', { name }));
    },
  });
}

function restoreChannel({ id, name }) {
  updateChannel(id, { archived: false }).then(
    () => showSnackbar(translate('channelEditor.restored', { name })),
    showErrorSnackbar
  );
}

/** Returns a moderator's `{icon, label, onPress}` commands for `channel`. */
export function listModeratorActions(channel) {
  if (!channel.canModerate) {
    return [];
  }
  const editAction = {
    icon: 'pencil-outline',
    label: translate('channelEditor.editTitle'),
    onPress: () => openScreen('EditChannel', { channelId: channel.id }),
  };
  if (channel.kind !== 'committee' && channel.kind !== 'chapter') {
    return [editAction];
  }
  const archiveAction = channel.archived
    ? {
        icon: 'archive-arrow-up-outline',
        label: translate('channelEditor.restore'),
        onPress: () => restoreChannel(channel),
      }
    : {
        icon: 'archive-outline',
        label: translate('channelEditor.archive'),
        onPress: () => confirmArchiving(channel),
      };
  return [editAction, archiveAction];
}

/** The long-press menu of a row in the channel list. */
export function showChannelMenu(channel) {
  const { id: channelId, muted, lastSequence: sequence } = channel;
  showActionSheet({
    title: getChannelTitle(channel),
    actions: [
      channel.unreadCount > 0 && {
        icon: 'check-all',
        label: translate('channels.markRead'),
        onPress: () =>
          sendEvent('read', { channelId, sequence }).catch(showErrorSnackbar),
      },
      {
        icon: muted ? 'bell-outline' : 'bell-off-outline',
        label: translate(muted ? 'channels.unmute' : 'channels.mute'),
        onPress: () =>
          setChannelMuted(channelId, !muted).catch(showErrorSnackbar),
      },
      {
        icon: 'information-outline',
        label: translate('channelDetails.title'),
        onPress: () => openScreen('ChannelDetails', { channelId }),
      },
      channel.canLeave && {
        icon: 'logout',
        label: getLeaveLabel(channel),
        isDestructive: true,
        onPress: () => confirmLeaving(channel),
      },
    ],
  });
}
