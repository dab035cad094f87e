import { StyleSheet, View } from 'react-native';
import { logIn } from '../../api/accounts';
import { zLoginRequest } from '../../api/schemas.gen';
import BrandFrame from '../../components/Auth/BrandFrame';
import PillButton from '../../components/Controls/PillButton';
import PressableSurface from '../../components/Controls/PressableSurface';
import ThemedText from '../../components/Display/ThemedText';
import FormError from '../../components/Forms/FormError';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { getHitSlop, MIN_TOUCH_SIZE } from '../../constants/layout';
import { resetMagicLink } from '../../stores/magicLink';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end' },
  joinLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  join: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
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
        hitSlop={getHitSlop(20)}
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
      <View style={styles.joinLine}>
        <ThemedText color="onSurfaceVariant">
          {translate('signIn.newHere')}
        </ThemedText>
        <PressableSurface
          style={styles.join}
          onPress={() => openNextScreen('SignUp')}
        >
          <ThemedText weight="semiBold" color="primary">
            {translate('signIn.join')}
          </ThemedText>
        </PressableSurface>
      </View>
    </BrandFrame>
  );
}

export default SignInScreen;
