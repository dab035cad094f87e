import { useMemo } from 'react';
import { useServices } from '../../context/servicesContext';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

/** `copyText(text)` and `shareText(text)` show their own result. Without a share sheet, both copy. */
export function useShareActions() {
  const { clipboard, sharing } = useServices();
  return useMemo(() => {
    function copyText(text) {
      return clipboard.copyText(text).then(
        () => showSnackbar(translate('media.copied')),
        () => showSnackbar(translate('media.copyFailed'))
      );
    }
    function shareText(text) {
      return sharing
        .shareText(text)
        .catch(() => showSnackbar(translate('media.shareFailed')));
    }
    return { copyText, shareText: sharing.isAvailable ? shareText : copyText };
  }, [clipboard, sharing]);
}
