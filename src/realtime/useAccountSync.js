import { useEffect } from 'react';
import { refreshQueries, refreshResources } from '../api/queryClient';
import { useResourceQuery } from '../api/queryHooks';
import { zPrivateProfileRead } from '../api/schemas.gen';
import {
  expireProfiles,
  getProfileSummary,
  restoreProfiles,
  storeProfileEntries,
} from '../stores/profiles';
import { updateViewer, useSessionStore } from '../stores/session';
import { CONNECTED_EVENT, useSocketEvent } from './events';
import { startSocket } from './socket';

// Holds each resource that is being refetched, and whether it has changed again since.
const hasChangedByResource = new Map();

/** Events that arrive during a refetch share one more, so that a burst cannot starve the fetch. */
async function refreshWithoutOverlap(resource) {
  const isRunning = hasChangedByResource.has(resource);
  hasChangedByResource.set(resource, true);
  if (isRunning) {
    return;
  }
  while (hasChangedByResource.get(resource)) {
    hasChangedByResource.set(resource, false);
    await refreshResources([resource]);
  }
  hasChangedByResource.delete(resource);
}

function handleConnected() {
  expireProfiles();
  refreshQueries();
}

function handleProfileUpdated({ profileId, profile }) {
  if (getProfileSummary(profileId) !== undefined) {
    storeProfileEntries([[profileId, profile]]);
  }
  // Every member receives this event, so only the queries that show the profile are refetched.
  refreshQueries({
    predicate: ({ state }) =>
      JSON.stringify(state.data ?? null).includes(profileId),
  });
}

/** Runs the socket, and keeps queries and the viewer's profile synchronized with the server. */
export function useAccountSync() {
  const token = useSessionStore((state) => state.token);
  const accountId = useSessionStore((state) => state.profile?.id);
  const { data: profile } = useResourceQuery({
    resource: 'me',
    path: '/me',
    schema: zPrivateProfileRead,
  });

  useSocketEvent(CONNECTED_EVENT, handleConnected);
  useSocketEvent('invalidate', (event) =>
    event.resources.forEach(refreshWithoutOverlap)
  );
  useSocketEvent('profile.updated', handleProfileUpdated);

  useEffect(() => {
    restoreProfiles(accountId);
    return startSocket(token);
  }, [accountId, token]);

  useEffect(() => {
    if (profile) {
      updateViewer(profile);
    }
  }, [profile]);
}
