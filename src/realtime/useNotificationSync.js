export function useNotificationSync() {}
