import { changePassword } from '../../api/accounts';
import { zLoginRequest, zPasswordUpdate } from '../../api/schemas.gen';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

const SCHEMA_WITH_PASSWORD = zPasswordUpdate.extend({
  currentPassword: zLoginRequest.shape.password,
});

/** An account created by a magic link has no current password. */
function ChangePasswordScreen() {
  const { hasPassword } = useViewer();
  const form = useApiForm({
    schema: hasPassword ? SCHEMA_WITH_PASSWORD : zPasswordUpdate,
    defaultValues: { currentPassword: null, newPassword: '' },
    fieldsByErrorCode: { incorrect_password: 'currentPassword' },
    async onSubmit(values) {
      await changePassword(values);
      showSnackbar(translate('newPassword.saved'));
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={translate(
        hasPassword ? 'settings.changePassword' : 'settings.setPassword'
      )}
      description={translate('newPassword.description')}
      icon="lock-outline"
      submitLabel={translate('newPassword.submit')}
    >
      {hasPassword && (
        <TextField
          form={form}
          name="currentPassword"
          kind="password"
          label={translate('fields.currentPassword')}
          hint={translate('changePassword.forgot')}
          nextName="newPassword"
        />
      )}
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={translate('fields.newPassword')}
        hint={translate('fields.passwordHint')}
      />
    </FormScreen>
  );
}

export default ChangePasswordScreen;
