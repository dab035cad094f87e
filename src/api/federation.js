import { useResourceQuery } from './queryHooks';
import { zFederationRead, zListChaptersResponse } from './schemas.gen';

export function useFederation() {
  return useResourceQuery({
    resource: 'federation',
    path: '/federation',
    schema: zFederationRead,
    persist: true,
  });
}

/** `data.items` holds every active chapter. */
export function useChapters() {
  return useResourceQuery({
    resource: 'chapters',
    path: '/chapters',
    schema: zListChaptersResponse,
    persist: true,
  });
}
