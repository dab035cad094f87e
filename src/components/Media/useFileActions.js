import { useMemo } from 'react';
import { buildApiUrl } from '../../api/client';
import { useServices } from '../../context/servicesContext';
import { openScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import { showLinkFailure } from './useOpenLink';

const EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

function resolveSource({
  url,
  name = translate('media.defaultFileName'),
  mimeType = 'image/jpeg',
}) {
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType];
  return {
    url: buildApiUrl(url),
    name: name.toLowerCase().endsWith(extension) ? name : name + extension,
    mimeType,
  };
}

function showTransferFailure() {
  showSnackbar(translate('media.transferFailed'));
}

/**
 * `openFile`, `shareFile` and `saveFile` take `{url, name, mimeType}`, with a media URL; an image of
 * the API also fits. `saveTextFile` takes `{fileName, content}` of a CSV file. Each shows its failure.
 */
export function useFileActions() {
  const { browser, files } = useServices();
  return useMemo(
    () => ({
      openFile({ url, name, mimeType }) {
        if (mimeType !== 'application/pdf') {
          openScreen('ImageViewer', { url, name });
        } else if (browser.canEmbedPdf) {
          openScreen('WebPage', { url: buildApiUrl(url), title: name });
        } else {
          browser.openExternally(buildApiUrl(url)).catch(showLinkFailure);
        }
      },
      shareFile: (source) =>
        files.shareFile(resolveSource(source)).catch(showTransferFailure),
      saveFile: (source) =>
        files.saveFile(resolveSource(source)).catch(showTransferFailure),
      saveTextFile: ({ fileName, content, mimeType = 'text/csv' }) =>
        files
          .saveTextFile({ fileName, content, mimeType })
          .catch(() => showSnackbar(translate('media.saveFailed'))),
    }),
    [browser, files]
  );
}
