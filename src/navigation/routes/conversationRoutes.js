import ConversationScreen from '../../screens/Conversation/ConversationScreen';
import MessageSearchScreen from '../../screens/Conversation/MessageSearchScreen';
import PinnedMessagesScreen from '../../screens/Conversation/PinnedMessagesScreen';
import SharedImagesScreen from '../../screens/Conversation/SharedImagesScreen';

export const CONVERSATION_ROUTES = [
  {
    name: 'Conversation',
    component: ConversationScreen,
    path: 'chat/:channelId',
    showsChannelList: true,
  },
  {
    name: 'MessageSearch',
    component: MessageSearchScreen,
    path: 'chat/search',
    showsChannelList: true,
  },
  {
    name: 'PinnedMessages',
    component: PinnedMessagesScreen,
    path: 'chat/:channelId/pins',
    showsChannelList: true,
  },
  {
    name: 'SharedImages',
    component: SharedImagesScreen,
    path: 'chat/:channelId/images',
    showsChannelList: true,
  },
];
