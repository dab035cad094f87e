import { useMemo } from 'react';
import { sendRequest } from './client';
import { refreshResources } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';
import { zBlockedIdsRead, zPageProfileSummary } from './schemas.gen';

const AFFECTED_RESOURCES = ['blocks', 'profiles', 'friends', 'channels'];

export function useBlockedProfiles() {
  return usePagedQuery({
    resource: 'blocks',
    path: '/blocks',
    schema: zPageProfileSummary,
  });
}

/** Returns the Set of the profile ids that the viewer blocks. */
export function useBlockedIds() {
  const { data } = useResourceQuery({
    resource: 'blocks',
    path: '/blocked-profile-ids',
    schema: zBlockedIdsRead,
    persist: true,
  });
  return useMemo(() => new Set(data?.ids), [data]);
}

export async function setBlocked(profileId, isBlocked) {
  await sendRequest(isBlocked ? 'PUT' : 'DELETE', `/blocks/${profileId}`);
  await refreshResources(AFFECTED_RESOURCES);
}
