import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChannelCatalog, useChannels } from '../../api/channels';
import CatalogRow from '../../components/Channels/CatalogRow';
import SectionLabel from '../../components/Channels/SectionLabel';
import FloatingButton from '../../components/Controls/FloatingButton';
import SearchField from '../../components/Controls/SearchField';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { isLeader } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});

function getSectionKey({ archived, kind, chapterId }, viewer) {
  if (archived) {
    return 'archived';
  }
  if (kind === 'chapter') {
    return chapterId === viewer.chapterId ? 'ownChapter' : 'otherChapters';
  }
  return kind === 'committee' ? 'committee' : 'statewide';
}

/** Every channel that the viewer may join. Leaders also create and manage channels here. */
function BrowseChannelsScreen() {
  const viewer = useViewer();
  const [searchText, setSearchText] = useState('');
  const query = useChannelCatalog(useDebouncedValue(searchText.trim()));
  const { data: joinedIds = [] } = useChannels({
    select: ({ items }) => items.map((channel) => channel.id),
  });

  function renderChannel(channel, index) {
    const sectionKey = getSectionKey(channel, viewer);
    const previous = query.items[index - 1];
    return (
      <>
        {(!previous || getSectionKey(previous, viewer) !== sectionKey) && (
          <SectionLabel>
            {translate(`channelCatalog.sections.${sectionKey}`)}
          </SectionLabel>
        )}
        <CatalogRow
          channel={channel}
          isJoined={channel.joined || joinedIds.includes(channel.id)}
        />
      </>
    );
  }

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('channels.browse')}
          subtitle={translate('channelCatalog.subtitle')}
        />
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={translate('channelCatalog.search')}
        style={styles.search}
      />
      <PagedList
        query={query}
        renderItem={renderChannel}
        hasFloatingButton={isLeader(viewer)}
        emptyState={
          <EmptyState
            icon="pound"
            title={translate('channelCatalog.emptyTitle')}
            message={translate('channelCatalog.emptyMessage')}
          />
        }
      />
      {isLeader(viewer) && (
        <FloatingButton
          icon="plus"
          label={translate('channelEditor.createTitle')}
          onPress={() => openScreen('NewChannel')}
        />
      )}
    </ScreenFrame>
  );
}

export default BrowseChannelsScreen;
