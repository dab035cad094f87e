import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import BrandFrame from '../Auth/BrandFrame';
import OfflineBanner from '../Screens/OfflineBanner';
import ScreenFrame from '../Screens/ScreenFrame';
import ScreenHeader from '../Screens/ScreenHeader';
import FormBody from './FormBody';
import FormCard from './FormCard';
import { useBackLock } from './useBackLock';
import { useDiscardGuard } from './useDiscardGuard';

// Keeps the focused field's message, and what follows it, above the keyboard.
const KEYBOARD_CLEARANCE = 96;

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingBottom: 32 },
  brandHeader: { marginHorizontal: -SCREEN_MARGIN },
});

/**
 * A screen with one `useApiForm` form: `description`, the fields (`children`), the form's error, the
 * submit button and `secondaryActions`. Leaving it with edits asks first, unless `confirmsDiscard` is false.
 * `icon` illustrates the description of a short form. In the wide layout, a signed-out form sits beside
 * the brand artwork.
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
  const isWide = useWideLayout();
  const viewer = useViewer();
  const bodyProps = {
    form,
    description,
    submitLabel,
    secondaryActions,
    children,
  };
  const header = (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      hasBackButton={hasBackButton}
      onBack={isSubmitting ? () => {} : undefined}
    />
  );

  if (isWide && !viewer) {
    return (
      <BrandFrame>
        <View style={styles.brandHeader}>
          {header}
          <OfflineBanner />
        </View>
        <FormBody {...bodyProps} />
      </BrandFrame>
    );
  }
  return (
    <ScreenFrame
      background={isWide ? 'background' : 'surface'}
      avoidsKeyboard={false}
      offlineMessage={translate('states.offline.banner')}
      header={header}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <FormCard>
          <FormBody {...bodyProps} icon={icon} hasButtonRow={isWide && !icon} />
        </FormCard>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

export default FormScreen;
