import { useCreateCategory, useForumCategories } from '../../api/forum';
import PillButton from '../../components/Controls/PillButton';
import ThemedText from '../../components/Display/ThemedText';
import CategoryRow, {
  buildNameInput,
} from '../../components/Forum/CategoryRow';
import RowGroup from '../../components/Lists/RowGroup';
import ListSkeleton from '../../components/Screens/ListSkeleton';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { confirmAction } from '../../stores/overlays';
import { translate } from '../../utils/translation';

function ForumCategoriesScreen() {
  const query = useForumCategories();
  const creation = useCreateCategory();

  function addCategory() {
    confirmAction({
      title: translate('forum.categories.new'),
      input: buildNameInput(''),
      confirmLabel: translate('forum.categories.add'),
      onConfirm: (name) => creation.mutateAsync(name),
    });
  }

  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('forum.categories.title')} />}
    >
      <RequestState query={query} skeleton={<ListSkeleton count={5} />}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <ThemedText color="onSurfaceVariant">
              {translate('forum.categories.description')}
            </ThemedText>
            <RowGroup>
              {query.items.map((category) => (
                <CategoryRow
                  key={category.id}
                  category={category}
                  categories={query.items}
                />
              ))}
            </RowGroup>
            <PillButton
              tone="tonal"
              icon="plus"
              label={translate('forum.categories.new')}
              onPress={addCategory}
            />
          </ScrollContent>
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default ForumCategoriesScreen;
