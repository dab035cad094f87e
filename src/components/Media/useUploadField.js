import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { translate } from '../../utils/translation';
import { useUpload } from './useUpload';

// Not a UUID, so the form's schema refuses a submission that would silently omit the file.
const UNFINISHED_UPLOAD = 'unfinished';

/**
 * `useUpload` for the field `name` of a `useApiForm` form. The field receives the upload's id, and
 * null from `remove()`. `error` is for a FieldMessage.
 */
export function useUploadField({ form, name, purpose }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const uploadState = useUpload(purpose);
  const { file, upload, isUploading, errorMessage } = uploadState;
  const pickedValue = file && (upload?.id ?? UNFINISHED_UPLOAD);
  const setFieldValue = useEffectEvent((value) => field.onChange(value));

  useEffect(() => {
    if (pickedValue) {
      setFieldValue(pickedValue);
    }
  }, [pickedValue]);

  function removeUpload() {
    uploadState.reset();
    field.onChange(null);
  }

  const waitMessage =
    isUploading && fieldState.invalid && translate('media.stillUploading');
  const message = errorMessage || waitMessage || fieldState.error?.message;
  return {
    ...uploadState,
    value: field.value,
    remove: removeUpload,
    error: message ? { message } : undefined,
  };
}
