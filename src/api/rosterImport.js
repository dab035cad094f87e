import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFileUploader } from './media';
import { useResourceMutation } from './queryHooks';
import { zImportPreviewRead, zImportResultRead } from './schemas.gen';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

/** The server keeps no upload, so each change of `options` sends `file` again. */
export function useImportPreview(file, options) {
  const uploadFile = useFileUploader();
  return useQuery({
    queryKey: ['rosterImport', file.id, options],
    queryFn: ({ signal }) =>
      uploadFile('/roster/import/preview', file, {
        query: options,
        schema: zImportPreviewRead,
        signal,
      }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useImportRoster(file) {
  const uploadFile = useFileUploader();
  return useResourceMutation({
    resources: ['roster'],
    mutationFn: (options) =>
      uploadFile('/roster/import', file, {
        query: options,
        schema: zImportResultRead,
      }),
  });
}
