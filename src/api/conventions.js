import { sendRequest } from './client';
import { queryClient, refreshResources } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';
import { zConventionRead, zPageConventionSummary } from './schemas.gen';

/** Anchors a registration's countdown to the device's clock, which may differ from the server's. */
export function addDeadline(registration) {
  return (
    registration && {
      ...registration,
      deadline: Date.now() + registration.remainingSeconds * 1000,
    }
  );
}

const conventionSchema = zConventionRead.transform((convention) => ({
  ...convention,
  registration: addDeadline(convention.registration),
  receivedAt: Date.now(),
}));

function getConventionPath({ conventionId, registrationId }) {
  return registrationId
    ? `/registrations/${encodeURIComponent(registrationId)}/convention`
    : `/conventions/${encodeURIComponent(conventionId ?? 'current')}`;
}

/** One convention is cached under several paths, and only those on screen are refetched. */
function findCachedConvention({ conventionId, registrationId }) {
  return queryClient
    .getQueriesData({ queryKey: ['conventions'] })
    .map(([, convention]) => convention)
    .filter(
      (convention) =>
        (conventionId && convention?.id === conventionId) ||
        (registrationId && convention?.registration?.id === registrationId)
    )
    .sort((first, second) => second.receivedAt - first.receivedAt)[0];
}

function selectNewestCopy(convention) {
  const newest =
    convention && findCachedConvention({ conventionId: convention.id });
  return newest?.receivedAt > convention?.receivedAt ? newest : convention;
}

/**
 * The convention that `params.conventionId` or `params.registrationId` names, or else the current
 * one, which is null when none is announced. It includes the viewer's ticket and the agenda.
 */
export function useConvention(params = {}, options = {}) {
  return useResourceQuery({
    resource: 'conventions',
    path: getConventionPath(params),
    schema: conventionSchema.nullable(),
    persist: true,
    // A ticket that was fetched by another path must open offline too.
    initialData: () => findCachedConvention(params),
    initialDataUpdatedAt: 1,
    select: selectNewestCopy,
    ...options,
  });
}

export function updateCachedConvention(conventionId, changes) {
  queryClient.setQueriesData({ queryKey: ['conventions'] }, (convention) =>
    convention?.id === conventionId ? { ...convention, ...changes } : undefined
  );
}

export function useConventionList() {
  return usePagedQuery({
    resource: 'registrations',
    path: '/conventions',
    schema: zPageConventionSummary,
  });
}

/** Sends an officer's edit, and resolves to the changed convention. */
async function sendEdit(method, path, body) {
  try {
    const convention = await sendRequest(method, path, {
      body,
      schema: conventionSchema,
    });
    updateCachedConvention(convention.id, convention);
    return convention;
  } finally {
    refreshResources(['conventions', 'registrations', 'events']);
  }
}

/** Updates the item `id` of the collection at `path`, or creates one when `id` is undefined. */
function saveItem(path, id, values) {
  return id
    ? sendEdit('PUT', `${path}/${id}`, values)
    : sendEdit('POST', path, values);
}

export function saveConvention(conventionId, values) {
  return saveItem('/conventions', conventionId, values);
}

export function publishConvention(conventionId) {
  return sendEdit('POST', `/conventions/${conventionId}/publish`);
}

export function cancelConvention(conventionId) {
  return sendEdit('POST', `/conventions/${conventionId}/cancel`);
}

export async function deleteConventionDraft(conventionId) {
  await sendRequest('DELETE', `/conventions/${conventionId}`);
  refreshResources(['registrations']);
}

export function saveTicketType(conventionId, ticketTypeId, values) {
  const path = `/conventions/${conventionId}/ticket-types`;
  return saveItem(path, ticketTypeId, values);
}

export function deleteTicketType(conventionId, ticketTypeId) {
  const path = `/conventions/${conventionId}/ticket-types/${ticketTypeId}`;
  return sendEdit('DELETE', path);
}

export function saveAgendaItem(conventionId, itemId, values) {
  return saveItem(`/conventions/${conventionId}/agenda`, itemId, values);
}

export function deleteAgendaItem(conventionId, itemId) {
  return sendEdit('DELETE', `/conventions/${conventionId}/agenda/${itemId}`);
}
