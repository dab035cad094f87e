/** Profile summaries by id, for socket data that names members only by id. */
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sendRequest } from '../api/client';
import { zListProfileSummariesResponse } from '../api/schemas.gen';
import { readCache, writeCache } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';
import { getViewer } from './session';

const CACHE_NAME = 'profiles';
const MAX_CACHED_COUNT = 1000;
const MAX_REQUEST_SIZE = 100;

// `summaries[id]` is null for a deleted account. `currentIds` holds the ids that are known or
// requested since the socket last connected; replacing it makes every mounted hook refetch.
const useProfileStore = createAccountStore({
  summaries: {},
  currentIds: null,
  isRestored: false,
});

const queuedIds = new Set();

function isSameSummary(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function cacheSummaries() {
  const viewer = getViewer();
  const { summaries, isRestored } = useProfileStore.getState();
  // An earlier write would replace the cached summaries that are not in memory yet.
  if (viewer && isRestored) {
    writeCache(
      viewer.id,
      CACHE_NAME,
      Object.keys(summaries)
        .slice(-MAX_CACHED_COUNT)
        .map((id) => [id, summaries[id]])
    );
  }
}

/** Stores `[id, summary]` pairs, and keeps the identity of unchanged summaries. */
export function storeProfileEntries(entries) {
  const { summaries, currentIds } = useProfileStore.getState();
  entries.forEach(([id]) => currentIds?.add(id));
  const changedEntries = entries.filter(
    ([id, summary]) => !isSameSummary(summaries[id], summary)
  );
  if (getViewer() && changedEntries.length > 0) {
    useProfileStore.setState({
      summaries: { ...summaries, ...Object.fromEntries(changedEntries) },
    });
    // A separate task, so that the write does not delay the render of the new summaries.
    setTimeout(cacheSummaries, 0);
  }
}

export function storeProfileSummaries(profiles) {
  storeProfileEntries(profiles.map((profile) => [profile.id, profile]));
}

async function fetchQueuedProfiles() {
  const queue = [...queuedIds];
  queuedIds.clear();
  try {
    while (queue.length > 0) {
      const ids = queue.splice(0, MAX_REQUEST_SIZE);
      const { items } = await sendRequest('GET', '/profile-summaries', {
        query: { ids },
        schema: zListProfileSummariesResponse,
      });
      storeProfileEntries(
        ids.map((id) => [id, items.find((item) => item.id === id) ?? null])
      );
    }
  } catch {
    // The next connection calls `expireProfiles`, which requests them again.
  }
}

export function expireProfiles() {
  useProfileStore.setState({ currentIds: new Set() });
}

export async function restoreProfiles(accountId) {
  const cachedSummaries = Object.fromEntries(
    (await readCache(accountId, CACHE_NAME)) ?? []
  );
  useProfileStore.setState(({ summaries }) => ({
    summaries: { ...cachedSummaries, ...summaries },
    isRestored: true,
  }));
  setTimeout(cacheSummaries, 0);
}

export function getProfileSummary(profileId) {
  return profileId ? useProfileStore.getState().summaries[profileId] : null;
}

function requestProfile(profileId, currentIds) {
  if (profileId && currentIds && !currentIds.has(profileId)) {
    currentIds.add(profileId);
    if (queuedIds.size === 0) {
      setTimeout(fetchQueuedProfiles, 0);
    }
    queuedIds.add(profileId);
  }
}

/** Returns summaries by id: null for a deleted account, and undefined while one loads. */
export function useProfileSummaries(profileIds) {
  const currentIds = useProfileStore((state) => state.currentIds);
  const joinedIds = profileIds.join();
  useEffect(() => {
    joinedIds.split(',').forEach((id) => requestProfile(id, currentIds));
  }, [joinedIds, currentIds]);
  return useProfileStore(
    useShallow(({ summaries }) =>
      Object.fromEntries(profileIds.map((id) => [id, summaries[id]]))
    )
  );
}

/** The same for one id. A null id gives null. */
export function useProfileSummary(profileId) {
  const currentIds = useProfileStore((state) => state.currentIds);
  useEffect(
    () => requestProfile(profileId, currentIds),
    [profileId, currentIds]
  );
  return useProfileStore(({ summaries }) =>
    profileId ? summaries[profileId] : null
  );
}
