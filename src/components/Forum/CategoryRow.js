import {
  useDeleteCategory,
  useRenameCategory,
  useReorderCategories,
} from '../../api/forum';
import { zForumCategoryContent } from '../../api/schemas.gen';
import {
  confirmAction,
  showActionSheet,
  showErrorSnackbar,
} from '../../stores/overlays';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import IconTile from '../Display/IconTile';
import ListRow from '../Lists/ListRow';
import { getCategoryTone } from './CategoryTag';

export function buildNameInput(defaultValue) {
  return {
    label: translate('forum.categories.name'),
    schema: zForumCategoryContent.shape.name,
    defaultValue,
  };
}

/** One of `categories`, which opens a sheet to rename, move or delete it. */
function CategoryRow({ category, categories }) {
  const renaming = useRenameCategory();
  const reordering = useReorderCategories();
  const deletion = useDeleteCategory();
  const index = categories.indexOf(category);
  const otherCategories = categories.filter(({ id }) => id !== category.id);

  function renameCategory() {
    confirmAction({
      title: translate('forum.categories.renameTitle'),
      input: buildNameInput(category.name),
      confirmLabel: translate('common.save'),
      onConfirm: (name) =>
        renaming.mutateAsync({ categoryId: category.id, name }),
    });
  }

  function moveCategory(newIndex) {
    const categoryIds = otherCategories.map(({ id }) => id);
    categoryIds.splice(newIndex, 0, category.id);
    reordering.mutate(categoryIds, { onError: showErrorSnackbar });
  }

  function confirmDeletion(destination) {
    confirmAction({
      title: translate('forum.categories.deleteTitle', { name: category.name }),
      message: translate('forum.categories.deleteMessage', {
        count: category.threadCount,
        destination: destination.name,
      }),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
      onConfirm: () =>
        deletion.mutateAsync({
          categoryId: category.id,
          destinationId: destination.id,
        }),
    });
  }

  function pickDestination() {
    showActionSheet({
      title: translate('forum.categories.pickDestination'),
      actions: otherCategories.map((destination) => ({
        icon: 'tag-outline',
        label: translate('forum.categories.moveTo', { name: destination.name }),
        onPress: () => confirmDeletion(destination),
      })),
    });
  }

  function showOptions() {
    showActionSheet({
      title: category.name,
      actions: [
        {
          icon: 'pencil-outline',
          label: translate('forum.categories.rename'),
          onPress: renameCategory,
        },
        index > 0 && {
          icon: 'arrow-up',
          label: translate('forum.categories.moveUp'),
          onPress: () => moveCategory(index - 1),
        },
        index < otherCategories.length && {
          icon: 'arrow-down',
          label: translate('forum.categories.moveDown'),
          onPress: () => moveCategory(index + 1),
        },
        otherCategories.length > 0 && {
          icon: 'delete-outline',
          label: translate('common.delete'),
          isDestructive: true,
          // The count omits hidden threads, so an empty category needs a destination too.
          onPress:
            category.threadCount > 0
              ? pickDestination
              : () => confirmDeletion(otherCategories[0]),
        },
      ],
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="tag-outline" tone={getCategoryTone(category)} />}
      title={category.name}
      subtitle={translate('forum.categories.threadCount', {
        count: category.threadCount,
      })}
      trailing={<GlyphIcon name="dots-horizontal" size={22} />}
      onPress={showOptions}
    />
  );
}

export default CategoryRow;
