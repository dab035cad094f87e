import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { useDirectory } from '../../api/directory';
import { useFriendCounts } from '../../api/friends';
import IconAction from '../../components/Controls/IconAction';
import SearchField from '../../components/Controls/SearchField';
import ThemedText from '../../components/Display/ThemedText';
import DirectoryFilters from '../../components/Members/DirectoryFilters';
import DirectoryRow from '../../components/Members/DirectoryRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { formatMemberCount } from '../../utils/channels';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useLargeText } from '../../utils/useLargeText';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
});

/** The Directory tab. Its filters are the route's parameters, so a link can set them. */
function DirectoryScreen({ navigation, route }) {
  const isTextLarge = useLargeText();
  const { chapterId, role } = route.params ?? {};
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useDirectory({ query: searchQuery, chapterId, role });
  const requestCount = useFriendCounts().incoming;
  const isFiltered = Boolean(chapterId || role);
  const list = useRef(null);
  useScrollToTop(list);

  const header = (
    <ScreenHeader isTab title={translate('tabs.Directory')}>
      {query.totalCount > 0 && !isTextLarge && (
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {formatMemberCount(query.totalCount)}
        </ThemedText>
      )}
      <IconAction
        icon="account-heart-outline"
        label={translate('friends.title')}
        badgeCount={requestCount}
        onPress={() =>
          openScreen('Friends', {
            tab: requestCount > 0 ? 'incoming' : 'friends',
          })
        }
      />
    </ScreenHeader>
  );
  const clearFiltersAction = {
    label: translate('directory.clearFilters'),
    tone: 'tonal',
    onPress: () =>
      navigation.setParams({ chapterId: undefined, role: undefined }),
  };

  return (
    <ScreenFrame background="surface" header={header}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={translate('directory.search')}
        style={styles.search}
      />
      <DirectoryFilters
        filters={{ chapterId, role }}
        onChange={(changes) => navigation.setParams(changes)}
      />
      {/* The key returns the list to its top for each search. */}
      <PagedList
        key={[searchQuery, chapterId, role].join()}
        ref={list}
        query={query}
        renderItem={(member, index) => (
          <DirectoryRow
            member={member}
            startsSection={
              member.sectionLetter !== query.items[index - 1]?.sectionLetter
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={translate('directory.emptyTitle')}
            message={translate(
              isFiltered
                ? 'directory.emptyFilteredMessage'
                : 'directory.emptyMessage'
            )}
            action={isFiltered ? clearFiltersAction : undefined}
          />
        }
      />
    </ScreenFrame>
  );
}

export default DirectoryScreen;
