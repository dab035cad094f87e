import { queryClient, refreshResources } from './queryClient';
import { useResourceQuery } from './queryHooks';
import { zPageMeetingRead } from './schemas.gen';

const RESOURCE = 'meetings';

/** `data.items` holds the live meetings of the viewer's channels. `options` go to `useQuery`. */
export function useLiveMeetings(options) {
  return useResourceQuery({
    resource: RESOURCE,
    path: '/meetings',
    schema: zPageMeetingRead,
    ...options,
  });
}

/** A query of the channel's live meeting, whose `data` is null when there is none. */
export function useLiveMeetingQuery(channelId) {
  return useLiveMeetings({
    select: ({ items }) =>
      items.find((meeting) => meeting.channelId === channelId) ?? null,
  });
}

export function useLiveMeeting(channelId) {
  return useLiveMeetingQuery(channelId).data;
}

export function refreshLiveMeetings() {
  return refreshResources([RESOURCE]);
}

/** Applies the snapshot of a `meeting.participants` event to the list of live meetings. */
export function storeMeetingSnapshot(meeting) {
  const filters = { queryKey: [RESOURCE] };
  if (queryClient.isFetching(filters)) {
    // The response may predate the event, and would overwrite it.
    refreshLiveMeetings();
    return;
  }
  queryClient.setQueriesData(filters, (page) => {
    const others = page?.items.filter(({ id }) => id !== meeting.id);
    return (
      page && {
        ...page,
        items: meeting.endedAt ? others : [...others, meeting],
      }
    );
  });
}
