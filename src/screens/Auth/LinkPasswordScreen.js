import { useEffect } from 'react';
import { logInWithMagicLink } from '../../api/accounts';
import { zLoginRequest } from '../../api/schemas.gen';
import PillButton from '../../components/Controls/PillButton';
import NoticeBanner from '../../components/Display/NoticeBanner';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { resetMagicLink, useMagicLinkStore } from '../../stores/magicLink';
import { translate } from '../../utils/translation';

/** Asks for the password when a magic link leads to an account whose address is unconfirmed. */
function LinkPasswordScreen({ navigation }) {
  const { email, proof, canReplaceApplication } = useMagicLinkStore();
  const form = useApiForm({
    schema: zLoginRequest.pick({ password: true }),
    defaultValues: { password: '' },
    fieldsByErrorCode: { incorrect_password: 'password' },
    async onSubmit({ password }) {
      await logInWithMagicLink({ proof, password });
      resetMagicLink();
    },
  });

  // A reloaded page has lost the proof.
  useEffect(() => {
    if (!useMagicLinkStore.getState().proof) {
      navigation.replace('SignIn');
    }
  }, [navigation]);

  return (
    <FormScreen
      form={form}
      title={translate('linkPassword.title')}
      description={translate('linkPassword.description', { email })}
      icon="lock-outline"
      submitLabel={translate('common.continue')}
      confirmsDiscard={false}
      secondaryActions={
        canReplaceApplication ? (
          <PillButton
            tone="link"
            label={translate('linkPassword.replace')}
            onPress={() => navigation.navigate('SignUp')}
          />
        ) : (
          <NoticeBanner
            tone="neutral"
            icon="information-outline"
            message={translate('linkPassword.askLeader')}
          />
        )
      }
    >
      <TextField
        form={form}
        name="password"
        kind="password"
        label={translate('fields.password')}
        autoFocus
      />
    </FormScreen>
  );
}

export default LinkPasswordScreen;
