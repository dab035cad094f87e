import { StyleSheet } from 'react-native';
import { joinChannel } from '../../api/channelWrites';
import { openScreen } from '../../navigation/navigationRef';
import { showActionSheet, showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { formatMemberCount } from '../../utils/channels';
import { translate } from '../../utils/translation';
import AsyncButton from '../Controls/AsyncButton';
import IconAction from '../Controls/IconAction';
import ListRow from '../Lists/ListRow';
import RowWithActions from '../Lists/RowWithActions';
import { listModeratorActions } from './channelActions';
import ChannelIcon from './ChannelIcon';

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingRight: 8 },
  button: { minWidth: 68 },
  menu: { marginRight: -8 },
});

/** A channel of Browse channels, with Join or Open and a moderator's menu. */
function CatalogRow({ channel, isJoined }) {
  const viewer = useViewer();
  const { id, name } = channel;
  const details = [
    channel.chapterId !== viewer.chapterId && channel.chapterName,
    formatMemberCount(channel.memberCount),
    channel.description,
  ];

  function openChannel() {
    openScreen('Conversation', { channelId: id });
  }

  async function handleJoin() {
    await joinChannel(id);
    showSnackbar(translate('channelCatalog.joined', { name }));
  }

  const command = isJoined ? 'open' : 'join';
  const actions = (
    <>
      <AsyncButton
        key={id}
        isSmall
        tone={isJoined ? 'neutral' : 'primary'}
        label={translate(`channelCatalog.${command}`)}
        aria-label={translate(`channelCatalog.${command}Named`, { name })}
        onPress={isJoined ? openChannel : handleJoin}
        style={styles.button}
      />
      {channel.canModerate && (
        <IconAction
          icon="dots-horizontal"
          size={32}
          color="onSurfaceVariant"
          label={translate('channelCatalog.manageNamed', { name })}
          onPress={() =>
            showActionSheet({
              title: name,
              actions: listModeratorActions(channel),
            })
          }
          style={styles.menu}
        />
      )}
    </>
  );

  return (
    <RowWithActions actions={actions}>
      <ListRow
        leading={<ChannelIcon channel={channel} />}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        style={styles.row}
      />
    </RowWithActions>
  );
}

export default CatalogRow;
