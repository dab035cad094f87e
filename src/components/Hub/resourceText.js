import { getDisplayHost } from '../../utils/links';
import { translate } from '../../utils/translation';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

function formatFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? translate('hub.resources.kilobytes', {
        size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE),
      })
    : translate('hub.resources.megabytes', {
        size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1),
      });
}

/** "PDF · 84 KB", or the host of a link. */
export function describeResource({ linkUrl, mimeType, sizeBytes }) {
  if (linkUrl) {
    return getDisplayHost(linkUrl);
  }
  const kind = translate(
    `hub.resources.kinds.${mimeType === 'application/pdf' ? 'pdf' : 'image'}`
  );
  return `${kind} · ${formatFileSize(sizeBytes)}`;
}
