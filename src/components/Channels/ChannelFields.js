import { translate } from '../../utils/translation';
import TextField from '../Forms/TextField';

/** The name and description of a channel form. */
function ChannelFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={translate('channelEditor.name')}
        hint={translate('channelEditor.nameHint')}
        autoCapitalize="none"
        autoCorrect={false}
        nextName="description"
      />
      <TextField
        form={form}
        name="description"
        label={translate('channelEditor.description')}
        lineCount={3}
      />
    </>
  );
}

export default ChannelFields;
