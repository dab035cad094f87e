/** The app's network in Jest: real requests and sockets, with an airplane mode. */
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import NodeWebSocket from 'ws';

const networkListeners = new Set();
const openSockets = new Set();
let isOnline = true;

class SwitchableWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    openSockets.add(this);
    this.on('close', () => openSockets.delete(this));
    if (!isOnline) {
      this.terminate();
    }
  }
}

export function installNetwork() {
  const { fetch } = globalThis;
  globalThis.fetch = (...args) =>
    isOnline
      ? fetch(...args)
      : Promise.reject(new TypeError('Network request failed'));
  globalThis.WebSocket = SwitchableWebSocket;
  NetInfo.addEventListener = (listener) => {
    networkListeners.add(listener);
    listener({ isConnected: isOnline });
    return () => networkListeners.delete(listener);
  };
}

export function restoreNetwork() {
  isOnline = true;
}

/** Ends the app's sockets without telling it that the network changed. */
export function dropSockets() {
  openSockets.forEach((socket) => socket.terminate());
}

export function setAirplaneMode(isEnabled) {
  isOnline = !isEnabled;
  if (isEnabled) {
    dropSockets();
  }
  act(() =>
    networkListeners.forEach((listener) => listener({ isConnected: isOnline }))
  );
}
