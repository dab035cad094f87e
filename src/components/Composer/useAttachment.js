import { useCallback, useEffect } from 'react';
import { useIsOffline } from '../../stores/connection';
import {
  setDraftFile,
  setDraftImage,
  useDraftFile,
  useDraftImage,
} from '../../stores/drafts';
import { useUpload } from '../Media/useUpload';

/**
 * `useUpload` for the composer. The picked file and its finished upload are in the draft store, so
 * they outlast the screen. The upload runs whenever the composer is open and online.
 */
export function useAttachment(channelId) {
  const transfer = useUpload('image');
  const { start: startUpload, reset: abortUpload } = transfer;
  const file = useDraftFile(channelId);
  const draftImage = useDraftImage(channelId);
  const isOffline = useIsOffline();

  const uploadFile = useCallback(async () => {
    const upload = await startUpload(file);
    if (upload) {
      setDraftImage(channelId, upload);
      setDraftFile(channelId, null);
    }
  }, [channelId, file, startUpload]);

  useEffect(() => {
    if (!file || isOffline) {
      return undefined;
    }
    uploadFile();
    return abortUpload;
  }, [file, isOffline, uploadFile, abortUpload]);

  function attachFile(pickedFile) {
    if (pickedFile) {
      setDraftFile(channelId, pickedFile);
    }
  }

  return {
    ...transfer,
    file,
    isPresent: Boolean(file || draftImage),
    isWaiting: Boolean(file) && isOffline,
    isUploading: Boolean(file) && !isOffline && !transfer.errorMessage,
    upload: file ? null : draftImage,
    pick: () => transfer.pickFile().then(attachFile),
    start: attachFile,
    retry: uploadFile,
    reset() {
      setDraftFile(channelId, null);
      setDraftImage(channelId, null);
    },
  };
}
