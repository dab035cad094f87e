import { useWatch } from 'react-hook-form';
import { createChannel } from '../../api/channelWrites';
import { useChapters } from '../../api/federation';
import { zChannelCreate } from '../../api/schemas.gen';
import ChannelFields from '../../components/Channels/ChannelFields';
import FormScreen from '../../components/Forms/FormScreen';
import SelectField from '../../components/Forms/SelectField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

/** Creates a channel for the leader's chapter. A state officer picks any chapter or a committee. */
function NewChannelScreen({ navigation }) {
  const viewer = useViewer();
  const picksAudience = isStateOfficer(viewer);
  const chapters = useChapters().data?.items ?? [viewer.chapter];
  const form = useApiForm({
    schema: zChannelCreate,
    defaultValues: {
      name: '',
      description: '',
      chapterId: picksAudience ? null : viewer.chapterId,
    },
    fieldsByErrorCode: { channel_name_taken: 'name' },
    async onSubmit(values) {
      const channel = await createChannel(values);
      navigation.replace('Conversation', { channelId: channel.id });
    },
  });
  const chapterId = useWatch({ control: form.control, name: 'chapterId' });
  const audienceHint = translate(
    chapterId ? 'channelEditor.chapterHint' : 'channelEditor.committeeHint'
  );

  return (
    <FormScreen
      form={form}
      title={translate('channelEditor.createTitle')}
      subtitle={picksAudience ? undefined : viewer.chapter.name}
      description={picksAudience ? undefined : audienceHint}
      submitLabel={translate('channelEditor.create')}
    >
      {picksAudience && (
        <SelectField
          form={form}
          name="chapterId"
          label={translate('channelEditor.audience')}
          hint={audienceHint}
          options={[
            { value: null, label: translate('channelEditor.committee') },
            ...chapters.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <ChannelFields form={form} />
    </FormScreen>
  );
}

export default NewChannelScreen;
