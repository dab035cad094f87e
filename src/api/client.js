import { endSession, useSessionStore } from '../stores/session';
import { ApiError } from './ApiError';
import { zErrorResponse } from './schemas.gen';

const DEFAULT_TIMEOUT_MS = 15_000;

const configuration = { apiUrl: '', deviceName: '' };

export function configureClient({ apiUrl, deviceName }) {
  Object.assign(configuration, { apiUrl, deviceName });
}

/** Resolves an API path, such as a media URL. Null, undefined and '' values of `query` are omitted. */
export function buildApiUrl(path, query = {}) {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter((element) => element != null && element !== '')
      .map((element) => `${name}=${encodeURIComponent(element)}`)
  );
  return (
    configuration.apiUrl +
    path +
    (parameters.length ? `?${parameters.join('&')}` : '')
  );
}

export function buildHeaders(token) {
  return token
    ? { Authorization: `Bearer ${token}` }
    : { 'X-Device-Name': encodeURIComponent(configuration.deviceName) };
}

function decodeJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the body validated by `schema`, or its text when there is no schema. Throws an ApiError
 * for an error status; a 401 also ends the session of `token`.
 */
export function parseResponse({ status, text, schema, token }) {
  if (status >= 200 && status < 300) {
    return schema ? schema.parse(decodeJson(text)) : text;
  }
  if (status === 401) {
    endSession(token);
  }
  const body = zErrorResponse.safeParse(decodeJson(text)).data;
  throw new ApiError({
    code: status === 413 ? 'too_large' : 'server_error',
    ...body,
    status,
  });
}

async function fetchText(url, options, timeoutMs) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      ...options,
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'offline';
    throw new ApiError({ code, message: error.message });
  } finally {
    clearTimeout(timer);
  }
}

/** Sends one JSON request. `token` defaults to that of the signed-in member. */
export async function sendRequest(
  method,
  path,
  {
    query,
    body,
    schema,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    token = useSessionStore.getState().token,
  } = {}
) {
  const headers = {
    ...buildHeaders(token),
    ...(body && { 'Content-Type': 'application/json' }),
  };
  const response = await fetchText(
    buildApiUrl(path, query),
    { method, headers, body: body && JSON.stringify(body) },
    timeoutMs
  );
  return parseResponse({ ...response, schema, token });
}
