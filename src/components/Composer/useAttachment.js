import { setDraftImage, useDraftImage } from '../../stores/drafts';
import { useUpload } from '../Media/useUpload';

/** `useUpload` for the composer. A finished upload moves into the draft, so it outlasts the screen. */
export function useAttachment(channelId) {
  const transfer = useUpload('image');
  const draftImage = useDraftImage(channelId);

  function storeUpload(upload) {
    if (upload) {
      setDraftImage(channelId, upload);
      transfer.reset();
    }
  }

  return {
    ...transfer,
    isPresent: Boolean(transfer.file || draftImage),
    upload: transfer.file ? null : draftImage,
    pick: () => transfer.pick().then(storeUpload),
    start: (file) => transfer.start(file).then(storeUpload),
    retry: () => transfer.retry().then(storeUpload),
    reset() {
      transfer.reset();
      setDraftImage(channelId, null);
    },
  };
}
