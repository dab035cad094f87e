export function useMeetingSync() {}
