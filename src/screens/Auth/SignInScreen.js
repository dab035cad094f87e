import { StyleSheet } from 'react-native';
import { logIn } from '../../api/accounts';
import { zLoginRequest } from '../../api/schemas.gen';
import BrandFrame from '../../components/Auth/BrandFrame';
import PillButton from '../../components/Controls/PillButton';
import PressableSurface from '../../components/Controls/PressableSurface';
import ThemedText from '../../components/Display/ThemedText';
import FormError from '../../components/Forms/FormError';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { resetMagicLink } from '../../stores/magicLink';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end' },
  join: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function SignInScreen({ navigation }) {
  const form = useApiForm({
    schema: zLoginRequest,
    defaultValues: { email: '', password: '' },
    onSubmit: logIn,
  });

  function openNextScreen(name, params) {
    resetMagicLink(form.getValues('email'));
    navigation.navigate(name, params);
  }

  return (
    <BrandFrame>
      <ThemedText variant="headlineSmall" role="heading">
        {translate('signIn.title')}
      </ThemedText>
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
        kind="password"
        label={translate('fields.password')}
      />
      <PressableSurface
        hitSlop={12}
        style={styles.forgotPassword}
        onPress={() => openNextScreen('EmailLink', { intent: 'reset' })}
      >
        <ThemedText variant="labelLarge" color="primary">
          {translate('signIn.forgotPassword')}
        </ThemedText>
      </PressableSurface>
      <FormError form={form} />
      <PillButton
        label={translate('signIn.submit')}
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
      <PillButton
        tone="tonal"
        icon="email-outline"
        label={translate('signIn.emailLink')}
        onPress={() => openNextScreen('EmailLink', { intent: 'sign-in' })}
      />
      <PressableSurface
        aria-label={translate('signIn.join')}
        style={styles.join}
        onPress={() => openNextScreen('SignUp')}
      >
        <ThemedText color="onSurfaceVariant">
          {translate('signIn.newHere')}{' '}
          <ThemedText weight="semiBold" color="primary">
            {translate('signIn.join')}
          </ThemedText>
        </ThemedText>
      </PressableSurface>
    </BrandFrame>
  );
}

export default SignInScreen;
