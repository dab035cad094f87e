import { useCatalogChannel } from '../../api/channels';
import ChannelEditForm from '../../components/Channels/ChannelEditForm';
import LoadedScreen from '../../components/Screens/LoadedScreen';
import { translate } from '../../utils/translation';

function EditChannelScreen({ route }) {
  const query = useCatalogChannel(route.params.channelId);
  return (
    <LoadedScreen query={query} title={translate('channelEditor.editTitle')}>
      {(channel) => <ChannelEditForm key={channel.id} channel={channel} />}
    </LoadedScreen>
  );
}

export default EditChannelScreen;
