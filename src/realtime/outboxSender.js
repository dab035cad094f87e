/** Sends the outbox in order. The server recognizes a repeated client id, so a resend is harmless. */
import { nanoid } from 'nanoid/non-secure';
import { isConnectionError } from '../api/ApiError';
import { zMessageRead } from '../api/schemas.gen';
import { updateConversation } from '../stores/messages';
import {
  addOutboxItem,
  removeOutboxItem,
  setOutboxError,
  useOutboxStore,
  waitForOutboxStorage,
} from '../stores/outbox';
import { getViewer } from '../stores/session';
import { mergeMessage } from '../utils/conversationState';
import { sendEvent } from './socket';

// These occur while the database restarts. Past the attempt limit they count as a refusal, so that
// one message cannot hold back the others forever.
const TRANSIENT_CODES = ['server_error', 'rate_limited'];
const MAX_TRANSIENT_FAILURE_COUNT = 10;
const RETRY_DELAY_MS = 3000;

let sendingOperations = Promise.resolve();
let retryTimer = null;
let transientFailureCount = 0;

async function takeNextItem() {
  await waitForOutboxStorage();
  return useOutboxStore.getState().items.find((item) => !item.errorCode);
}

async function sendItem({ clientId, channelId, text, image, replyToId }) {
  const result = await sendEvent('message.send', {
    clientId,
    channelId,
    text,
    imageId: image?.id,
    replyToId,
  });
  const message = zMessageRead.parse(result);
  updateConversation(message.channelId, (conversation) =>
    mergeMessage(conversation, message)
  );
  removeOutboxItem(clientId);
}

async function sendWaitingItems() {
  clearTimeout(retryTimer);
  for (let item = await takeNextItem(); item; item = await takeNextItem()) {
    try {
      await sendItem(item);
    } catch (error) {
      if (isConnectionError(error)) {
        return;
      }
      if (
        TRANSIENT_CODES.includes(error.code) &&
        transientFailureCount < MAX_TRANSIENT_FAILURE_COUNT
      ) {
        transientFailureCount += 1;
        retryTimer = setTimeout(flushOutbox, RETRY_DELAY_MS);
        return;
      }
      setOutboxError(item.clientId, error.code ?? 'server_error');
    }
    transientFailureCount = 0;
  }
}

/** Sends until the outbox is empty or the socket is closed. Calls run one after another. */
export function flushOutbox() {
  sendingOperations = sendingOperations.then(sendWaitingItems);
}

/** Shows the message at once, stores it, and sends it when the socket allows. */
export function queueMessage({
  channelId,
  text,
  image = null,
  replyToId = null,
}) {
  addOutboxItem({
    clientId: nanoid(),
    channelId,
    senderId: getViewer().id,
    text,
    image,
    replyToId,
    sentAt: new Date().toISOString(),
    errorCode: null,
  });
  flushOutbox();
}

export function retryMessage(clientId) {
  setOutboxError(clientId, null);
  flushOutbox();
}
