export function useCheckInSync() {}
