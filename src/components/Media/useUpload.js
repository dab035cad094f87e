import { useCallback, useEffect, useRef, useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { useFileUploader } from '../../api/media';
import { zUploadRead } from '../../api/schemas.gen';
import { useServices } from '../../context/servicesContext';
import { showSnackbar } from '../../stores/overlays';
import { describeError, translate } from '../../utils/translation';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES_BY_PURPOSE = { image: 10, emoji: 10, file: 20 };
const REFUSAL_CODES = ['too_large', 'too_many_pixels', 'unsupported_media'];
const IDLE_STATE = { file: null, upload: null, progress: 0, error: null };

function describeUploadError(error, purpose) {
  if (!REFUSAL_CODES.includes(error.code)) {
    return describeError(error);
  }
  return translate(
    `media.refusals.${purpose === 'file' ? 'file' : 'image'}.${error.code}`,
    {
      limit: MAX_MEGABYTES_BY_PURPOSE[purpose],
    }
  );
}

/**
 * Picks and uploads one file for `purpose`: 'image', 'emoji', or 'file' (a PDF or an image).
 *
 * `pick()`, `start(file)` and `retry()` resolve to the upload, or to null when it was cancelled,
 * replaced or failed; `errorMessage` then says why. `reset()` aborts and forgets the file.
 * `pickFile()` only picks, and resolves to the file or null.
 */
export function useUpload(purpose = 'image') {
  const { documentPicker, imagePicker } = useServices();
  const uploadFile = useFileUploader();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const reset = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  const start = useCallback(
    async (file) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      function updateState(changes) {
        if (!signal.aborted) {
          setState({ ...IDLE_STATE, file, ...changes });
        }
      }

      updateState({});
      try {
        if (
          file.sizeBytes >
          MAX_MEGABYTES_BY_PURPOSE[purpose] * BYTES_PER_MEGABYTE
        ) {
          throw new ApiError({ code: 'too_large' });
        }
        const upload = await uploadFile('/media', file, {
          query: { purpose },
          schema: zUploadRead,
          onProgress: (progress) => updateState({ progress }),
          signal,
        });
        updateState({ upload, progress: 1 });
        return signal.aborted ? null : upload;
      } catch (error) {
        updateState({ error });
        return null;
      }
    },
    [purpose, uploadFile]
  );

  const pickFile = useCallback(async () => {
    try {
      return await (purpose === 'file'
        ? documentPicker.pickDocument('resource')
        : imagePicker.pickImage());
    } catch (error) {
      showSnackbar(
        translate(
          error.code === 'photos_denied'
            ? 'media.photosDenied'
            : 'media.pickFailed'
        )
      );
      return null;
    }
  }, [documentPicker, imagePicker, purpose]);

  const pick = useCallback(async () => {
    const file = await pickFile();
    return file ? start(file) : null;
  }, [pickFile, start]);

  const { file, upload, progress, error } = state;
  return {
    pick,
    pickFile,
    start,
    retry: () => start(file),
    reset,
    file,
    upload,
    progress,
    isUploading: Boolean(file && !upload && !error),
    errorMessage: error && describeUploadError(error, purpose),
    canRetry: Boolean(error && !REFUSAL_CODES.includes(error.code)),
  };
}
