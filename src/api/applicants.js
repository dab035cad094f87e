import { useViewer } from '../stores/session';
import { isLeader } from '../utils/members';
import { sendRequest } from './client';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zApplicantCountRead,
  zBulkApprovalRead,
  zListApplicantsResponse,
} from './schemas.gen';

export function useApplicants() {
  return usePagedQuery({
    resource: 'applicants',
    path: '/applicants',
    schema: zListApplicantsResponse,
  });
}

/** Returns 0 for a viewer who is not a leader. */
export function useApplicantCount() {
  const { data } = useResourceQuery({
    resource: 'applicants',
    path: '/applicants/count',
    schema: zApplicantCountRead,
    enabled: isLeader(useViewer()),
    persist: true,
  });
  return data?.count ?? 0;
}

export function useApproveApplicant() {
  return useResourceMutation({
    resources: ['applicants'],
    mutationFn: (profileId) =>
      sendRequest('POST', `/profiles/${profileId}/approve`),
  });
}

export function useApproveApplicants() {
  return useResourceMutation({
    resources: ['applicants'],
    mutationFn: (profileIds) =>
      sendRequest('POST', '/applicants/approve', {
        body: { profileIds },
        schema: zBulkApprovalRead,
      }),
  });
}

export function useRejectApplicant() {
  return useResourceMutation({
    resources: ['applicants'],
    mutationFn: ({ profileId, reason }) =>
      sendRequest('POST', `/profiles/${profileId}/reject`, {
        body: { reason },
      }),
  });
}
