import { z } from 'zod';
import { useCreateCustomEmoji } from '../../api/emoji';
import { zCustomEmojiCreate } from '../../api/schemas.gen';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import ImageField from '../../components/Media/ImageField';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

// Accepts ":Gavel:" for "gavel", and explains the generated rule in the officer's words.
const SCHEMA = zCustomEmojiCreate.extend({
  shortcode: z
    .string()
    .overwrite((text) => text.toLowerCase().replace(/^:|:$/g, ''))
    .refine(
      (text) => zCustomEmojiCreate.shape.shortcode.safeParse(text).success,
      {
        error: () => translate('customEmoji.shortcodeRule'),
      }
    ),
});

function NewCustomEmojiScreen() {
  const { mutateAsync: createEmoji } = useCreateCustomEmoji();
  const form = useApiForm({
    schema: SCHEMA,
    defaultValues: { shortcode: '', imageId: null },
    fieldsByErrorCode: { shortcode_taken: 'shortcode' },
    async onSubmit(values) {
      const { shortcode } = await createEmoji(values);
      showSnackbar(translate('customEmoji.created', { shortcode }));
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={translate('customEmoji.newTitle')}
      description={translate('customEmoji.description')}
      submitLabel={translate('customEmoji.submit')}
    >
      <ImageField
        form={form}
        name="imageId"
        shape="emoji"
        label={translate('media.image')}
      />
      <TextField
        form={form}
        name="shortcode"
        label={translate('customEmoji.shortcode')}
        hint={translate('customEmoji.shortcodeRule')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export default NewCustomEmojiScreen;
