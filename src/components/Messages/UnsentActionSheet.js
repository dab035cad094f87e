import { removeOutboxItem } from '../../stores/outbox';
import { getProfileSummary } from '../../stores/profiles';
import { formatPlainText } from '../../utils/messageText';
import { translate } from '../../utils/translation';
import ActionSheet from '../Dialogs/ActionSheet';
import { useShareActions } from '../Media/useShareActions';

/** The long-press sheet of a message that is still in the outbox. */
function UnsentActionSheet({ item, onClose }) {
  const { copyText } = useShareActions();
  const actions = [
    item.text && {
      icon: 'content-copy',
      label: translate('messages.actions.copy'),
      onPress: () => copyText(formatPlainText(item.text, getProfileSummary)),
    },
    {
      icon: 'trash-can-outline',
      label: translate('messages.actions.discard'),
      isDestructive: true,
      onPress: () => removeOutboxItem(item.clientId),
    },
  ];
  return <ActionSheet actions={actions.filter(Boolean)} onClose={onClose} />;
}

export default UnsentActionSheet;
