import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useChannelQuery } from '../../api/channels';
import ChannelDetailsPanel from '../../components/Channels/ChannelDetailsPanel';
import ConversationPane from '../../components/Conversation/ConversationPane';
import EmptyState from '../../components/Screens/EmptyState';
import ListSkeleton from '../../components/Screens/ListSkeleton';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { DETAILS_PANEL_MIN_WIDTH } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});

function renderUnavailableState() {
  return (
    <EmptyState
      icon="eye-off-outline"
      title={translate('conversation.unavailable.title')}
      message={translate('conversation.unavailable.message')}
      action={{
        label: translate('conversation.unavailable.action'),
        tone: 'tonal',
        onPress: () => openScreen('BrowseChannels'),
      }}
    />
  );
}

/** One channel, DM or group. With the `messageId` parameter it moves to that message. */
function ConversationScreen({ route, navigation }) {
  const { channelId, messageId } = route.params;
  const channelQuery = useChannelQuery(channelId);
  const channel = channelQuery.data;
  const hasDetailsPanel =
    useWindowDimensions().width >= DETAILS_PANEL_MIN_WIDTH;

  if (!channel) {
    return (
      <ScreenFrame
        background="surface"
        header={<ScreenHeader title={translate('tabs.Chat')} />}
      >
        <RequestState query={channelQuery} skeleton={<ListSkeleton />}>
          {() =>
            channelQuery.isFetching ? (
              <ListSkeleton />
            ) : (
              renderUnavailableState()
            )
          }
        </RequestState>
      </ScreenFrame>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.pane}>
        <ConversationPane
          key={channel.id}
          channel={channel}
          linkedMessageId={messageId}
          onLinkHandled={() => navigation.setParams({ messageId: undefined })}
        />
      </View>
      {hasDetailsPanel && <ChannelDetailsPanel channel={channel} />}
    </View>
  );
}

export default ConversationScreen;
