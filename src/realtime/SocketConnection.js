import { ApiError } from '../api/ApiError';
import { zServerEvent } from '../api/schemas.gen';

const REPLY_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;

const SCHEMAS_BY_TYPE = new Map(
  zServerEvent.options.map((schema) => [
    schema.shape.type.unwrap().value,
    schema,
  ])
);

/** One WebSocket, from opening to closing. It matches replies to requests and detects a dead peer. */
export default class SocketConnection {
  pendingRequests = new Map();
  requestCount = 0;
  isAuthenticated = false;
  isClosed = false;

  constructor({ url, token, onAuthenticated, onEvent, onClose }) {
    Object.assign(this, { onEvent, onClose });
    this.openTimer = setTimeout(() => this.close(), REPLY_TIMEOUT_MS);
    this.socket = new WebSocket(url);
    this.socket.onmessage = ({ data }) => this.handleFrame(data);
    this.socket.onclose = ({ code }) => this.close(code);
    // A close event follows every error.
    this.socket.onerror = () => {};
    this.socket.onopen = () => {
      clearTimeout(this.openTimer);
      this.sendRequest('authenticate', { token }).then(
        () => this.handleAuthentication(onAuthenticated),
        () => this.close()
      );
    };
  }

  handleAuthentication(onAuthenticated) {
    if (!this.isClosed) {
      this.isAuthenticated = true;
      this.heartbeatTimer = setInterval(
        () => this.sendPing(),
        HEARTBEAT_INTERVAL_MS
      );
      onAuthenticated();
    }
  }

  /** An unanswered ping closes the connection through its reply timeout. */
  sendPing() {
    this.sendRequest('ping').catch(() => {});
  }

  sendRequest(type, fields) {
    return new Promise((resolve, reject) => {
      const requestId = this.requestCount++;
      const timer = setTimeout(() => this.close(), REPLY_TIMEOUT_MS);
      this.pendingRequests.set(requestId, { resolve, reject, timer });
      this.socket.send(JSON.stringify({ ...fields, type, requestId }));
    });
  }

  handleFrame(frame) {
    for (const value of JSON.parse(frame)) {
      // An event type from a newer server has no schema here, and is skipped.
      const event = SCHEMAS_BY_TYPE.get(value.type)?.parse(value);
      if (event?.type === 'ack' || event?.type === 'error') {
        this.handleReply(event);
      } else if (event) {
        this.onEvent(event);
      }
    }
  }

  handleReply(reply) {
    const request = this.pendingRequests.get(reply.requestId);
    this.pendingRequests.delete(reply.requestId);
    clearTimeout(request?.timer);
    if (reply.type === 'ack') {
      request?.resolve(reply.result);
    } else {
      request?.reject(new ApiError(reply));
    }
  }

  close(code) {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    clearTimeout(this.openTimer);
    clearInterval(this.heartbeatTimer);
    Object.assign(this.socket, {
      onopen: null,
      onmessage: null,
      onclose: null,
    });
    this.socket.close();
    for (const { reject, timer } of this.pendingRequests.values()) {
      clearTimeout(timer);
      reject(
        new ApiError({
          code: 'offline',
          message: 'The socket closed before the reply',
        })
      );
    }
    this.onClose(code);
  }
}
