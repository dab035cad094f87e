import { StyleSheet, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useBlockedIds } from '../../api/blocks';
import { setChannelMuted } from '../../api/channelWrites';
import { CARD_GAP } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { showErrorSnackbar } from '../../stores/overlays';
import { isPrivateChannel } from '../../utils/channels';
import { translate } from '../../utils/translation';
import ListRow from '../Lists/ListRow';
import RowGroup from '../Lists/RowGroup';
import SwitchRow from '../Lists/SwitchRow';
import { getBlockAction } from '../Members/memberActions';
import {
  askForGroupName,
  confirmLeaving,
  getLeaveLabel,
  listModeratorActions,
} from './channelActions';

const LINKS = [
  ['MessageSearch', 'magnify', 'channels.searchMessages'],
  ['PinnedMessages', 'pin-outline', 'channelDetails.pinned'],
  ['SharedImages', 'image-multiple-outline', 'channelDetails.images'],
];

const styles = StyleSheet.create({ groups: { gap: CARD_GAP } });

function listDirectMessageActions({ participants: [other] }, blockedIds) {
  if (!other) {
    return [];
  }
  return [
    {
      icon: 'account-outline',
      label: translate('channelDetails.viewProfile'),
      onPress: () => openScreen('Profile', { profileId: other.id }),
    },
    getBlockAction(other, blockedIds.has(other.id)),
  ];
}

function listGroupActions(channel) {
  return [
    {
      icon: 'account-plus-outline',
      label: translate('channelDetails.addPeople'),
      onPress: () => openScreen('AddGroupMembers', { channelId: channel.id }),
    },
    {
      icon: 'pencil-outline',
      label: translate('channelDetails.rename'),
      onPress: () => askForGroupName(channel),
    },
  ];
}

function listActions(channel, blockedIds) {
  if (channel.kind === 'dm') {
    return listDirectMessageActions(channel, blockedIds);
  }
  const leaveAction = {
    icon: 'logout',
    label: getLeaveLabel(channel),
    isDestructive: true,
    onPress: () => confirmLeaving(channel),
  };
  return [
    ...(channel.kind === 'group'
      ? listGroupActions(channel)
      : listModeratorActions(channel)),
    ...(channel.canLeave ? [leaveAction] : []),
  ];
}

/** The mute switch, links and commands of Channel details. */
function ChannelSettings({ channel }) {
  const actions = listActions(channel, useBlockedIds());
  const muting = useMutation({
    mutationFn: (muted) => setChannelMuted(channel.id, muted),
    onError: showErrorSnackbar,
  });

  return (
    <View style={styles.groups}>
      <RowGroup>
        <SwitchRow
          icon="bell-off-outline"
          title={translate('channels.mute')}
          subtitle={translate(
            isPrivateChannel(channel)
              ? 'channelDetails.muteConversationHint'
              : 'channelDetails.muteChannelHint'
          )}
          value={muting.isPending ? muting.variables : channel.muted}
          disabled={muting.isPending}
          onValueChange={(muted) => muting.mutate(muted)}
        />
        {LINKS.map(([screenName, icon, titleKey]) => (
          <ListRow
            key={screenName}
            hasChevron
            icon={icon}
            title={translate(titleKey)}
            onPress={() => openScreen(screenName, { channelId: channel.id })}
          />
        ))}
      </RowGroup>
      {actions.length > 0 && (
        <RowGroup>
          {actions.map(({ label, ...rowProps }) => (
            <ListRow key={label} title={label} {...rowProps} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

export default ChannelSettings;
