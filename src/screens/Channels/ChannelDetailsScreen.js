import { useChannelQuery } from '../../api/channels';
import ChannelMemberList from '../../components/Channels/ChannelMemberList';
import ChannelOverview from '../../components/Channels/ChannelOverview';
import LoadedScreen from '../../components/Screens/LoadedScreen';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

function ChannelDetailsScreen({ route }) {
  const query = useChannelQuery(route.params.channelId);
  const title = translate('channelDetails.title');
  return (
    <LoadedScreen query={query} title={title}>
      {(channel) => (
        <ScreenFrame header={<ScreenHeader title={title} />}>
          <ChannelMemberList
            key={channel.id}
            channel={channel}
            header={<ChannelOverview channel={channel} />}
          />
        </ScreenFrame>
      )}
    </LoadedScreen>
  );
}

export default ChannelDetailsScreen;
