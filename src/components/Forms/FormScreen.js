import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FORM_MAX_WIDTH, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import StateArt from '../Brand/StateArt';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';
import ScreenFrame from '../Screens/ScreenFrame';
import ScreenHeader from '../Screens/ScreenHeader';
import FormError from './FormError';
import { useBackLock } from './useBackLock';
import { useDiscardGuard } from './useDiscardGuard';

// Keeps the focused field's message, and what follows it, above the keyboard.
const KEYBOARD_CLEARANCE = 96;

const styles = StyleSheet.create({
  content: { gap: 16, padding: SCREEN_MARGIN, paddingBottom: 32 },
  introduction: { alignItems: 'center', gap: 20, paddingBottom: 4 },
  centered: { maxWidth: 360, textAlign: 'center' },
  actions: { gap: 12, marginTop: 8 },
});

/**
 * A screen with one `useApiForm` form: `description`, the fields (`children`), the form's error, the
 * submit button and `secondaryActions`. Leaving it with edits asks first, unless `confirmsDiscard` is false.
 * `icon` illustrates the description of a short form.
 */
function FormScreen({
  form,
  title,
  subtitle,
  description,
  icon,
  submitLabel,
  secondaryActions,
  hasBackButton,
  confirmsDiscard = true,
  children,
}) {
  const { isSubmitting } = form.formState;
  useDiscardGuard(form, confirmsDiscard);
  // Leaving now would hide a failure, and a success would close the previous screen instead.
  useBackLock(isSubmitting);
  return (
    <ScreenFrame
      background="surface"
      maxWidth={FORM_MAX_WIDTH}
      avoidsKeyboard={false}
      offlineMessage={translate('states.offline.banner')}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          hasBackButton={hasBackButton}
          onBack={isSubmitting ? () => {} : undefined}
        />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {description && (
          <View style={icon && styles.introduction}>
            {icon && <StateArt icon={icon} width={200} />}
            <ThemedText
              color="onSurfaceVariant"
              style={icon && styles.centered}
            >
              {description}
            </ThemedText>
          </View>
        )}
        {children}
        <View style={styles.actions}>
          <FormError form={form} />
          <PillButton
            label={submitLabel}
            isBusy={isSubmitting}
            onPress={form.submit}
          />
          {secondaryActions}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

export default FormScreen;
