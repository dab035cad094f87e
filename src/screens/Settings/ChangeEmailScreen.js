import { useState } from 'react';
import { changeEmail, requestEmailChange } from '../../api/accounts';
import {
  zCodeProof,
  zEmailChangeRequest,
  zLoginRequest,
} from '../../api/schemas.gen';
import ResendButton from '../../components/Auth/ResendButton';
import CodeField from '../../components/Forms/CodeField';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

const SCHEMA_WITH_PASSWORD = zEmailChangeRequest.extend({
  currentPassword: zLoginRequest.shape.password,
});

/** Asks for the new address, then for the code that was sent to it. */
function ChangeEmailScreen() {
  const { email, hasPassword } = useViewer();
  const [sentRequest, setSentRequest] = useState(null);
  const addressForm = useApiForm({
    schema: hasPassword ? SCHEMA_WITH_PASSWORD : zEmailChangeRequest,
    defaultValues: { email: '', currentPassword: null },
    fieldsByErrorCode: { incorrect_password: 'currentPassword' },
    async onSubmit(values) {
      await requestEmailChange(values);
      setSentRequest(values);
    },
  });
  const codeForm = useApiForm({
    schema: zCodeProof.pick({ code: true }),
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    async onSubmit({ code }) {
      await changeEmail({ email: sentRequest.email, code });
      showSnackbar(translate('changeEmail.changed'));
      closeScreen();
    },
  });

  if (sentRequest) {
    return (
      <FormScreen
        key="code"
        form={codeForm}
        title={translate('settings.changeEmail')}
        description={translate('confirmEmail.description', {
          email: sentRequest.email,
        })}
        icon="email-open-outline"
        submitLabel={translate('confirmEmail.submit')}
        secondaryActions={
          <ResendButton onResend={() => requestEmailChange(sentRequest)} />
        }
      >
        <CodeField form={codeForm} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key="address"
      form={addressForm}
      title={translate('settings.changeEmail')}
      description={translate('changeEmail.description', { email })}
      icon="email-edit-outline"
      submitLabel={translate('changeEmail.submit')}
    >
      <TextField
        form={addressForm}
        name="email"
        kind="email"
        label={translate('changeEmail.newEmail')}
        nextName={hasPassword ? 'currentPassword' : undefined}
      />
      {hasPassword && (
        <TextField
          form={addressForm}
          name="currentPassword"
          kind="password"
          label={translate('fields.currentPassword')}
        />
      )}
    </FormScreen>
  );
}

export default ChangeEmailScreen;
