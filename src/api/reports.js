import { useViewer } from '../stores/session';
import { isLeader } from '../utils/members';
import { sendRequest } from './client';
import { refreshResources } from './queryClient';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zCaseCountRead,
  zCaseRead,
  zListCaseReportsResponse,
  zListOwnReportsResponse,
  zListReportCasesResponse,
} from './schemas.gen';

// Everything that can show reported content, except messages, which the socket updates.
const AFFECTED_RESOURCES = [
  'reports',
  'posts',
  'comments',
  'forum',
  'profiles',
  'friends',
  'notifications',
];

export async function createReport(report) {
  await sendRequest('POST', '/reports', { body: report });
  refreshResources(AFFECTED_RESOURCES);
}

export function useOwnReports() {
  return usePagedQuery({
    resource: 'reports',
    path: '/me/reports',
    schema: zListOwnReportsResponse,
  });
}

export function useReportCases({ handled }) {
  return usePagedQuery({
    resource: 'reports',
    path: '/report-cases',
    query: { handled },
    schema: zListReportCasesResponse,
  });
}

/** The number of cases that wait for the viewer. Returns 0 for a viewer who is not a leader. */
export function useReportCount() {
  const { data } = useResourceQuery({
    resource: 'reports',
    path: '/report-cases/count',
    schema: zCaseCountRead,
    enabled: isLeader(useViewer()),
    persist: true,
  });
  return data?.count ?? 0;
}

export function useReportCase(caseId) {
  return useResourceQuery({
    resource: 'reports',
    path: `/report-cases/${caseId}`,
    schema: zCaseRead,
  });
}

export function useCaseReports(caseId) {
  return usePagedQuery({
    resource: 'reports',
    path: `/report-cases/${caseId}/reports`,
    schema: zListCaseReportsResponse,
  });
}

export function useDecideCase() {
  return useResourceMutation({
    resources: AFFECTED_RESOURCES,
    mutationFn: ({ caseId, ...decision }) =>
      sendRequest('POST', `/report-cases/${caseId}/decision`, {
        body: decision,
      }),
  });
}
