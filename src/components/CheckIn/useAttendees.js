import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { downloadAttendees, useAttendeeStore } from '../../stores/attendees';
import { useScanQueueStore } from '../../stores/scanQueue';
import { useViewer } from '../../stores/session';
import { applyOperations, indexAttendees } from '../../utils/attendees';

const DOWNLOAD_INTERVAL_MS = 30_000;

/** The downloaded list with this device's queued scans applied. `query.data` is set once it exists. */
export function useAttendees(conventionId) {
  const { name } = useViewer();
  const { pages, downloadedAt, isSaved } =
    useAttendeeStore((lists) => lists[conventionId]) ?? {};
  const queue = useScanQueueStore((state) => state.queue);
  const download = useQuery({
    queryKey: ['attendeeDownload', conventionId],
    queryFn: () => downloadAttendees(conventionId).then(() => null),
    staleTime: 0,
    refetchInterval: DOWNLOAD_INTERVAL_MS,
  });
  const attendees = useMemo(
    () => pages && indexAttendees(applyOperations(pages.flat(), queue, name)),
    [pages, queue, name]
  );
  return {
    query: {
      data: attendees,
      error: download.error,
      refetch: download.refetch,
    },
    attendees: attendees ?? [],
    downloadedAt,
    isSaved,
    queuedCount: queue.filter((item) => item.conventionId === conventionId)
      .length,
  };
}
