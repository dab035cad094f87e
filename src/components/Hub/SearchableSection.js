import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import FloatingButton from '../Controls/FloatingButton';
import SearchField from '../Controls/SearchField';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
});

/** The notes or resources list of the hub. `stringsKey` holds its placeholder, button and empty texts. */
function SearchableSection({
  stringsKey,
  icon,
  query,
  renderItem,
  searchText,
  onSearchTextChange,
  canEdit,
  onCreate,
}) {
  const emptyState = searchText.trim() ? (
    <EmptyState
      icon="magnify"
      title={translate('discussion.noResults.title')}
      message={translate('discussion.noResults.message')}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={translate(`${stringsKey}.emptyTitle`)}
      message={translate(
        `${stringsKey}.${canEdit ? 'emptyLeader' : 'emptyMember'}`
      )}
    />
  );
  return (
    <>
      <SearchField
        isOutlined
        value={searchText}
        onChangeText={onSearchTextChange}
        placeholder={translate(`${stringsKey}.search`)}
        style={styles.search}
      />
      <PagedList
        isCards
        query={query}
        renderItem={renderItem}
        emptyState={emptyState}
        hasFloatingButton={canEdit}
      />
      {canEdit && (
        <FloatingButton
          icon="plus"
          label={translate(`${stringsKey}.new`)}
          onPress={onCreate}
        />
      )}
    </>
  );
}

export default SearchableSection;
