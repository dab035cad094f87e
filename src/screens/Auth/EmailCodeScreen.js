import { useEffect } from 'react';
import { sendMagicLink } from '../../api/accounts';
import { zEmailConfirmation } from '../../api/schemas.gen';
import ResendButton from '../../components/Auth/ResendButton';
import CodeField from '../../components/Forms/CodeField';
import FormScreen from '../../components/Forms/FormScreen';
import { useApiForm } from '../../components/Forms/useApiForm';
import {
  continueWithProof,
  useProofCleanup,
  useMagicLinkStore,
} from '../../stores/magicLink';
import { translate } from '../../utils/translation';

function EmailCodeScreen({ navigation, route }) {
  const { intent } = route.params;
  const email = useMagicLinkStore((state) => state.email);
  const form = useApiForm({
    schema: zEmailConfirmation,
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    onSubmit: ({ code }) => continueWithProof({ email, code }),
  });

  useProofCleanup();

  // A reloaded page has lost the address.
  useEffect(() => {
    if (!useMagicLinkStore.getState().email) {
      navigation.replace('EmailLink', { intent });
    }
  }, [navigation, intent]);

  return (
    <FormScreen
      form={form}
      title={translate('emailCode.title')}
      description={translate('emailCode.description', { email })}
      icon="email-open-outline"
      submitLabel={translate('common.continue')}
      confirmsDiscard={false}
      secondaryActions={
        <ResendButton
          onResend={() =>
            sendMagicLink({ email, resetPassword: intent === 'reset' })
          }
        />
      }
    >
      <CodeField form={form} />
    </FormScreen>
  );
}

export default EmailCodeScreen;
