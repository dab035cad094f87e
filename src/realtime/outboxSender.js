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

let sendingOperations = Promise.resolve();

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
  for (let item = await takeNextItem(); item; item = await takeNextItem()) {
    try {
      await sendItem(item);
    } catch (error) {
      if (isConnectionError(error)) {
        return;
      }
      setOutboxError(item.clientId, error.code ?? 'server_error');
    }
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
