import { changePassword } from '../../api/accounts';
import { zPasswordUpdate } from '../../api/schemas.gen';
import PillButton from '../../components/Controls/PillButton';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { showSnackbar } from '../../stores/overlays';
import { finishPasswordReset } from '../../stores/session';
import { translate } from '../../utils/translation';

/** The last step of "Forgot password", after its link has signed the member in. */
function NewPasswordScreen() {
  const form = useApiForm({
    schema: zPasswordUpdate,
    defaultValues: { newPassword: '' },
    async onSubmit(values) {
      await changePassword(values);
      finishPasswordReset();
      showSnackbar(translate('newPassword.saved'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={translate('newPassword.title')}
      description={translate('newPassword.description')}
      icon="lock-reset"
      submitLabel={translate('newPassword.submit')}
      hasBackButton={false}
      confirmsDiscard={false}
      secondaryActions={
        <PillButton
          tone="quiet"
          label={translate('newPassword.skip')}
          onPress={finishPasswordReset}
        />
      }
    >
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={translate('fields.newPassword')}
        hint={translate('fields.passwordHint')}
        autoFocus
      />
    </FormScreen>
  );
}

export default NewPasswordScreen;
