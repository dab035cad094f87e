import { useShallow } from 'zustand/react/shallow';
import { useChannels } from '../../api/channels';
import { useLiveMeetings } from '../../api/meetings';
import { useCollapsedSections } from '../../stores/channelSections';
import { useOutboxStore } from '../../stores/outbox';
import { buildChannelRows } from '../../utils/channels';
import { formatCompactTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import ChannelRow from './ChannelRow';
import ChannelSectionHeader from './ChannelSectionHeader';
import MessageSearchButton from './MessageSearchButton';
import UndeliverableMessages from './UndeliverableMessages';

/** The viewer's conversations in collapsible sections. */
function ChannelList({ ref, selectedChannelId }) {
  const isWide = useWideLayout();
  const query = useChannels();
  const meetings = useLiveMeetings().data?.items ?? [];
  const collapsedKeys = useCollapsedSections();
  const outboxChannelIds = useOutboxStore(
    useShallow(({ items }) => items.map((item) => item.channelId))
  );
  const channels = query.data?.items ?? [];
  const rows = buildChannelRows(channels, collapsedKeys, [
    selectedChannelId,
    ...outboxChannelIds,
    ...meetings.map((meeting) => meeting.channelId),
  ]);

  function renderRow(row) {
    return row.isHeader ? (
      <ChannelSectionHeader section={row} />
    ) : (
      <ChannelRow
        channel={row}
        timeText={row.lastMessage && formatCompactTime(row.lastMessage.sentAt)}
        meeting={meetings.find((meeting) => meeting.channelId === row.id)}
        isSelected={row.id === selectedChannelId}
      />
    );
  }

  return (
    <PagedList
      isSection={isWide}
      ref={ref}
      query={query}
      items={rows}
      // Each refetch formats the times again, which change at midnight.
      extraData={query.dataUpdatedAt}
      renderItem={renderRow}
      getItemType={(row) => (row.isHeader ? 'header' : 'channel')}
      header={
        <>
          <MessageSearchButton />
          {query.data && <UndeliverableMessages channels={channels} />}
        </>
      }
      emptyState={
        <EmptyState
          isCompact={isWide}
          title={translate('channels.emptyTitle')}
          message={translate('channels.emptyMessage')}
        />
      }
    />
  );
}

export default ChannelList;
