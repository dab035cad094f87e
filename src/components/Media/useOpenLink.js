import { useCallback } from 'react';
import { useServices } from '../../context/servicesContext';
import { openScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { isWebUrl } from '../../utils/links';
import { translate } from '../../utils/translation';

export function showLinkFailure() {
  showSnackbar(translate('media.linkFailed'));
}

/** Returns a function that opens an http or https URL: in the app, or in a new tab on the laptop. */
export function useOpenLink() {
  const { browser } = useServices();
  return useCallback(
    (url) => {
      if (!isWebUrl(url)) {
        showLinkFailure();
      } else if (browser.WebView) {
        openScreen('WebPage', { url });
      } else {
        browser.openExternally(url).catch(showLinkFailure);
      }
    },
    [browser]
  );
}
