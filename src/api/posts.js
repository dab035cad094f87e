import { useEffect } from 'react';
import { useMutation } from '@tanstack/react-query';
import { createAccountStore } from '../stores/accountStore';
import { showErrorSnackbar } from '../stores/overlays';
import { sendRequest } from './client';
import {
  findListItem,
  queryClient,
  refreshQueries,
  refreshResources,
} from './queryClient';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zCommentRead,
  zListCommentsResponse,
  zListPostsResponse,
  zPostRead,
} from './schemas.gen';

const FEED_KEY = ['posts', '/posts'];
const POLL_INTERVAL_MS = 8000;

// The newest unanswered `{postId, liked}` request of each post, by post id.
const usePendingLikeStore = createAccountStore({});

/** `query` is `{scope}`, with `chapterId` for chapter news or `authorId` for a profile feed. */
export function usePosts(query) {
  return usePagedQuery({
    resource: 'posts',
    path: '/posts',
    query,
    schema: zListPostsResponse,
    persist: true,
    // No event announces another member's new profile post.
    ...(query.scope === 'profile' && { staleTime: 0 }),
  });
}

/** Shows the copy from a loaded feed until the post arrives, and when offline. */
export function usePost(postId, options) {
  return useResourceQuery({
    resource: 'posts',
    path: `/posts/${postId}`,
    schema: zPostRead,
    initialData: () => findListItem(FEED_KEY, postId),
    initialDataUpdatedAt: 0,
    ...options,
  });
}

function refreshOutdatedFeeds(postId) {
  const post = queryClient.getQueryData(['posts', `/posts/${postId}`, {}]);
  const feedPost = findListItem(FEED_KEY, postId);
  if (
    post &&
    feedPost &&
    (post.likeCount !== feedPost.likeCount ||
      post.commentCount !== feedPost.commentCount)
  ) {
    refreshQueries({ queryKey: FEED_KEY });
  }
}

/**
 * `usePost` with current counts. No event announces the likes of a state or profile post, so it is
 * polled while `isVisible`, and the feeds are refetched on unmount if their counts differ.
 */
export function useLivePost(postId, isVisible) {
  useEffect(() => () => refreshOutdatedFeeds(postId), [postId]);
  return usePost(postId, {
    refetchInterval: ({ state }) =>
      isVisible && state.data?.chapterId === null && POLL_INTERVAL_MS,
  });
}

/** Creates a post, or with `postId` replaces that post's content. */
export function useSavePost(postId) {
  return useResourceMutation({
    resources: ['posts'],
    mutationFn: (body) =>
      sendRequest(
        postId ? 'PUT' : 'POST',
        postId ? `/posts/${postId}` : '/posts',
        { body, schema: zPostRead }
      ),
  });
}

export function useDeletePost() {
  return useResourceMutation({
    resources: ['posts'],
    mutationFn: (postId) => sendRequest('DELETE', `/posts/${postId}`),
  });
}

function applyLike(post, like) {
  if (post.id !== like?.postId || post.liked === like.liked) {
    return post;
  }
  return {
    ...post,
    liked: like.liked,
    likeCount: post.likeCount + (like.liked ? 1 : -1),
  };
}

/** `data` is one post or a feed. */
function applyLikeToQueryData(data, like) {
  if (!data?.pages) {
    return data && applyLike(data, like);
  }
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((post) => applyLike(post, like)),
  }));
  return { ...data, pages };
}

/**
 * Returns `{liked, likeCount, toggleLike}`. An unanswered request is held apart from the cache, so a
 * refetch cannot overwrite it and a failure only has to drop it.
 */
export function usePostLike(post) {
  const pendingLike = usePendingLikeStore((state) => state[post.id]);
  const { liked, likeCount } = applyLike(post, pendingLike);
  const { mutate } = useMutation({
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'likes' },
    mutationFn: (like) =>
      sendRequest(like.liked ? 'PUT' : 'DELETE', `/posts/${like.postId}/like`),
    onSuccess(_, like) {
      queryClient.setQueriesData({ queryKey: ['posts'] }, (data) =>
        applyLikeToQueryData(data, like)
      );
    },
    onError: (error) => showErrorSnackbar(error),
    onSettled(_, __, like) {
      if (usePendingLikeStore.getState()[like.postId] === like) {
        usePendingLikeStore.setState({ [like.postId]: undefined });
        refreshResources(['posts']);
      }
    },
  });

  function toggleLike() {
    const like = { postId: post.id, liked: !liked };
    usePendingLikeStore.setState({ [post.id]: like });
    mutate(like);
  }

  return { liked, likeCount, toggleLike };
}

export function useComments(postId, newestFirst) {
  return usePagedQuery({
    resource: 'comments',
    path: `/posts/${postId}/comments`,
    query: { newestFirst },
    schema: zListCommentsResponse,
    staleTime: 0,
  });
}

export function useCreateComment(postId) {
  return useResourceMutation({
    resources: ['comments', 'posts'],
    mutationFn: (text) =>
      sendRequest('POST', `/posts/${postId}/comments`, {
        body: { text },
        schema: zCommentRead,
      }),
  });
}

export function useDeleteComment() {
  return useResourceMutation({
    resources: ['comments', 'posts'],
    mutationFn: (commentId) => sendRequest('DELETE', `/comments/${commentId}`),
  });
}
