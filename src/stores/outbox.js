/**
 * Unsent messages, oldest first, as `{clientId, channelId, senderId, text, image, replyToId, sentAt,
 * errorCode}`. `errorCode` is set on one that the server refused.
 */
import { readQueue, writeQueue } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';

const QUEUE_NAME = 'messages';

// `accountId` is set while the outbox is open.
export const useOutboxStore = createAccountStore({
  accountId: null,
  items: [],
});

let storageOperations = Promise.resolve();

/** Runs storage operations one at a time. A message that cannot be stored is still sent from memory. */
function queueStorageOperation(operation) {
  storageOperations = storageOperations.then(operation).catch(() => {});
}

export function waitForOutboxStorage() {
  return storageOperations;
}

/** Applies `update` to the items in memory at once, and to the stored ones, which browser tabs share. */
function updateItems(update) {
  const { accountId, items } = useOutboxStore.getState();
  if (accountId) {
    useOutboxStore.setState({ items: update(items) });
    queueStorageOperation(async () =>
      writeQueue(
        accountId,
        QUEUE_NAME,
        update(await readQueue(accountId, QUEUE_NAME))
      )
    );
  }
}

export function addOutboxItem(item) {
  updateItems((items) => [...items, item]);
}

export function removeOutboxItem(clientId) {
  if (
    useOutboxStore.getState().items.some((item) => item.clientId === clientId)
  ) {
    updateItems((items) => items.filter((item) => item.clientId !== clientId));
  }
}

export function setOutboxError(clientId, errorCode) {
  updateItems((items) =>
    items.map((item) =>
      item.clientId === clientId ? { ...item, errorCode } : item
    )
  );
}

/** Restores the account's unsent messages, and returns the function that closes the outbox. */
export function openOutbox(accountId) {
  let isOpen = true;
  useOutboxStore.setState({ accountId, items: [] });
  queueStorageOperation(async () => {
    const storedItems = await readQueue(accountId, QUEUE_NAME);
    if (isOpen) {
      useOutboxStore.setState(({ items }) => ({
        items: [...storedItems, ...items],
      }));
    }
  });
  return () => {
    isOpen = false;
    useOutboxStore.setState(useOutboxStore.getInitialState());
  };
}
