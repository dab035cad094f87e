import { sendMagicLink } from '../../api/accounts';
import { zMagicLinkRequest } from '../../api/schemas.gen';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { resetMagicLink, useMagicLinkStore } from '../../stores/magicLink';
import { translate } from '../../utils/translation';

const TEXT_KEYS_BY_INTENT = {
  'reset': 'emailLink.reset',
  'sign-up': 'emailLink.signUp',
};

/** Asks for the address of a link. `intent` is 'sign-in', 'sign-up' or 'reset'. */
function EmailLinkScreen({ navigation, route }) {
  const { intent } = route.params;
  const resetPassword = intent === 'reset';
  const textKey = TEXT_KEYS_BY_INTENT[intent] ?? 'emailLink.signIn';
  const form = useApiForm({
    schema: zMagicLinkRequest,
    defaultValues: { email: useMagicLinkStore.getState().email, resetPassword },
    async onSubmit(values) {
      await sendMagicLink(values);
      resetMagicLink(values.email);
      navigation.navigate('EmailCode', { intent });
    },
  });

  return (
    <FormScreen
      form={form}
      title={translate(`${textKey}.title`)}
      description={translate(`${textKey}.description`)}
      icon={resetPassword ? 'lock-reset' : 'email-fast-outline'}
      submitLabel={translate('emailLink.submit')}
      confirmsDiscard={false}
    >
      <TextField
        form={form}
        name="email"
        kind="email"
        label={translate('fields.email')}
        autoFocus
      />
    </FormScreen>
  );
}

export default EmailLinkScreen;
