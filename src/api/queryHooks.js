/** The three hooks that every resource file builds on. A query key starts with its resource name. */
import { useMemo } from 'react';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest } from './client';
import { refreshResources } from './queryClient';

/** Fetches `path`. `persist` keeps the result for offline use; other options go to `useQuery`. */
export function useResourceQuery({
  resource,
  path,
  query,
  schema,
  persist,
  ...options
}) {
  return useQuery({
    queryKey: [resource, path, query ?? {}],
    queryFn: () => sendRequest('GET', path, { query, schema }),
    meta: { persist },
    ...options,
  });
}

/** Fetches a `{items, nextCursor}` list. The result also has `items`, those of all loaded pages. */
export function usePagedQuery({
  resource,
  path,
  query,
  schema,
  persist,
  ...options
}) {
  const result = useInfiniteQuery({
    queryKey: [resource, path, query ?? {}, 'pages'],
    queryFn: ({ pageParam }) =>
      sendRequest('GET', path, {
        query: { ...query, cursor: pageParam },
        schema,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist },
    ...options,
  });
  const items = useMemo(
    () => result.data?.pages.flatMap((page) => page.items) ?? [],
    [result.data]
  );
  return { ...result, items };
}

/** A write that refetches `resources` afterwards, also when it fails on out-of-date data. */
export function useResourceMutation({ resources, ...options }) {
  return useMutation({
    onSettled() {
      refreshResources(resources);
    },
    ...options,
  });
}
