export function useChannelSync() {}
