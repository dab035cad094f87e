import { sendRequest } from './client';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zAttendeeRead,
  zCheckInCountsRead,
  zCheckInStaffRead,
  zPageAttendeeRead,
  zPageScanConflictRead,
  zScanRead,
} from './schemas.gen';

// A line is waiting, so a slow network falls back to the downloaded list quickly.
const SCAN_TIMEOUT_MS = 4000;

export function sendScan(conventionId, scan) {
  return sendRequest('POST', `/conventions/${conventionId}/scans`, {
    body: scan,
    schema: zScanRead,
    timeoutMs: SCAN_TIMEOUT_MS,
  });
}

export function sendUndo(conventionId, scanId) {
  const path = `/conventions/${conventionId}/scans/${scanId}/undo`;
  return sendRequest('POST', path, { schema: zAttendeeRead });
}

/** Resolves to the whole attendee list, as an array of pages. */
export async function fetchAttendeePages(conventionId) {
  const path = `/conventions/${conventionId}/attendees`;
  const pages = [];
  let cursor = null;
  do {
    const page = await sendRequest('GET', path, {
      query: { cursor },
      schema: zPageAttendeeRead,
    });
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

export function useCheckInCounts(conventionId) {
  return useResourceQuery({
    resource: 'checkIn',
    path: `/conventions/${conventionId}/check-in-counts`,
    schema: zCheckInCountsRead,
    staleTime: 0,
  });
}

export function useScanConflicts(conventionId) {
  return usePagedQuery({
    resource: 'checkIn',
    path: `/conventions/${conventionId}/scan-conflicts`,
    schema: zPageScanConflictRead,
  });
}

export function useDismissConflict(conventionId) {
  return useResourceMutation({
    resources: ['checkIn'],
    mutationFn: (scanId) => sendUndo(conventionId, scanId),
  });
}

export function useCheckInStaff(conventionId) {
  return useResourceQuery({
    resource: 'registrations',
    path: `/conventions/${conventionId}/staff`,
    schema: zCheckInStaffRead,
  });
}

export function useSetCheckInStaff(conventionId) {
  return useResourceMutation({
    resources: ['registrations'],
    mutationFn: ({ profileId, isStaff }) =>
      sendRequest(
        isStaff ? 'PUT' : 'DELETE',
        `/conventions/${conventionId}/staff/${profileId}`
      ),
  });
}
