import CustomEmojiScreen from '../../screens/Emoji/CustomEmojiScreen';
import NewCustomEmojiScreen from '../../screens/Emoji/NewCustomEmojiScreen';
import ImageViewerScreen from '../../screens/Media/ImageViewerScreen';
import WebPageScreen from '../../screens/Media/WebPageScreen';
import NotificationSettingsScreen from '../../screens/Notifications/NotificationSettingsScreen';
import NotificationsScreen from '../../screens/Notifications/NotificationsScreen';
import { ACCESS } from '../access';

export const MEDIA_ROUTES = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
    access: ACCESS.unsuspended,
  },
  {
    name: 'CustomEmoji',
    component: CustomEmojiScreen,
    path: 'emoji',
    access: ACCESS.stateOfficer,
  },
  {
    name: 'NewCustomEmoji',
    component: NewCustomEmojiScreen,
    path: 'emoji/new',
    access: ACCESS.stateOfficer,
  },
  // These two have no path, so that a link cannot show an address of its choice inside the app.
  {
    name: 'ImageViewer',
    component: ImageViewerScreen,
    access: ACCESS.unsuspended,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'WebPage', component: WebPageScreen, access: ACCESS.anyone },
];
