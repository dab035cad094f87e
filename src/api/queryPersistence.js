/** Keeps the queries marked `meta: {persist: true}` on the device, one storage key each. */
import {
  readCacheEntries,
  removeCache,
  writeCache,
} from '../utils/accountStorage';
import { isUnavailableError } from './ApiError';
import { queryClient } from './queryClient';

const NAME_PREFIX = 'query:';
const MAX_QUERY_COUNT = 60;
const WRITE_DELAY_MS = 300;

function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

async function restoreQueries(accountId) {
  const entries = Object.entries(
    await readCacheEntries(accountId, NAME_PREFIX)
  );
  entries.sort(([, first], [, second]) => second.savedAt - first.savedAt);
  for (const [, { queryKey, data }] of entries.slice(0, MAX_QUERY_COUNT)) {
    // Restored data is stale, and stays in memory until a screen needs it.
    queryClient
      .getQueryCache()
      .build(queryClient, { queryKey, gcTime: Infinity });
    queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  }
  for (const [queryHash] of entries.slice(MAX_QUERY_COUNT)) {
    removeCache(accountId, NAME_PREFIX + queryHash);
  }
}

function storeQuery(accountId, { queryHash, queryKey, state }) {
  const name = NAME_PREFIX + queryHash;
  if (isUnavailableError(state.error)) {
    removeCache(accountId, name);
  } else if (state.data !== undefined) {
    writeCache(accountId, name, {
      queryKey,
      data: keepFirstPage(state.data),
      savedAt: Date.now(),
    });
  }
}

/** Restores the account's queries, then stores their changes until the returned function is called. */
export async function startQueryPersistence(accountId) {
  await restoreQueries(accountId);
  const changedQueries = new Set();
  let timer = null;

  function storeChangedQueries() {
    timer = null;
    changedQueries.forEach((query) => storeQuery(accountId, query));
    changedQueries.clear();
  }

  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe(({ query, action }) => {
      if (
        query.meta?.persist &&
        (action?.type === 'success' || action?.type === 'error')
      ) {
        changedQueries.add(query);
        timer ??= setTimeout(storeChangedQueries, WRITE_DELAY_MS);
      }
    });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
