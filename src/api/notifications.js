import { sendRequest } from './client';
import { refreshResources } from './queryClient';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zListNotificationsResponse,
  zNotificationCountRead,
  zNotificationPreferencesRead,
} from './schemas.gen';

const PREFERENCES_PATH = '/me/notification-preferences';

export function useNotifications(isUnreadOnly) {
  return usePagedQuery({
    resource: 'notifications',
    path: '/notifications',
    query: { unread: isUnreadOnly },
    schema: zListNotificationsResponse,
    persist: !isUnreadOnly,
  });
}

export function useUnreadNotificationCount() {
  const { data } = useResourceQuery({
    resource: 'notifications',
    path: '/notifications/unread-count',
    schema: zNotificationCountRead,
    persist: true,
  });
  return data?.count ?? 0;
}

export function useMarkNotificationRead() {
  return useResourceMutation({
    resources: ['notifications'],
    mutationFn: (notificationId) =>
      sendRequest('POST', `/notifications/${notificationId}/read`),
  });
}

/** Marks the notifications about `refId`, or all of them when it is omitted. */
export function useMarkNotificationsRead() {
  return useResourceMutation({
    resources: ['notifications'],
    mutationFn: (refId) =>
      sendRequest('POST', '/notifications/read', { query: { ref: refId } }),
  });
}

export function useDisabledCategories() {
  return useResourceQuery({
    resource: 'notificationPreferences',
    path: PREFERENCES_PATH,
    schema: zNotificationPreferencesRead,
    persist: true,
  });
}

/** Stays pending until the preferences are refetched, so that a switch never shows its old value. */
export function useSetNotificationPreference(category) {
  return useResourceMutation({
    scope: { id: `notification-preference-${category}` },
    mutationFn: (enabled) =>
      sendRequest('PUT', `${PREFERENCES_PATH}/${category}`, {
        body: { enabled },
      }),
    onSettled: () => refreshResources(['notificationPreferences']),
  });
}

export function registerPushToken(body) {
  return sendRequest('PUT', '/me/push-token', { body });
}
