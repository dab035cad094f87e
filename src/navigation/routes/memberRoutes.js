import AddGroupMembersScreen from '../../screens/Channels/AddGroupMembersScreen';
import BrowseChannelsScreen from '../../screens/Channels/BrowseChannelsScreen';
import ChannelDetailsScreen from '../../screens/Channels/ChannelDetailsScreen';
import ChatScreen from '../../screens/Channels/ChatScreen';
import EditChannelScreen from '../../screens/Channels/EditChannelScreen';
import NewChannelScreen from '../../screens/Channels/NewChannelScreen';
import NewConversationScreen from '../../screens/Channels/NewConversationScreen';
import BlockedMembersScreen from '../../screens/Members/BlockedMembersScreen';
import DirectoryScreen from '../../screens/Members/DirectoryScreen';
import FriendsScreen from '../../screens/Members/FriendsScreen';
import ProfileScreen from '../../screens/Members/ProfileScreen';
import { ACCESS } from '../access';

export const MEMBER_ROUTES = [
  { name: 'Chat', component: ChatScreen, path: 'chat' },
  { name: 'Directory', component: DirectoryScreen, path: 'directory' },
  {
    name: 'BrowseChannels',
    component: BrowseChannelsScreen,
    path: 'browse-channels',
    showsChannelList: true,
  },
  {
    name: 'NewChannel',
    component: NewChannelScreen,
    path: 'new-channel',
    access: ACCESS.leader,
    showsChannelList: true,
  },
  {
    name: 'EditChannel',
    component: EditChannelScreen,
    path: 'chat/:channelId/edit',
    access: ACCESS.leader,
    showsChannelList: true,
  },
  {
    name: 'ChannelDetails',
    component: ChannelDetailsScreen,
    path: 'chat/:channelId/details',
    showsChannelList: true,
  },
  {
    name: 'AddGroupMembers',
    component: AddGroupMembersScreen,
    path: 'chat/:channelId/add-people',
    showsChannelList: true,
  },
  {
    name: 'NewConversation',
    component: NewConversationScreen,
    path: 'new-message',
    showsChannelList: true,
  },
  { name: 'Profile', component: ProfileScreen, path: 'members/:profileId' },
  { name: 'Friends', component: FriendsScreen, path: 'friends/:tab?' },
  { name: 'BlockedMembers', component: BlockedMembersScreen, path: 'blocked' },
];
