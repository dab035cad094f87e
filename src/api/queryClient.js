import { QueryClient } from '@tanstack/react-query';

// The default network mode pauses offline requests, which would send a write later and unasked.
// Socket events and reconnection invalidate queries, so `staleTime` is only a fallback.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 60_000 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches the matching queries. A fetch in flight is cancelled, since it may predate the change. */
export async function refreshQueries(filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Refetches every query whose key starts with one of `resources`. */
export function refreshResources(resources) {
  return refreshQueries({
    predicate: (query) => resources.includes(query.queryKey[0]),
  });
}

/** Returns the item `id` from the cached paged lists whose key starts with `queryKey`. */
export function findListItem(queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
