import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

/** `socketStatus` is 'idle' until the first attempt ends, then 'connected' or 'disconnected'. */
export const useConnectionStore = create(() => ({
  hasNetwork: true,
  socketStatus: 'idle',
}));

export function useIsOffline() {
  return useConnectionStore(
    (state) => !state.hasNetwork || state.socketStatus === 'disconnected'
  );
}

/** Tracks the device's network, and returns the function that stops tracking. */
export function watchNetwork(apiUrl) {
  // The default reachability check polls a third party. The socket already tests the server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ hasNetwork: isConnected !== false });
  });
}
