import { useCustomEmojiQuery, useDeleteCustomEmoji } from '../../api/emoji';
import FloatingButton from '../../components/Controls/FloatingButton';
import IconAction from '../../components/Controls/IconAction';
import ListRow from '../../components/Lists/ListRow';
import CustomEmojiImage from '../../components/Media/CustomEmojiImage';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { openScreen } from '../../navigation/navigationRef';
import { confirmAction } from '../../stores/overlays';
import { formatDate } from '../../utils/time';
import { translate } from '../../utils/translation';

/** Lists the federation's custom emoji, for state officers to add to and delete from. */
function CustomEmojiScreen() {
  const query = useCustomEmojiQuery();
  const { mutateAsync: deleteEmoji } = useDeleteCustomEmoji();
  const items = query.data?.items ?? [];
  const addAction = {
    icon: 'plus',
    label: translate('customEmoji.add'),
    onPress: () => openScreen('NewCustomEmoji'),
  };

  function confirmDeletion({ id, shortcode }) {
    confirmAction({
      title: translate('customEmoji.deleteTitle', { shortcode }),
      message: translate('customEmoji.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteEmoji(id),
    });
  }

  function renderEmoji(emoji) {
    return (
      <ListRow
        leading={<CustomEmojiImage shortcode={emoji.shortcode} size={40} />}
        title={`:${emoji.shortcode}:`}
        subtitle={translate('customEmoji.added', {
          date: formatDate(emoji.createdAt),
        })}
        trailing={
          <IconAction
            icon="trash-can-outline"
            color="onSurfaceVariant"
            label={translate('customEmoji.deleteLabel', {
              shortcode: emoji.shortcode,
            })}
            onPress={() => confirmDeletion(emoji)}
          />
        }
      />
    );
  }

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('customEmoji.title')}
          subtitle={translate('customEmoji.subtitle')}
        />
      }
    >
      <PagedList
        query={query}
        items={items}
        renderItem={renderEmoji}
        hasFloatingButton
        emptyState={
          <EmptyState
            icon="emoticon-outline"
            title={translate('customEmoji.empty.title')}
            message={translate('customEmoji.empty.message')}
            action={addAction}
          />
        }
      />
      {items.length > 0 && <FloatingButton {...addAction} />}
    </ScreenFrame>
  );
}

export default CustomEmojiScreen;
