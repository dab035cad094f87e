import { useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import ChannelList from '../../components/Channels/ChannelList';
import ChannelListHeader from '../../components/Channels/ChannelListHeader';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';

/** The Chat tab. In the wide layout the shell shows the list, and this fills the space beside it. */
function ChatScreen() {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (useWideLayout()) {
    return (
      <ScreenFrame background="surface">
        <EmptyState
          title={translate('channels.pickTitle')}
          message={translate('channels.pickMessage')}
          action={{
            label: translate('channels.pickAction'),
            icon: 'square-edit-outline',
            onPress: () => openScreen('NewConversation'),
          }}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      background="surface"
      header={<ChannelListHeader />}
      offlineMessage={translate('states.offline.messagesQueued')}
    >
      <ChannelList ref={listRef} />
    </ScreenFrame>
  );
}

export default ChatScreen;
