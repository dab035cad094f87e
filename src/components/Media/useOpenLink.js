import { useCallback } from 'react';
import { useServices } from '../../context/servicesContext';
import { openScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { isWebUrl } from '../../utils/links';
import { translate } from '../../utils/translation';

export function showLinkFailure() {
  showSnackbar(translate('media.linkFailed'));
}

/** Returns a function that opens an http or https URL: in the app if possible, else in the browser. */
export function useOpenLink() {
  const { browser } = useServices();
  return useCallback(
    async (url) => {
      if (!isWebUrl(url)) {
        showLinkFailure();
      } else if (await browser.canEmbedPages()) {
        openScreen('WebPage', { url });
      } else {
        browser.openExternally(url).catch(showLinkFailure);
      }
    },
    [browser]
  );
}
