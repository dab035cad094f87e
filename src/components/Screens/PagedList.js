import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTheme } from 'react-native-paper';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import ListSkeleton from './ListSkeleton';
import RequestState, { hasUsableData } from './RequestState';
import { usePullToRefresh } from './usePullToRefresh';

// A new first item must appear at the top of the list, not above its viewport.
const SCROLL_ANCHORING = { disabled: true };

const styles = StyleSheet.create({
  card: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  footer: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  floatingButtonSpace: { marginBottom: 56 },
  // Lets the empty and failure states center themselves in the visible area.
  emptyContent: { flexGrow: 1 },
});

/**
 * A virtualized list of a `usePagedQuery` result, with every request state below its `header`.
 *
 * `renderItem(item, index)` returns a row; `isCards` adds the margins of cards. `items` replaces
 * `query.items`, for example to add section rows. Rows are recycled, so they must not keep state.
 * `isSection` marks a list that is one section below a tall header, whose failure state is compact.
 */
function PagedList({
  query,
  items = query.items,
  renderItem,
  header,
  emptyState,
  isCards,
  isSection,
  skeleton = <ListSkeleton isCards={isCards} />,
  hasFloatingButton,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...props
}) {
  const { colors } = useTheme();
  const refreshControl = usePullToRefresh(onRefresh);
  const data = hasUsableData(query) ? items : [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={data}
      contentContainerStyle={[
        data.length === 0 && styles.emptyContent,
        contentContainerStyle,
      ]}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={isCards && styles.card}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <RequestState query={query} skeleton={skeleton} isCompact={isSection}>
          {() => emptyState}
        </RequestState>
      }
      ListFooterComponent={
        <View
          style={[
            styles.footer,
            hasFloatingButton && styles.floatingButtonSpace,
          ]}
        >
          {query.isFetchingNextPage && (
            <ActivityIndicator
              color={colors.primary}
              aria-label={translate('common.loading')}
            />
          )}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <PillButton
              isSmall
              tone="link"
              label={translate('common.loadMore')}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // Lets a keyboard scroll a list that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // In a browser, keyboardDismissMode would also blur the field when code scrolls the list.
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}

export default PagedList;
