import { StyleSheet, View } from 'react-native';
import { signUp } from '../../api/accounts';
import { zMagicSignUpRequest, zSignUpRequest } from '../../api/schemas.gen';
import OpenInAppButton from '../../components/Auth/OpenInAppButton';
import PillButton from '../../components/Controls/PillButton';
import ChapterField from '../../components/Forms/ChapterField';
import CheckboxField from '../../components/Forms/CheckboxField';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { resetMagicLink, useMagicLinkStore } from '../../stores/magicLink';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  readCode: { alignSelf: 'flex-start', marginLeft: 20 },
});

/** The application form. After a magic link it asks for no email or password. */
function SignUpScreen({ navigation, route }) {
  const { email, proof } = useMagicLinkStore();
  const form = useApiForm({
    schema: proof ? zMagicSignUpRequest.omit({ proof: true }) : zSignUpRequest,
    defaultValues: {
      name: '',
      email,
      password: '',
      chapterId: route.params?.chapterId ?? null,
      gradYear: null,
      acceptedCodeOfConduct: false,
    },
    fieldsByErrorCode: {
      chapter_unavailable: 'chapterId',
      ...(!proof && { email_taken: 'email' }),
    },
    async onSubmit(values) {
      await signUp(proof ? { ...values, proof } : values);
      resetMagicLink();
    },
  });

  function requestLink() {
    resetMagicLink(form.getValues('email'));
    navigation.navigate('EmailLink', { intent: 'sign-in' });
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
    </FormScreen>
  );
}

export default SignUpScreen;
