/** Revokes signed-out sessions on the server. A token stays stored until that has succeeded. */
import { AppState } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useConnectionStore } from '../stores/connection';
import { sendRequest } from './client';

const KEY_PREFIX = 'revocation:';

async function sendRevocation(token) {
  try {
    await sendRequest('POST', '/auth/logout', { token });
  } catch (error) {
    // A 401 means that the session is already revoked.
    if (error.status !== 401) {
      return;
    }
  }
  await AsyncStorage.removeItem(KEY_PREFIX + token);
}

async function retryRevocations() {
  (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .forEach((key) => sendRevocation(key.slice(KEY_PREFIX.length)));
}

/** Resolves without waiting for the server. */
export async function queueRevocation(token) {
  // A device that is out of space must still sign out.
  await AsyncStorage.setItem(KEY_PREFIX + token, 'pending').catch(() => {});
  sendRevocation(token);
}

/** Retries now and whenever the server may be reachable again. Returns the function that stops. */
export function startRevocationRetries() {
  retryRevocations();
  const unsubscribeFromNetwork = useConnectionStore.subscribe(
    ({ hasNetwork, socketStatus }, previousState) => {
      if (
        hasNetwork &&
        (!previousState.hasNetwork || socketStatus === 'connected')
      ) {
        retryRevocations();
      }
    }
  );
  const appStateSubscription = AppState.addEventListener(
    'change',
    (appState) => {
      if (appState === 'active') {
        retryRevocations();
      }
    }
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
