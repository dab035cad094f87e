/** The attendee lists that this device downloaded, so that check-in works offline. */
import { isUnavailableError } from '../api/ApiError';
import { fetchAttendeePages } from '../api/checkIn';
import { readCache, removeCache, writeCache } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';
import { getViewer } from './session';

/**
 * Holds `{pages, downloadedAt, updatesById}` by convention id. An update is `{attendee, receivedAt}`,
 * from the response to a scan, and overrides the downloaded row.
 */
export const useAttendeeStore = createAccountStore({});

function getIndexName(conventionId) {
  return `attendees:${conventionId}`;
}

// Each page is its own cache entry, because a whole list can exceed the size limit of one.
function getPageName(conventionId, pageIndex) {
  return `attendees:${conventionId}:${pageIndex}`;
}

function storeList(conventionId, list) {
  const { pages, ...index } = list;
  useAttendeeStore.setState({ [conventionId]: list });
  return writeCache(getViewer().id, getIndexName(conventionId), {
    ...index,
    pageCount: pages.length,
  });
}

export function listAttendees(list) {
  const attendeesById = new Map(
    list.pages.flat().map((attendee) => [attendee.id, attendee])
  );
  for (const [id, { attendee }] of Object.entries(list.updatesById)) {
    attendeesById.set(id, attendee);
  }
  return [...attendeesById.values()];
}

export function storeAttendee(conventionId, attendee) {
  const list = useAttendeeStore.getState()[conventionId];
  if (list && attendee) {
    const update = { attendee, receivedAt: Date.now() };
    storeList(conventionId, {
      ...list,
      updatesById: { ...list.updatesById, [attendee.id]: update },
    });
  }
}

export async function restoreAttendees(conventionId) {
  const accountId = getViewer().id;
  if (useAttendeeStore.getState()[conventionId]) {
    return;
  }
  const index = await readCache(accountId, getIndexName(conventionId));
  const pages = await Promise.all(
    Array.from({ length: index?.pageCount ?? 0 }, (_, pageIndex) =>
      readCache(accountId, getPageName(conventionId, pageIndex))
    )
  );
  if (index && pages.every(Boolean) && getViewer()?.id === accountId) {
    const { downloadedAt, updatesById } = index;
    useAttendeeStore.setState((lists) => ({
      [conventionId]: { pages, downloadedAt, updatesById },
      ...lists,
    }));
  }
}

async function removeAttendees(accountId, conventionId) {
  const pages = useAttendeeStore.getState()[conventionId]?.pages ?? [];
  useAttendeeStore.setState({ [conventionId]: undefined });
  await removeCache(accountId, getIndexName(conventionId));
  await Promise.all(
    pages.map((_, index) =>
      removeCache(accountId, getPageName(conventionId, index))
    )
  );
}

/** Replaces the list, and keeps the updates that arrived during the download. */
export async function downloadAttendees(conventionId) {
  const accountId = getViewer().id;
  const downloadedAt = Date.now();
  await restoreAttendees(conventionId);
  const pages = await fetchAttendeePages(conventionId).catch(async (error) => {
    if (isUnavailableError(error)) {
      await removeAttendees(accountId, conventionId);
    }
    throw error;
  });
  if (getViewer()?.id !== accountId) {
    return;
  }
  const updates = Object.entries(
    useAttendeeStore.getState()[conventionId]?.updatesById ?? {}
  );
  const updatesById = Object.fromEntries(
    updates.filter(([, update]) => update.receivedAt >= downloadedAt)
  );
  await Promise.all([
    ...pages.map((page, index) =>
      writeCache(accountId, getPageName(conventionId, index), page)
    ),
    storeList(conventionId, { pages, downloadedAt, updatesById }),
  ]);
}
