/** The attendee lists that this device downloaded, so that check-in works offline. */
import { isUnavailableError } from '../api/ApiError';
import { fetchAttendeePages } from '../api/checkIn';
import { readCache, removeCache, writeCache } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';
import { getViewer } from './session';

/**
 * Holds `{pages, downloadedAt, isSaved, updates}` by convention id. `isSaved` is false when device
 * storage refused a page. An update is `{attendee, receivedAt}`, from the response to a scan; it is
 * already in `pages`, and stays in memory so that a download in progress does not revert it.
 */
export const useAttendeeStore = createAccountStore({});

function getIndexName(conventionId) {
  return `attendees:${conventionId}`;
}

// Each page is its own cache entry, because a whole list can exceed the size limit of one.
function getPageName(conventionId, pageIndex) {
  return `attendees:${conventionId}:${pageIndex}`;
}

function updateList(conventionId, changes) {
  useAttendeeStore.setState((lists) => ({
    [conventionId]: lists[conventionId] && {
      ...lists[conventionId],
      ...changes,
    },
  }));
}

/** Returns `pages` with the row of `attendee` replaced, or else added to the last page. */
function mergeAttendee(pages, attendee) {
  const foundIndex = pages.findIndex((page) =>
    page.some(({ id }) => id === attendee.id)
  );
  const pageIndex = foundIndex === -1 ? pages.length - 1 : foundIndex;
  return pages.map((page, index) =>
    index === pageIndex
      ? [...page.filter(({ id }) => id !== attendee.id), attendee]
      : page
  );
}

export async function storeAttendee(conventionId, attendee) {
  const list = useAttendeeStore.getState()[conventionId];
  if (!list || !attendee) {
    return;
  }
  const pages = mergeAttendee(list.pages, attendee);
  const updates = [...list.updates, { attendee, receivedAt: Date.now() }];
  updateList(conventionId, { pages, updates });
  const pageIndex = pages.findIndex(
    (page, index) => page !== list.pages[index]
  );
  const pageName = getPageName(conventionId, pageIndex);
  if (!(await writeCache(getViewer().id, pageName, pages[pageIndex]))) {
    updateList(conventionId, { isSaved: false });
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
    const { downloadedAt } = index;
    useAttendeeStore.setState((lists) => ({
      [conventionId]: { pages, downloadedAt, isSaved: true, updates: [] },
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
  const fetchedPages = await fetchAttendeePages(conventionId).catch(
    async (error) => {
      if (isUnavailableError(error)) {
        await removeAttendees(accountId, conventionId);
      }
      throw error;
    }
  );
  if (getViewer()?.id !== accountId) {
    return;
  }
  const previous = useAttendeeStore.getState()[conventionId];
  const updates = (previous?.updates ?? []).filter(
    ({ receivedAt }) => receivedAt >= downloadedAt
  );
  const pages = updates
    .map(({ attendee }) => attendee)
    .reduce(mergeAttendee, fetchedPages);
  useAttendeeStore.setState({
    [conventionId]: {
      isSaved: true,
      ...previous,
      pages,
      downloadedAt,
      updates,
    },
  });
  const writeResults = await Promise.all([
    ...pages.map((page, index) =>
      writeCache(accountId, getPageName(conventionId, index), page)
    ),
    writeCache(accountId, getIndexName(conventionId), {
      downloadedAt,
      pageCount: pages.length,
    }),
  ]);
  updateList(conventionId, { isSaved: writeResults.every(Boolean) });
}
