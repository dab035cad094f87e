import { keepPreviousData } from '@tanstack/react-query';
import { useViewer } from '../stores/session';
import { isStateOfficer } from '../utils/members';
import { sendRequest } from './client';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zFederationSettingsRead,
  zListAuditLogResponse,
  zListChapterOverviewsResponse,
  zSetupChecklistRead,
} from './schemas.gen';

export function useFederationSettings() {
  return useResourceQuery({
    resource: 'federation',
    path: '/administration/settings',
    schema: zFederationSettingsRead,
    gcTime: 0,
  });
}

export function useUpdateFederationSettings() {
  return useResourceMutation({
    resources: ['federation', 'roster'],
    mutationFn: (body) =>
      sendRequest('PUT', '/administration/settings', { body }),
  });
}

// The checklist and the chapter overviews are derived from the roster, and change with it.

export function useSetupChecklist() {
  return useResourceQuery({
    resource: 'roster',
    path: '/administration/checklist',
    schema: zSetupChecklistRead,
    enabled: isStateOfficer(useViewer()),
  });
}

export function useDismissSetupChecklist() {
  return useResourceMutation({
    resources: ['roster'],
    mutationFn: () => sendRequest('POST', '/administration/checklist/dismiss'),
  });
}

/** Lists every chapter, inactive ones included, in one page. */
export function useChapterOverviews() {
  return usePagedQuery({
    resource: 'roster',
    path: '/administration/chapters',
    schema: zListChapterOverviewsResponse,
    enabled: isStateOfficer(useViewer()),
  });
}

/** `data` is null when no chapter has `chapterId`. */
export function useChapterOverview(chapterId) {
  const { items, ...query } = useChapterOverviews();
  const chapter = items.find(({ id }) => id === chapterId) ?? null;
  return { ...query, data: query.data && chapter };
}

/** Creates a chapter when `chapterId` is undefined. */
export function useSaveChapter(chapterId) {
  return useResourceMutation({
    resources: ['chapters', 'roster'],
    mutationFn: (body) =>
      chapterId
        ? sendRequest('PUT', `/administration/chapters/${chapterId}`, { body })
        : sendRequest('POST', '/administration/chapters', { body }),
  });
}

export function useAuditLog(filter) {
  return usePagedQuery({
    resource: 'audit',
    path: '/administration/audit-log',
    query: filter,
    schema: zListAuditLogResponse,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
