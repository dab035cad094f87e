import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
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
  const { token, profile, needsNewPassword } = useSessionStore.getState();
  return AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ token, profile, needsNewPassword })
  );
}

async function readStoredSession() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

function clearAccountData() {
  stopQueryPersistence?.();
  stopQueryPersistence = null;
  queryClient.clear();
  resetAccountStores();
}

async function activateSession({ token, profile, needsNewPassword = false }) {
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
  const session = await readStoredSession();
  if (session) {
    await activateSession(session);
  } else {
    useSessionStore.setState({ isRestored: true });
  }
}

/** Switches to the stored session, or signs out, if another browser tab has replaced this one's. */
export async function followStoredSession() {
  const session = await readStoredSession();
  const { token, needsNewPassword, isRestored } = useSessionStore.getState();
  if (!isRestored) {
    return;
  }
  if ((session?.token ?? null) !== token) {
    await restoreSession();
  } else if (needsNewPassword && !session.needsNewPassword) {
    useSessionStore.setState({ needsNewPassword: false });
  }
}

export async function startSession(session, { needsNewPassword } = {}) {
  await activateSession({ ...session, needsNewPassword });
  await storeSession();
}

/** An unchanged `profile` is ignored, since replacing the viewer renders every mounted screen. */
export async function updateViewer(profile) {
  const viewer = getViewer();
  if (
    profile.id === viewer?.id &&
    replaceEqualDeep(viewer, profile) !== viewer
  ) {
    useSessionStore.setState({ profile });
    await storeSession();
  }
}

export async function finishPasswordReset() {
  useSessionStore.setState({ needsNewPassword: false });
  await storeSession();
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
