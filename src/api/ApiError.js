/** A failed request or socket event. `code` is the server's, or 'offline' or 'timeout'. */
export class ApiError extends Error {
  constructor({ code, message, fields, status }) {
    super(message ?? code);
    Object.assign(this, { name: 'ApiError', code, fields, status });
  }
}

export function isConnectionError(error) {
  return error?.code === 'offline' || error?.code === 'timeout';
}

/** True when the item was deleted, or the viewer may no longer see it. */
export function isUnavailableError(error) {
  return error?.status === 403 || error?.status === 404;
}
