import { useViewer } from '../stores/session';
import { isStateOfficer } from '../utils/members';
import { sendRequest } from './client';
import {
  usePagedQuery,
  useResourceMutation,
  useResourceQuery,
} from './queryHooks';
import {
  zListOwnSupportTicketsResponse,
  zListSupportQueueResponse,
  zListSupportRepliesResponse,
  zSupportCountRead,
  zSupportReplyRead,
  zSupportTicketRead,
} from './schemas.gen';

export function useOwnTickets() {
  return usePagedQuery({
    resource: 'support',
    path: '/support/tickets',
    schema: zListOwnSupportTicketsResponse,
  });
}

export function useSupportQueue(status) {
  return usePagedQuery({
    resource: 'support',
    path: '/support/queue',
    query: { status },
    schema: zListSupportQueueResponse,
  });
}

/** Returns 0 for a viewer who is not a state officer. */
export function useOpenTicketCount() {
  const isEnabled = isStateOfficer(useViewer());
  const { data } = useResourceQuery({
    resource: 'support',
    path: '/support/queue/count',
    schema: zSupportCountRead,
    enabled: isEnabled,
  });
  return isEnabled && data ? data.count : 0;
}

export function useSupportTicket(ticketId) {
  return useResourceQuery({
    resource: 'support',
    path: `/support/tickets/${ticketId}`,
    schema: zSupportTicketRead,
  });
}

export function useSupportReplies(ticketId) {
  return usePagedQuery({
    resource: 'support',
    path: `/support/tickets/${ticketId}/replies`,
    schema: zListSupportRepliesResponse,
  });
}

export function useCreateSupportTicket() {
  return useResourceMutation({
    resources: ['support'],
    mutationFn: (body) =>
      sendRequest('POST', '/support/tickets', {
        body,
        schema: zSupportTicketRead,
      }),
  });
}

export function useCreateSupportReply(ticketId) {
  return useResourceMutation({
    resources: ['support'],
    mutationFn: (body) =>
      sendRequest('POST', `/support/tickets/${ticketId}/replies`, {
        body,
        schema: zSupportReplyRead,
      }),
  });
}

export function useCloseSupportTicket(ticketId) {
  return useResourceMutation({
    resources: ['support'],
    mutationFn: () => sendRequest('POST', `/support/tickets/${ticketId}/close`),
  });
}
