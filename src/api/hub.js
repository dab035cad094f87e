import { sendRequest } from './client';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zListMeetingNotesResponse,
  zListResourcesResponse,
  zMeetingNoteRead,
  zResourceRead,
} from './schemas.gen';

/** `section` is 'notes' or 'resources', which is both the resource name and the path segment. */
function useSectionItems(section, chapterId, searchText, schema) {
  const path = `/chapters/${chapterId}/${section}`;
  return usePagedQuery({
    resource: section,
    path,
    query: { query: searchText },
    schema,
    persist: !searchText,
    // Results stay on screen while the search text changes, but not when the chapter does.
    placeholderData: (data, previousQuery) =>
      previousQuery?.queryKey[1] === path ? data : undefined,
  });
}

function useSaveSectionItem(section, chapterId, itemId, schema) {
  return useResourceMutation({
    resources: [section],
    mutationFn: (body) =>
      itemId
        ? sendRequest('PUT', `/${section}/${itemId}`, { body, schema })
        : sendRequest('POST', `/chapters/${chapterId}/${section}`, {
            body,
            schema,
          }),
  });
}

function useDeleteSectionItem(section) {
  return useResourceMutation({
    resources: [section],
    mutationFn: (itemId) => sendRequest('DELETE', `/${section}/${itemId}`),
  });
}

export function useNotes(chapterId, searchText) {
  return useSectionItems(
    'notes',
    chapterId,
    searchText,
    zListMeetingNotesResponse
  );
}

export function useNote(noteId) {
  return useResourceQuery({
    resource: 'notes',
    path: `/notes/${noteId}`,
    schema: zMeetingNoteRead,
    persist: true,
  });
}

/** Creates a note in the chapter, or with `noteId` replaces that note. */
export function useSaveNote(chapterId, noteId) {
  return useSaveSectionItem('notes', chapterId, noteId, zMeetingNoteRead);
}

export function useDeleteNote() {
  return useDeleteSectionItem('notes');
}

export function useChapterResources(chapterId, searchText) {
  return useSectionItems(
    'resources',
    chapterId,
    searchText,
    zListResourcesResponse
  );
}

export function useChapterResource(resourceId) {
  return useResourceQuery({
    resource: 'resources',
    path: `/resources/${resourceId}`,
    schema: zResourceRead,
  });
}

/** Creates a resource in the chapter, or with `resourceId` replaces that resource. */
export function useSaveChapterResource(chapterId, resourceId) {
  return useSaveSectionItem('resources', chapterId, resourceId, zResourceRead);
}

export function useDeleteChapterResource() {
  return useDeleteSectionItem('resources');
}
