import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sendMagicLink, signUp } from '../../api/accounts';
import { ApiError } from '../../api/ApiError';
import {
  zEmailConfirmation,
  zMagicSignUpRequest,
  zSignUpRequest,
} from '../../api/schemas.gen';
import OpenInAppButton from '../../components/Auth/OpenInAppButton';
import ResendButton from '../../components/Auth/ResendButton';
import PillButton from '../../components/Controls/PillButton';
import ChapterField from '../../components/Forms/ChapterField';
import CheckboxField from '../../components/Forms/CheckboxField';
import CodeField from '../../components/Forms/CodeField';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import {
  resetMagicLink,
  storeApplication,
  useMagicLinkStore,
} from '../../stores/magicLink';
import { translate } from '../../utils/translation';

const EXPIRED_PROOF_CODES = ['invalid_link', 'invalid_code'];
const PASSWORDLESS_SCHEMA = zMagicSignUpRequest.omit({ proof: true });
const NEW_CODE_SCHEMA = PASSWORDLESS_SCHEMA.extend(zEmailConfirmation.shape);

const styles = StyleSheet.create({
  readCode: { alignSelf: 'flex-start', marginLeft: 20 },
});

/** The application form. After a magic link it asks for no email or password. */
function SignUpScreen({ navigation, route }) {
  const { email, proof, application } = useMagicLinkStore();
  const [needsCode, setNeedsCode] = useState(false);
  const passwordlessSchema = needsCode ? NEW_CODE_SCHEMA : PASSWORDLESS_SCHEMA;
  const form = useApiForm({
    schema: proof ? passwordlessSchema : zSignUpRequest,
    defaultValues: {
      name: '',
      email,
      password: '',
      chapterId: route.params?.chapterId ?? null,
      gradYear: null,
      acceptedCodeOfConduct: false,
      code: '',
      ...(proof && application),
    },
    fieldsByErrorCode: {
      chapter_unavailable: 'chapterId',
      invalid_code: 'code',
      proof_expired: 'code',
      ...(!proof && { email_taken: 'email' }),
    },
    async onSubmit({ code, ...values }) {
      if (needsCode) {
        await signUp({ ...values, proof: { email, code } });
      } else if (proof) {
        await signUp({ ...values, proof }).catch(replaceExpiredProof);
      } else {
        await signUp(values);
      }
      resetMagicLink();
    },
  });

  useEffect(() => () => storeApplication(null), []);

  /** Emails a new code and asks for it on this screen, which keeps the typed values. */
  async function replaceExpiredProof(error) {
    if (!EXPIRED_PROOF_CODES.includes(error.code)) {
      throw error;
    }
    await sendMagicLink({ email });
    setNeedsCode(true);
    throw new ApiError({ code: 'proof_expired' });
  }

  function requestLink() {
    const { name, chapterId, gradYear, acceptedCodeOfConduct } =
      form.getValues();
    storeApplication({ name, chapterId, gradYear, acceptedCodeOfConduct });
    resetMagicLink(form.getValues('email'));
    navigation.navigate('EmailLink', { intent: 'sign-up' });
  }

  return (
    <FormScreen
      form={form}
      title={translate('signUp.title')}
      description={translate(
        proof ? 'signUp.confirmedDescription' : 'signUp.description',
        { email }
      )}
      submitLabel={translate('signUp.submit')}
      secondaryActions={
        !proof && (
          <PillButton
            tone="link"
            label={translate('signUp.withLink')}
            onPress={requestLink}
          />
        )
      }
    >
      {!proof && <OpenInAppButton />}
      <TextField
        form={form}
        name="name"
        label={translate('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
        nextName={proof ? 'gradYear' : 'email'}
      />
      {!proof && (
        <>
          <TextField
            form={form}
            name="email"
            kind="email"
            label={translate('fields.email')}
            nextName="password"
          />
          <TextField
            form={form}
            name="password"
            kind="newPassword"
            label={translate('fields.password')}
            hint={translate('fields.passwordHint')}
            nextName="gradYear"
          />
        </>
      )}
      <TextField
        form={form}
        name="gradYear"
        kind="integer"
        label={translate('fields.gradYear')}
        maxLength={4}
        onSubmitEditing={undefined}
      />
      <ChapterField form={form} />
      <View>
        <CheckboxField
          form={form}
          name="acceptedCodeOfConduct"
          label={translate('signUp.acceptCode')}
        />
        <PillButton
          isSmall
          tone="link"
          label={translate('signUp.readCode')}
          style={styles.readCode}
          onPress={() => navigation.navigate('CodeOfConduct')}
        />
      </View>
      {needsCode && (
        <>
          <CodeField form={form} />
          <ResendButton onResend={() => sendMagicLink({ email })} />
        </>
      )}
    </FormScreen>
  );
}

export default SignUpScreen;
