import { updateChannel } from '../../api/channelWrites';
import { zChannelUpdate } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { getChannelSubtitle } from '../../utils/channels';
import { translate } from '../../utils/translation';
import FormScreen from '../Forms/FormScreen';
import { useApiForm } from '../Forms/useApiForm';
import ChannelFields from './ChannelFields';

function ChannelEditForm({ channel }) {
  const form = useApiForm({
    schema: zChannelUpdate,
    defaultValues: { name: channel.name, description: channel.description },
    fieldsByErrorCode: { channel_name_taken: 'name' },
    async onSubmit(values) {
      await updateChannel(channel.id, values);
      showSnackbar(translate('channelEditor.saved'));
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={translate('channelEditor.editTitle')}
      subtitle={getChannelSubtitle(channel)}
      submitLabel={translate('common.save')}
    >
      <ChannelFields form={form} />
    </FormScreen>
  );
}

export default ChannelEditForm;
