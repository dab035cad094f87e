import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { sendRequest } from './client';
import { addDeadline, updateCachedConvention } from './conventions';
import { refreshResources } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';
import {
  zCsvFileRead,
  zPageManagedRegistrationRead,
  zRefundProgress,
  zRegistrationRead,
  zSalesTotalsRead,
} from './schemas.gen';

// Buyers queue on the server when sales open, and a payment waits for the processor.
const WRITE_TIMEOUT_MS = 45_000;
const EXPORT_TIMEOUT_MS = 60_000;

async function sendWrite(path, options) {
  try {
    return await sendRequest('POST', path, {
      timeoutMs: WRITE_TIMEOUT_MS,
      ...options,
    });
  } finally {
    refreshResources(['conventions', 'registrations', 'attendeeDownload']);
  }
}

async function sendOwnWrite(path, body) {
  const registration = await sendWrite(path, {
    body,
    schema: zRegistrationRead,
  });
  updateCachedConvention(registration.conventionId, {
    registration: addDeadline(registration),
  });
  return registration;
}

export function useRegister() {
  return useMutation({
    mutationFn: (ticketTypeId) =>
      sendOwnWrite('/registrations', { ticketTypeId }),
  });
}

export function confirmPayment(registrationId, paymentToken) {
  const path = `/registrations/${registrationId}/confirm`;
  return sendOwnWrite(path, { paymentToken });
}

export async function cancelRegistration({ id, conventionId }) {
  await sendWrite(`/registrations/${id}/cancel`);
  updateCachedConvention(conventionId, { registration: null });
}

export function recordPayment(registrationId, values) {
  const path = `/registrations/${registrationId}/payment`;
  return sendWrite(path, { body: values });
}

export function refundRegistration(registrationId) {
  return sendWrite(`/registrations/${registrationId}/refund`);
}

export function sellTicket(body) {
  return sendWrite('/registrations/sales', { body });
}

/** The server refunds one batch a request. */
export async function refundAllRegistrations(conventionId) {
  let progress;
  do {
    progress = await sendWrite(`/conventions/${conventionId}/refunds`, {
      schema: zRefundProgress,
    });
  } while (progress.remainingCount > 0);
}

export function useRegistrations(conventionId, { status, query }) {
  return usePagedQuery({
    resource: 'registrations',
    path: `/conventions/${conventionId}/registrations`,
    query: { status, query },
    schema: zPageManagedRegistrationRead,
    placeholderData: keepPreviousData,
  });
}

export function useSalesTotals(conventionId) {
  return useResourceQuery({
    resource: 'registrations',
    path: `/conventions/${conventionId}/totals`,
    schema: zSalesTotalsRead,
  });
}

export function fetchRegistrationExport(conventionId) {
  const path = `/conventions/${conventionId}/registrations/export`;
  return sendRequest('GET', path, {
    schema: zCsvFileRead,
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
}
