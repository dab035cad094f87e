import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmAction } from '../../stores/overlays';
import { translate } from '../../utils/translation';

/** Asks before the user leaves an edited `form`. Navigation from its `onSubmit` passes. */
export function useDiscardGuard(form, isEnabled) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  usePreventRemove(
    isEnabled && isDirty && !isSubmitting && !isSubmitSuccessful,
    ({ data }) => {
      confirmAction({
        title: translate('forms.discard.title'),
        message: translate('forms.discard.message'),
        confirmLabel: translate('forms.discard.confirm'),
        cancelLabel: translate('forms.discard.cancel'),
        isDestructive: true,
        onConfirm: () => navigation.dispatch(data.action),
      });
    }
  );
}
