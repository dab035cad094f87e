import { useEffect, useEffectEvent, useRef } from 'react';
import { openScreen } from '../navigation/navigationRef';
import { useConnectionStore } from '../stores/connection';
import { showErrorSnackbar, showSnackbar } from '../stores/overlays';
import { loadScanQueue, useScanQueueStore } from '../stores/scanQueue';
import { useViewer } from '../stores/session';
import { translate } from '../utils/translation';
import { sendQueuedOperations } from './scanning';

const RETRY_INTERVAL_MS = 5000;

function announceConflicts(conflicts) {
  if (conflicts.length > 0) {
    const [{ conventionId }] = conflicts;
    showSnackbar(
      translate('checkIn.conflictCount', { count: conflicts.length }),
      {
        label: translate('checkIn.review'),
        onPress: () => openScreen('ScanConflicts', { conventionId }),
      }
    );
  }
}

/** Sends queued scans whenever the device has a network, on any screen. */
export function useCheckInSync() {
  const accountId = useViewer()?.id;
  const queueLength = useScanQueueStore((state) => state.queue.length);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isSendingRef = useRef(false);

  const sendQueue = useEffectEvent(async () => {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await sendQueuedOperations(accountId).then(
        announceConflicts,
        showErrorSnackbar
      );
      isSendingRef.current = false;
    }
  });

  useEffect(() => {
    if (accountId) {
      loadScanQueue(accountId).catch(showErrorSnackbar);
    }
  }, [accountId]);

  useEffect(() => {
    if (queueLength === 0 || !hasNetwork) {
      return undefined;
    }
    sendQueue();
    const timer = setInterval(() => sendQueue(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queueLength, hasNetwork]);
}
