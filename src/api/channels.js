/** The viewer's channel list, which socket events keep current, and the lists that belong to it. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  applyChannelEvents,
  CHANNEL_EVENT_TYPES,
} from '../realtime/channelEvents';
import { subscribeToEvent } from '../realtime/events';
import { storeProfileSummaries } from '../stores/profiles';
import { getViewer } from '../stores/session';
import { countUnreadMessages, MAX_GROUP_SIZE } from '../utils/channels';
import { sendRequest } from './client';
import { queryClient, refreshQueries } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';
import {
  zCatalogChannelRead,
  zChannelPage,
  zPageCatalogChannelRead,
  zPageProfileSummary,
} from './schemas.gen';

const LIST_KEY = ['channels', '/channels', {}];

/** Calls `handler` for each event that can change the list, and returns the unsubscribe function. */
export function subscribeToChannelEvents(handler) {
  const subscriptions = CHANNEL_EVENT_TYPES.map((type) =>
    subscribeToEvent(type, handler)
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

async function fetchAllPages(signal) {
  const items = [];
  let cursor = null;
  do {
    const page = await sendRequest('GET', '/channels', {
      query: { cursor },
      schema: zChannelPage,
    });
    if (signal.aborted) {
      break;
    }
    storeProfileSummaries(page.profiles);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The response replaces the cached list, so events that arrive meanwhile are applied to it. */
async function fetchChannelList({ signal }) {
  const events = [];
  const unsubscribe = subscribeToChannelEvents((event) => events.push(event));
  const fetchedItems = await fetchAllPages(signal).finally(unsubscribe);
  const { items, isStale } = applyChannelEvents(
    fetchedItems,
    events,
    getViewer()?.id
  );
  return isStale && !signal.aborted ? fetchChannelList({ signal }) : { items };
}

export function applyEventToChannelList(event) {
  const list = queryClient.getQueryData(LIST_KEY);
  if (!list) {
    return;
  }
  const { items, isStale } = applyChannelEvents(
    list.items,
    [event],
    getViewer().id
  );
  queryClient.setQueryData(LIST_KEY, { items });
  if (isStale) {
    refreshQueries({ queryKey: LIST_KEY });
  }
}

/** Adds a channel that the viewer just joined, so that it opens before the list is refetched. */
export function addToChannelList(channel) {
  queryClient.setQueryData(LIST_KEY, (list) =>
    !list || list.items.some(({ id }) => id === channel.id)
      ? undefined
      : { items: [...list.items, channel] }
  );
}

/** `data.items` holds every joined channel. `options` go to `useQuery`. */
export function useChannels(options) {
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchChannelList,
    meta: { persist: true },
    ...options,
  });
}

/** The list query narrowed to one channel. `data` is null if the viewer is not in it. */
export function useChannelQuery(channelId) {
  return useChannels({
    select: ({ items }) => items.find(({ id }) => id === channelId) ?? null,
  });
}

export function useChannel(channelId) {
  return useChannelQuery(channelId).data ?? undefined;
}

export function useUnreadTotal() {
  const { data } = useChannels({
    select: ({ items }) =>
      countUnreadMessages(items.filter((channel) => !channel.archived)),
  });
  return data ?? 0;
}

export function useChannelMembers(channelId, query = '', options = {}) {
  const path = `/channels/${channelId}/members`;
  return usePagedQuery({
    resource: 'channels',
    path,
    query: { query },
    schema: zPageProfileSummary,
    placeholderData: (data, previousQuery) =>
      previousQuery?.queryKey[1] === path ? data : undefined,
    ...options,
  });
}

export function useGroupMemberIds(channelId) {
  return useResourceQuery({
    resource: 'channels',
    path: `/channels/${channelId}/members`,
    query: { limit: MAX_GROUP_SIZE },
    schema: zPageProfileSummary,
    select: ({ items }) => items.map((profile) => profile.id),
  });
}

/** Not cached, because a form takes its initial values from the first result. */
export function useCatalogChannel(channelId) {
  return useResourceQuery({
    resource: 'channelCatalog',
    path: `/channel-catalog/${channelId}`,
    schema: zCatalogChannelRead,
    gcTime: 0,
  });
}

export function useChannelCatalog(query) {
  return usePagedQuery({
    resource: 'channelCatalog',
    path: '/channel-catalog',
    query: { query },
    schema: zPageCatalogChannelRead,
    placeholderData: keepPreviousData,
  });
}
