import { keepPreviousData } from '@tanstack/react-query';
import { sendRequest } from './client';
import { refreshResources } from './queryClient';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zCsvFileRead,
  zListInvitationsResponse,
  zListMemberHistoryResponse,
  zListRosterResponse,
  zRosterMemberRead,
  zRosterSummaryRead,
  zStandingUpdateRead,
} from './schemas.gen';

const MEMBER_RESOURCES = ['roster', 'profiles', 'chapters'];

export function useRoster(filter) {
  return usePagedQuery({
    resource: 'roster',
    path: '/roster',
    query: filter,
    schema: zListRosterResponse,
    placeholderData: keepPreviousData,
  });
}

export function useRosterSummary(filter) {
  return useResourceQuery({
    resource: 'roster',
    path: '/roster/summary',
    query: filter,
    schema: zRosterSummaryRead,
    placeholderData: keepPreviousData,
  });
}

export function useRosterMember(profileId) {
  return useResourceQuery({
    resource: 'roster',
    path: `/roster/members/${profileId}`,
    schema: zRosterMemberRead,
  });
}

export function useMemberHistory(profileId) {
  return usePagedQuery({
    resource: 'roster',
    path: `/roster/members/${profileId}/history`,
    schema: zListMemberHistoryResponse,
  });
}

export function useInvitations(chapterId) {
  return usePagedQuery({
    resource: 'roster',
    path: '/roster/invitations',
    query: { chapterId },
    schema: zListInvitationsResponse,
  });
}

export function useRevokeInvitation() {
  return useResourceMutation({
    resources: ['roster'],
    mutationFn: (id) => sendRequest('DELETE', `/roster/invitations/${id}`),
  });
}

/** Bypasses the cache, for a confirmation that must name the current president. */
export function fetchRosterMember(profileId) {
  return sendRequest('GET', `/roster/members/${profileId}`, {
    schema: zRosterMemberRead,
  });
}

export function fetchRosterExport(filter) {
  return sendRequest('GET', '/roster/export', {
    query: filter,
    schema: zCsvFileRead,
  });
}

/** Refetches also after a failure, which may mean that the roster was out of date. */
function sendRosterChange(method, path, options) {
  return sendRequest(method, path, options).finally(() => {
    refreshResources(MEMBER_RESOURCES);
  });
}

export function updateStanding(body) {
  return sendRosterChange('POST', '/roster/standing', {
    body,
    schema: zStandingUpdateRead,
  });
}

export function suspendMember(profileId, reason) {
  return sendRosterChange('POST', `/roster/members/${profileId}/suspend`, {
    body: { reason },
  });
}

export function reinstateMember(profileId, reason) {
  return sendRosterChange('POST', `/roster/members/${profileId}/reinstate`, {
    body: { reason },
  });
}

export function confirmMemberEmail(profileId) {
  return sendRosterChange('POST', `/roster/members/${profileId}/confirm-email`);
}

export function assignRole(profileId, role) {
  return sendRosterChange('PUT', `/roster/members/${profileId}/role`, {
    body: { role },
  });
}

export function moveMember(profileId, chapterId) {
  return sendRosterChange('PUT', `/roster/members/${profileId}/chapter`, {
    body: { chapterId },
  });
}
