import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { sendRequest } from './client';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zForumReplyRead,
  zForumUnreadCount,
  zListForumCategoriesResponse,
  zListForumRepliesResponse,
  zListThreadsResponse,
  zThreadRead,
} from './schemas.gen';

function useForumMutation(mutationFn) {
  return useResourceMutation({ resources: ['forum'], mutationFn });
}

export function useForumCategories() {
  return usePagedQuery({
    resource: 'forum',
    path: '/forum/categories',
    schema: zListForumCategoriesResponse,
    persist: true,
  });
}

export function useCreateCategory() {
  return useForumMutation((name) =>
    sendRequest('POST', '/forum/categories', { body: { name } })
  );
}

export function useRenameCategory() {
  return useForumMutation(({ categoryId, name }) =>
    sendRequest('PUT', `/forum/categories/${categoryId}`, { body: { name } })
  );
}

export function useReorderCategories() {
  return useForumMutation((categoryIds) =>
    sendRequest('PUT', '/forum/category-order', { body: { categoryIds } })
  );
}

/** The category's threads move to `destinationId`. */
export function useDeleteCategory() {
  return useForumMutation(({ categoryId, destinationId }) =>
    sendRequest('DELETE', `/forum/categories/${categoryId}`, {
      query: { destinationId },
    })
  );
}

export function useThreads(categoryId, searchText) {
  return usePagedQuery({
    resource: 'forum',
    path: '/forum/threads',
    query: { categoryId, query: searchText },
    schema: zListThreadsResponse,
    persist: !searchText,
    placeholderData: (previousData) => (searchText ? previousData : undefined),
  });
}

export function useThread(threadId) {
  return useResourceQuery({
    resource: 'forum',
    path: `/forum/threads/${threadId}`,
    schema: zThreadRead,
  });
}

/** Creates a thread, or with `threadId` replaces that thread's content. */
export function useSaveThread(threadId) {
  const path = threadId ? `/forum/threads/${threadId}` : '/forum/threads';
  return useForumMutation((body) =>
    sendRequest(threadId ? 'PUT' : 'POST', path, { body, schema: zThreadRead })
  );
}

/** Takes `{pinned}` or `{locked}`. */
export function useModerateThread(threadId) {
  return useForumMutation((body) =>
    sendRequest('PATCH', `/forum/threads/${threadId}/moderation`, { body })
  );
}

export function useDeleteThread(threadId) {
  return useForumMutation(() =>
    sendRequest('DELETE', `/forum/threads/${threadId}`)
  );
}

export function useReplies(threadId, newestFirst) {
  return usePagedQuery({
    resource: 'forum',
    path: `/forum/threads/${threadId}/replies`,
    query: { newestFirst },
    schema: zListForumRepliesResponse,
  });
}

export function useCreateReply(threadId) {
  return useForumMutation((body) =>
    sendRequest('POST', `/forum/threads/${threadId}/replies`, {
      body: { body },
      schema: zForumReplyRead,
    })
  );
}

export function useUpdateReply() {
  return useForumMutation(({ replyId, body }) =>
    sendRequest('PUT', `/forum/replies/${replyId}`, { body: { body } })
  );
}

export function useDeleteReply() {
  return useForumMutation((replyId) =>
    sendRequest('DELETE', `/forum/replies/${replyId}`)
  );
}

function useUnreadCountQuery() {
  return useResourceQuery({
    resource: 'forum',
    path: '/forum/unread-count',
    schema: zForumUnreadCount,
    persist: true,
  });
}

export function useForumUnreadCount() {
  return useUnreadCountQuery().data?.count ?? 0;
}

/** Posts to `path` after each result of `query` that has unread activity, while the screen is focused. */
function useVisitRecording(path, query, hasUnreadActivity) {
  const isFocused = useIsFocused();
  // The server's invalidation refetches the queries. After a failure, the next result tries again.
  const { mutate } = useMutation({
    mutationFn: (visitPath) => sendRequest('POST', visitPath),
  });
  const { dataUpdatedAt } = query;
  useEffect(() => {
    if (isFocused && hasUnreadActivity) {
      mutate(path);
    }
  }, [isFocused, hasUnreadActivity, dataUpdatedAt, mutate, path]);
}

/** Clears the forum badge. */
export function useForumVisit() {
  const query = useUnreadCountQuery();
  useVisitRecording('/forum/visit', query, query.data?.count > 0);
}

/** Marks the thread as read. */
export function useThreadVisit(threadId) {
  const query = useThread(threadId);
  useVisitRecording(
    `/forum/threads/${threadId}/visit`,
    query,
    Boolean(query.data?.unread) && query.isSuccess
  );
}
