/** Requests that start, change or end a session. Forms call them through `useApiForm`. */
import {
  endSession,
  startSession,
  updateViewer,
  useSessionStore,
} from '../stores/session';
import { clearQueues } from '../utils/accountStorage';
import { sendRequest } from './client';
import { queueRevocation } from './revocations';
import {
  zMagicLoginRead,
  zPrivateProfileRead,
  zSessionRead,
} from './schemas.gen';

async function requestSession(path, body) {
  await startSession(
    await sendRequest('POST', path, { body, schema: zSessionRead })
  );
}

async function requestProfileChange(method, path, body) {
  await updateViewer(
    await sendRequest(method, path, { body, schema: zPrivateProfileRead })
  );
}

/** Runs `request(token)`, then removes everything of the account from this device. */
async function leaveAccount(request) {
  const { token, profile } = useSessionStore.getState();
  await request(token);
  await endSession(token);
  await clearQueues(profile.id);
}

export function logIn(body) {
  return requestSession('/auth/login', body);
}

export function signUp(body) {
  return requestSession(
    body.proof ? '/auth/magic/signup' : '/auth/signup',
    body
  );
}

export function sendMagicLink(body) {
  return sendRequest('POST', '/auth/magic', { body });
}

/** Resolves to the outcome. If that is 'signed_in', the session has started. */
export async function logInWithMagicLink(body) {
  const result = await sendRequest('POST', '/auth/magic/login', {
    body,
    schema: zMagicLoginRead,
  });
  if (result.session) {
    await startSession(result.session, {
      needsNewPassword: result.resetPassword,
    });
  }
  return result;
}

/** Signs out on this device at once, whether or not the server can be reached. */
export function logOut() {
  return leaveAccount(queueRevocation);
}

export function cancelApplication() {
  return leaveAccount(() => sendRequest('DELETE', '/me/application'));
}

export function deleteAccount() {
  return leaveAccount(() => sendRequest('DELETE', '/me'));
}

export function applyAgain(body) {
  return requestProfileChange('POST', '/me/application', body);
}

export function updateOwnProfile(body) {
  return requestProfileChange('PATCH', '/me', body);
}

export function resendConfirmationCode() {
  return sendRequest('POST', '/me/email/code');
}

export function confirmEmail(body) {
  return requestProfileChange('POST', '/me/email/confirm', body);
}

export function changePassword(body) {
  return sendRequest('PUT', '/me/password', { body });
}

export function requestEmailChange(body) {
  return sendRequest('POST', '/me/email/change', { body });
}

export function changeEmail(body) {
  return requestProfileChange('PUT', '/me/email', body);
}
