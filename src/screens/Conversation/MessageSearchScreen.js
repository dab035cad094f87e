import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChannel } from '../../api/channels';
import { useMessageSearch } from '../../api/messages';
import ChipRow from '../../components/Controls/ChipRow';
import FilterChip from '../../components/Controls/FilterChip';
import SearchField from '../../components/Controls/SearchField';
import MessageResultRow from '../../components/Messages/MessageResultRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { SCREEN_MARGIN } from '../../constants/layout';
import { getChannelLabel } from '../../utils/messageText';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const styles = StyleSheet.create({
  results: { paddingTop: 8 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});

/** Searches every joined conversation, or at first only the one in the `channelId` parameter. */
function MessageSearchScreen({ route }) {
  const channel = useChannel(route.params?.channelId);
  const [text, setText] = useState('');
  const [isEverywhere, setIsEverywhere] = useState(false);
  const query = useDebouncedValue(text.trim());
  const channelId = isEverywhere ? undefined : channel?.id;
  const results = useMessageSearch(query, channelId);

  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('messageSearch.title')} />}
    >
      <View style={styles.search}>
        <SearchField
          isOutlined
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={translate('messageSearch.placeholder')}
        />
      </View>
      {channel && (
        <ChipRow>
          <FilterChip
            label={getChannelLabel(channel)}
            isSelected={!isEverywhere}
            onPress={() => setIsEverywhere(false)}
          />
          <FilterChip
            label={translate('messageSearch.everywhere')}
            isSelected={isEverywhere}
            onPress={() => setIsEverywhere(true)}
          />
        </ChipRow>
      )}
      {query === '' ? (
        <ScrollContent>
          <EmptyState
            icon="magnify"
            title={translate('messageSearch.promptTitle')}
            message={translate('messageSearch.promptMessage')}
          />
        </ScrollContent>
      ) : (
        <PagedList
          isCards
          contentContainerStyle={styles.results}
          query={results}
          renderItem={(message) => (
            <MessageResultRow
              message={message}
              query={query}
              showsChannel={!channelId}
            />
          )}
          emptyState={
            <EmptyState
              icon="magnify"
              title={translate('messageSearch.emptyTitle')}
              message={translate('messageSearch.emptyMessage', { query })}
            />
          }
        />
      )}
    </ScreenFrame>
  );
}

export default MessageSearchScreen;
