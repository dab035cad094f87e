/** Keeps one socket connected for the signed-in account. */
import { AppState } from 'react-native';
import { ApiError } from '../api/ApiError';
import { buildApiUrl } from '../api/client';
import { useConnectionStore } from '../stores/connection';
import { endSession } from '../stores/session';
import { CONNECTED_EVENT, emitEvent } from './events';
import SocketConnection from './SocketConnection';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

let sessionToken = null;
let connection = null;
let retryTimer = null;
let failureCount = 0;

function handleAuthenticated() {
  failureCount = 0;
  useConnectionStore.setState({ socketStatus: 'connected' });
  emitEvent({ type: CONNECTED_EVENT });
}

function handleClose(code) {
  connection = null;
  if (!sessionToken) {
    return;
  }
  if (code === UNAUTHORIZED_CLOSE_CODE) {
    endSession(sessionToken);
    return;
  }
  // The server closes sockets routinely, so only a failed retry counts as being offline.
  useConnectionStore.setState({
    socketStatus: failureCount > 0 ? 'disconnected' : 'idle',
  });
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS
  );
  failureCount += 1;
  retryTimer = setTimeout(
    ensureConnection,
    delayMs * (0.5 + Math.random() / 2)
  );
}

/** Connects now if the socket is closed; otherwise checks that the server still answers. */
export function ensureConnection() {
  clearTimeout(retryTimer);
  if (connection?.isAuthenticated) {
    connection.sendPing();
  } else if (!connection && sessionToken) {
    connection = new SocketConnection({
      url: buildApiUrl('/ws').replace(/^http/, 'ws'),
      token: sessionToken,
      onAuthenticated: handleAuthenticated,
      onEvent: emitEvent,
      onClose: handleClose,
    });
  }
}

function handleNetworkChange({ hasNetwork }, previousState) {
  if (hasNetwork && !previousState.hasNetwork) {
    ensureConnection();
  } else if (!hasNetwork && previousState.hasNetwork) {
    connection?.close();
  }
}

/** Connects as `token`, and returns the function that disconnects. */
export function startSocket(token) {
  sessionToken = token;
  failureCount = 0;
  ensureConnection();
  const unsubscribeFromNetwork =
    useConnectionStore.subscribe(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener(
    'change',
    (appState) => {
      if (appState === 'active') {
        ensureConnection();
      }
    }
  );
  return () => {
    sessionToken = null;
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearTimeout(retryTimer);
    connection?.close();
    useConnectionStore.setState({ socketStatus: 'idle' });
  };
}

/** Resolves to the acknowledgement's result. Rejects with the code 'offline' when there is no reply. */
export async function sendEvent(type, fields) {
  if (!connection?.isAuthenticated) {
    throw new ApiError({
      code: 'offline',
      message: `Cannot send ${type}: the socket is closed`,
    });
  }
  return connection.sendRequest(type, fields);
}
