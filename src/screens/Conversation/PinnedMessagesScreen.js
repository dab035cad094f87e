import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { usePinnedMessages } from '../../api/messages';
import MessageResultRow from '../../components/Messages/MessageResultRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { isPrivateChannel } from '../../utils/channels';
import { getChannelLabel } from '../../utils/messageText';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

function PinnedMessagesScreen({ route }) {
  const { channelId } = route.params;
  const channel = useChannel(channelId);
  const pins = usePinnedMessages(channelId);
  const canPin = channel && (channel.canModerate || isPrivateChannel(channel));
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('pinnedMessages.title')}
          subtitle={channel && getChannelLabel(channel)}
        />
      }
    >
      <PagedList
        isCards
        contentContainerStyle={styles.list}
        query={pins}
        renderItem={(message) => <MessageResultRow message={message} />}
        emptyState={
          <EmptyState
            icon="pin-outline"
            title={translate('pinnedMessages.emptyTitle')}
            message={translate(
              canPin ? 'pinnedMessages.howToPin' : 'pinnedMessages.emptyMessage'
            )}
          />
        }
      />
    </ScreenFrame>
  );
}

export default PinnedMessagesScreen;
