/** Decides a scan on the server when it answers, and otherwise from the downloaded list. */
import { nanoid } from 'nanoid/non-secure';
import { ApiError, isConnectionError } from '../api/ApiError';
import { sendScan, sendUndo } from '../api/checkIn';
import { refreshResources } from '../api/queryClient';
import {
  restoreAttendees,
  storeAttendee,
  useAttendeeStore,
} from '../stores/attendees';
import { useConnectionStore } from '../stores/connection';
import {
  enqueueOperation,
  loadScanQueue,
  removeOperation,
  useScanQueueStore,
} from '../stores/scanQueue';
import { getViewer } from '../stores/session';
import { applyOperations, decideScanResult } from '../utils/attendees';

const REGISTRATION_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// Sending the same operation again would get the same answer.
const PERMANENT_ERROR_STATUSES = [404, 409, 422];

async function scanOffline(viewer, conventionId, code, scanId) {
  const list = useAttendeeStore.getState()[conventionId];
  if (!list) {
    throw new ApiError({ code: 'attendees_not_downloaded' });
  }
  const { queue } = useScanQueueStore.getState();
  const attendee = applyOperations(list.pages.flat(), queue, viewer.name).find(
    ({ id }) => id === code
  );
  const result = decideScanResult(attendee);
  if (result !== 'admitted') {
    return { result, attendee, isOffline: true };
  }
  const scannedAt = new Date().toISOString();
  await enqueueOperation(viewer.id, {
    type: 'admit',
    conventionId,
    registrationId: code,
    scanId,
    scannedAt,
  });
  const admission = { scanId, scannedAt, staffName: viewer.name };
  return { result, attendee: { ...attendee, admission }, isOffline: true };
}

/** Resolves to `{result, attendee, isOffline}`. */
export async function scanTicket(conventionId, scannedText) {
  const viewer = getViewer();
  const code = scannedText.trim().toLowerCase();
  if (!REGISTRATION_ID_PATTERN.test(code)) {
    return { result: 'unknown' };
  }
  // The offline fallback reuses the id, in case the request arrived and its response was lost.
  const clientId = nanoid();
  const hasQueuedOperation = useScanQueueStore
    .getState()
    .queue.some((operation) => operation.registrationId === code);
  const { hasNetwork, socketStatus } = useConnectionStore.getState();
  if (hasNetwork && socketStatus !== 'disconnected' && !hasQueuedOperation) {
    try {
      const scan = await sendScan(conventionId, { clientId, code });
      storeAttendee(conventionId, scan.attendee);
      return scan;
    } catch (error) {
      if (!isConnectionError(error) && !(error.status >= 500)) {
        throw error;
      }
    }
  }
  return scanOffline(viewer, conventionId, code, clientId);
}

export function undoAdmission(conventionId, attendee) {
  return enqueueOperation(getViewer().id, {
    type: 'undo',
    conventionId,
    registrationId: attendee.id,
    scanId: attendee.admission.scanId,
  });
}

async function sendOperation(operation) {
  const { conventionId, registrationId, scanId, scannedAt } = operation;
  if (operation.type === 'undo') {
    return { attendee: await sendUndo(conventionId, scanId) };
  }
  return sendScan(conventionId, {
    clientId: scanId,
    code: registrationId,
    admittedOfflineAt: scannedAt,
  });
}

/**
 * Sends the queue in order, and resolves to the admissions that the server refused. A failure that
 * may pass, such as no network or revoked staff access, keeps that convention's operations queued.
 */
export async function sendQueuedOperations(accountId) {
  const conflicts = [];
  const blockedConventionIds = new Set();
  for (const operation of await loadScanQueue(accountId)) {
    const { conventionId } = operation;
    if (
      blockedConventionIds.has(conventionId) ||
      getViewer()?.id !== accountId
    ) {
      continue;
    }
    try {
      await restoreAttendees(conventionId);
      const { result, attendee } = await sendOperation(operation);
      await storeAttendee(conventionId, attendee);
      if (operation.type === 'admit' && result !== 'admitted') {
        conflicts.push(operation);
      }
    } catch (error) {
      if (!PERMANENT_ERROR_STATUSES.includes(error.status)) {
        blockedConventionIds.add(conventionId);
        continue;
      }
    }
    await removeOperation(accountId, operation);
  }
  refreshResources(['checkIn']);
  return conflicts;
}
