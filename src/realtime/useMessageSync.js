export function useMessageSync() {}
