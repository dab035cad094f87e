import { StyleSheet } from 'react-native';
import { useChannels } from '../../api/channels';
import { useLiveMeetings } from '../../api/meetings';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useCollapsedSections } from '../../stores/channelSections';
import { buildChannelRows } from '../../utils/channels';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import ChannelRow from './ChannelRow';
import ChannelSectionHeader from './ChannelSectionHeader';

const styles = StyleSheet.create({
  search: {
    justifyContent: 'flex-start',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
  },
});

/** The viewer's conversations in collapsible sections. */
function ChannelList({ selectedChannelId }) {
  const query = useChannels();
  const meetings = useLiveMeetings().data?.items ?? [];
  const collapsedKeys = useCollapsedSections();
  const rows = buildChannelRows(query.data?.items ?? [], collapsedKeys, [
    selectedChannelId,
    ...meetings.map((meeting) => meeting.channelId),
  ]);

  function renderRow(row) {
    return row.isHeader ? (
      <ChannelSectionHeader section={row} />
    ) : (
      <ChannelRow
        channel={row}
        meeting={meetings.find((meeting) => meeting.channelId === row.id)}
        isSelected={row.id === selectedChannelId}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={(row) => (row.isHeader ? 'header' : 'channel')}
      header={
        <PillButton
          isSmall
          tone="neutral"
          icon="magnify"
          label={translate('channels.searchMessages')}
          onPress={() => openScreen('MessageSearch')}
          style={styles.search}
        />
      }
      emptyState={
        <EmptyState
          title={translate('channels.emptyTitle')}
          message={translate('channels.emptyMessage')}
        />
      }
    />
  );
}

export default ChannelList;
