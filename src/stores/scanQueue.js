/** Admissions and undos that the server has not yet accepted. They are stored before they count. */
import { readQueue, writeQueue } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';
import { getViewer } from './session';

const QUEUE_NAME = 'scans';

/** An operation is `{type: 'admit' | 'undo', conventionId, registrationId, scanId, scannedAt}`. */
export const useScanQueueStore = createAccountStore({ queue: [] });

let lastUpdate = Promise.resolve();

/** Updates run one at a time and start from storage, which another browser tab may have changed. */
function updateQueue(accountId, change) {
  const update = lastUpdate.then(async () => {
    const queue = change(await readQueue(accountId, QUEUE_NAME));
    await writeQueue(accountId, QUEUE_NAME, queue);
    if (getViewer()?.id === accountId) {
      useScanQueueStore.setState({ queue });
    }
    return queue;
  });
  // The caller receives the error; later updates must still run.
  lastUpdate = update.catch(() => {});
  return update;
}

export function loadScanQueue(accountId) {
  return updateQueue(accountId, (queue) => queue);
}

export function enqueueOperation(accountId, operation) {
  return updateQueue(accountId, (queue) => [...queue, operation]);
}

export function removeOperation(accountId, { type, scanId }) {
  return updateQueue(accountId, (queue) =>
    queue.filter((other) => other.type !== type || other.scanId !== scanId)
  );
}
