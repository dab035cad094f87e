import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { startQueryPersistence } from '../api/queryPersistence';
import { clearCaches } from '../utils/accountStorage';
import { resetAccountStores } from './accountStore';

const STORAGE_KEY = 'session';
const SIGNED_OUT_STATE = {
  token: null,
  profile: null,
  needsNewPassword: false,
};

export const useSessionStore = create(() => ({
  ...SIGNED_OUT_STATE,
  isRestored: false,
}));

let stopQueryPersistence = null;

/** Returns the signed-in member's own profile. */
export function useViewer() {
  return useSessionStore((state) => state.profile);
}

export function getViewer() {
  return useSessionStore.getState().profile;
}

function storeSession() {
  const { token, profile } = useSessionStore.getState();
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ token, profile }));
}

function clearAccountData() {
  stopQueryPersistence?.();
  stopQueryPersistence = null;
  queryClient.clear();
  resetAccountStores();
}

async function activateSession({ token, profile }, needsNewPassword) {
  await clearCaches(profile.id);
  stopQueryPersistence = await startQueryPersistence(profile.id);
  useSessionStore.setState({
    token,
    profile,
    needsNewPassword,
    isRestored: true,
  });
}

export async function restoreSession() {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, isRestored: false });
  clearAccountData();
  const session = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (session) {
    await activateSession(session, false);
  } else {
    useSessionStore.setState({ isRestored: true });
  }
}

export async function startSession(session, { needsNewPassword = false } = {}) {
  await activateSession(session, needsNewPassword);
  await storeSession();
}

export async function updateViewer(profile) {
  if (profile.id === getViewer()?.id) {
    useSessionStore.setState({ profile });
    await storeSession();
  }
}

export function finishPasswordReset() {
  useSessionStore.setState({ needsNewPassword: false });
}

/** Returns to Sign in and keeps the account's queues. Does nothing if `token` was replaced. */
export async function endSession(token) {
  if (token && token === useSessionStore.getState().token) {
    useSessionStore.setState(SIGNED_OUT_STATE);
    clearAccountData();
    await AsyncStorage.removeItem(STORAGE_KEY);
    await clearCaches();
  }
}
