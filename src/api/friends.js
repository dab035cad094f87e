import { sendRequest } from './client';
import { refreshResources } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';
import {
  zFriendCountsRead,
  zFriendshipRead,
  zPageMemberRead,
} from './schemas.gen';

const NO_FRIENDSHIPS = { friends: 0, incoming: 0, outgoing: 0 };

/** `state` is 'friends', 'incoming' or 'outgoing'. */
export function useFriends(state) {
  return usePagedQuery({
    resource: 'friends',
    path: '/friends',
    query: { state },
    schema: zPageMemberRead,
    persist: true,
  });
}

/** Returns `{friends, incoming, outgoing}`. */
export function useFriendCounts() {
  const { data } = useResourceQuery({
    resource: 'friends',
    path: '/friends/counts',
    schema: zFriendCountsRead,
    persist: true,
  });
  return data ?? NO_FRIENDSHIPS;
}

/** A refusal means that the friendship changed elsewhere, so it also refetches. */
function changeFriendship(method, path) {
  return sendRequest(method, path, { schema: zFriendshipRead }).finally(() =>
    refreshResources(['friends', 'profiles'])
  );
}

export function sendFriendRequest(profileId) {
  return changeFriendship('POST', `/friends/${profileId}`);
}

export function acceptFriendRequest(profileId) {
  return changeFriendship('POST', `/friends/${profileId}/accept`);
}

export function declineFriendRequest(profileId) {
  return changeFriendship('POST', `/friends/${profileId}/decline`);
}

/** Removes a friend or cancels the viewer's request. */
export function removeFriendship(profileId) {
  return changeFriendship('DELETE', `/friends/${profileId}`);
}
