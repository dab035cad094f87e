import { keepPreviousData } from '@tanstack/react-query';
import { findListItem } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';
import { zDirectoryPage, zMemberRead } from './schemas.gen';

/** The result also has `totalCount`, the number of matches on all pages. */
export function useDirectory({ query = '', chapterId = null, role = null }) {
  const result = usePagedQuery({
    resource: 'profiles',
    path: '/profiles',
    query: { query, chapterId, role },
    schema: zDirectoryPage,
    placeholderData: keepPreviousData,
    persist: !query && !chapterId && !role,
  });
  return { ...result, totalCount: result.data?.pages[0].totalCount };
}

/** Shows the copy from the directory or a friend list until the profile arrives, and when offline. */
export function useProfile(profileId, options) {
  return useResourceQuery({
    resource: 'profiles',
    path: `/profiles/${encodeURIComponent(profileId)}`,
    schema: zMemberRead,
    initialData: () =>
      findListItem(['profiles', '/profiles'], profileId) ??
      findListItem(['friends', '/friends'], profileId),
    initialDataUpdatedAt: 0,
    ...options,
  });
}
