import { confirmEmail, resendConfirmationCode } from '../../api/accounts';
import { zEmailConfirmation } from '../../api/schemas.gen';
import ResendButton from '../../components/Auth/ResendButton';
import PillButton from '../../components/Controls/PillButton';
import CodeField from '../../components/Forms/CodeField';
import FormScreen from '../../components/Forms/FormScreen';
import { useApiForm } from '../../components/Forms/useApiForm';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

function ConfirmEmailScreen({ navigation }) {
  const { email } = useViewer();
  const form = useApiForm({
    schema: zEmailConfirmation,
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    async onSubmit(values) {
      await confirmEmail(values);
      showSnackbar(translate('confirmEmail.confirmed'));
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={translate('confirmEmail.title')}
      description={translate('confirmEmail.description', { email })}
      icon="email-open-outline"
      submitLabel={translate('confirmEmail.submit')}
      confirmsDiscard={false}
      secondaryActions={
        <>
          <ResendButton onResend={resendConfirmationCode} />
          <PillButton
            tone="link"
            label={translate('confirmEmail.changeAddress')}
            onPress={() => navigation.replace('ChangeEmail')}
          />
        </>
      }
    >
      <CodeField form={form} />
    </FormScreen>
  );
}

export default ConfirmEmailScreen;
