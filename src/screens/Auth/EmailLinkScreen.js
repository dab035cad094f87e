import { sendMagicLink } from '../../api/accounts';
import { zMagicLinkRequest } from '../../api/schemas.gen';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { resetMagicLink, useMagicLinkStore } from '../../stores/magicLink';
import { translate } from '../../utils/translation';

/** Asks for the address of a sign-in link or, with the `intent` 'reset', of a password reset link. */
function EmailLinkScreen({ navigation, route }) {
  const { intent } = route.params;
  const resetPassword = intent === 'reset';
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
      title={translate(
        resetPassword ? 'emailLink.resetTitle' : 'emailLink.title'
      )}
      description={translate(
        resetPassword ? 'emailLink.resetDescription' : 'emailLink.description'
      )}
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
