import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useForumCategories, useForumVisit, useThreads } from '../../api/forum';
import ChipRow from '../../components/Controls/ChipRow';
import FilterChip from '../../components/Controls/FilterChip';
import FloatingButton from '../../components/Controls/FloatingButton';
import IconAction from '../../components/Controls/IconAction';
import SearchField from '../../components/Controls/SearchField';
import ThreadCard from '../../components/Forum/ThreadCard';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useBackPress } from '../../navigation/useBackPress';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
  chips: { marginBottom: 6 },
});

function ForumScreen() {
  const viewer = useViewer();
  const categories = useForumCategories().items;
  const [selectedId, setSelectedId] = useState(null);
  const [isSearching, setIsSearching] = useState(false);
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());
  // A selected category that was deleted falls back to all threads.
  const category = categories.find(({ id }) => id === selectedId);
  const query = useThreads(category?.id, searchText);
  useForumVisit();

  const newThreadAction = {
    icon: 'pencil-outline',
    label: translate('forum.newThread'),
    onPress: () =>
      openScreen('NewThread', category && { categoryId: category.id }),
  };
  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      title={translate('discussion.noResults.title')}
      message={translate('discussion.noResults.message')}
    />
  ) : (
    <EmptyState
      title={translate('forum.empty.title')}
      message={translate(
        category ? 'forum.empty.category' : 'forum.empty.all',
        { category: category?.name }
      )}
      action={newThreadAction}
    />
  );

  function toggleSearch() {
    setIsSearching(!isSearching);
    setInputText('');
  }

  useBackPress(toggleSearch, isSearching);

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('forum.title')}
          subtitle={translate('forum.subtitle')}
        >
          <IconAction
            icon={isSearching ? 'close' : 'magnify'}
            label={translate(
              isSearching ? 'forum.closeSearch' : 'forum.openSearch'
            )}
            onPress={toggleSearch}
          />
          {isStateOfficer(viewer) && (
            <IconAction
              icon="tag-multiple-outline"
              label={translate('forum.categories.title')}
              onPress={() => openScreen('ForumCategories')}
            />
          )}
        </ScreenHeader>
      }
    >
      {isSearching && (
        <SearchField
          isOutlined
          autoFocus
          value={inputText}
          onChangeText={setInputText}
          placeholder={translate('forum.search')}
          style={styles.search}
        />
      )}
      <ChipRow style={styles.chips}>
        <FilterChip
          label={translate('forum.all')}
          isSelected={!category}
          onPress={() => setSelectedId(null)}
        />
        {categories.map(({ id, name }) => (
          <FilterChip
            key={id}
            label={name}
            isSelected={id === category?.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={category?.id}
        isCards
        hasFloatingButton
        query={query}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        emptyState={emptyState}
      />
      {query.items.length > 0 && <FloatingButton {...newThreadAction} />}
    </ScreenFrame>
  );
}

export default ForumScreen;
