import { useMutation } from '@tanstack/react-query';
import { showErrorSnackbar, showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';

/** Requests another email with `onResend`. */
function ResendButton({ onResend }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => showSnackbar(translate('emailCode.resent')),
    onError: showErrorSnackbar,
  });
  return (
    <PillButton
      tone="link"
      label={translate('emailCode.resend')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}

export default ResendButton;
