import { useCallback } from 'react';
import { useServices } from '../context/servicesContext';
import { useSessionStore } from '../stores/session';
import { ApiError } from './ApiError';
import { buildApiUrl, buildHeaders, parseResponse } from './client';

/**
 * Returns `uploadFile(path, file, {query, schema, onProgress, signal})`, which posts a picked file
 * and resolves or rejects like `sendRequest`.
 */
export function useFileUploader() {
  const { uploader } = useServices();
  return useCallback(
    async (path, file, { query, schema, onProgress, signal } = {}) => {
      const { token } = useSessionStore.getState();
      const response = await uploader
        .postFile({
          url: buildApiUrl(path, query),
          headers: buildHeaders(token),
          file,
          onProgress,
          signal,
        })
        .catch((error) => {
          throw new ApiError({ code: 'offline', message: error.message });
        });
      return parseResponse({ ...response, schema, token });
    },
    [uploader]
  );
}
