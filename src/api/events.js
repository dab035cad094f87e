import moment from 'moment';
import { useViewer } from '../stores/session';
import { sendRequest } from './client';
import { queryClient } from './queryClient';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zCommitmentList,
  zEventRead,
  zJoinLinkRead,
  zListEventAttendeesResponse,
  zListEventsResponse,
} from './schemas.gen';

/** `filter` is 'all', 'chapter', 'state', 'tabling' or 'mine'. `chapterId` defaults to the viewer's. */
export function useEvents({ filter = 'all', past = false, chapterId }) {
  const viewer = useViewer();
  return usePagedQuery({
    resource: 'events',
    path: '/events',
    query: { filter, past, chapterId: chapterId ?? viewer.chapterId },
    schema: zListEventsResponse,
    persist: true,
  });
}

/** The Events tab's own query, with only the next `count` events that will take place as `items`. */
export function useNextEvents(count, chapterId) {
  const query = useEvents({ chapterId });
  const items = query.items.filter(
    (event) => !event.cancelled && moment().isBefore(event.endsAt)
  );
  return { ...query, items: items.slice(0, count) };
}

/** The number of tabling events in the coming week that need volunteers, and that the viewer has no shift in. */
export function useOpenTablingCount() {
  const weekEnd = moment().add(1, 'week');
  return useNextEvents(Infinity).items.filter(
    (event) =>
      event.openSpotCount > 0 &&
      !event.volunteering &&
      weekEnd.isAfter(event.startsAt)
  ).length;
}

export function useEvent(eventId) {
  return useResourceQuery({
    resource: 'event',
    path: `/events/${eventId}`,
    schema: zEventRead,
    persist: true,
  });
}

export function fetchEvent(eventId) {
  return sendRequest('GET', `/events/${eventId}`, { schema: zEventRead });
}

export function useEventAttendees(eventId, slotId) {
  return usePagedQuery({
    resource: 'event',
    path: `/events/${eventId}/attendees`,
    query: { slotId },
    schema: zListEventAttendeesResponse,
  });
}

export function useCommitments() {
  return useResourceQuery({
    resource: 'events',
    path: '/me/commitments',
    schema: zCommitmentList,
  });
}

export function useJoinLink(chapterId) {
  return useResourceQuery({
    resource: 'chapters',
    path: `/chapters/${chapterId}/join-link`,
    schema: zJoinLinkRead,
    persist: true,
  });
}

/** `buildRequest(variables)` returns `{method, path, body}`. The response replaces the cached event. */
function useEventMutation(buildRequest) {
  return useResourceMutation({
    resources: ['events', 'event'],
    mutationFn(variables) {
      const { method, path, body } = buildRequest(variables);
      return sendRequest(method, path, { body, schema: zEventRead });
    },
    onSuccess(event) {
      queryClient.setQueryData(['event', `/events/${event.id}`, {}], event);
    },
  });
}

export function useCreateEvent() {
  return useEventMutation((body) => ({
    method: 'POST',
    path: '/events',
    body,
  }));
}

export function useUpdateEvent(eventId) {
  return useEventMutation((body) => ({
    method: 'PUT',
    path: `/events/${eventId}`,
    body,
  }));
}

export function useCancelEvent(eventId) {
  return useEventMutation((body) => ({
    method: 'POST',
    path: `/events/${eventId}/cancel`,
    body,
  }));
}

/** Mutate with true to RSVP, and with false to withdraw. */
export function useRsvp(eventId) {
  return useEventMutation((isGoing) => ({
    method: isGoing ? 'PUT' : 'DELETE',
    path: `/events/${eventId}/rsvp`,
  }));
}

/** Mutate with true to sign up, and with false to withdraw. */
export function useShiftSignUp(eventId, slotId) {
  return useEventMutation((isSignedUp) => ({
    method: isSignedUp ? 'PUT' : 'DELETE',
    path: `/events/${eventId}/slots/${slotId}/signup`,
  }));
}
