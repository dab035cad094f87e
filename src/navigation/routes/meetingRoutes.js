import { TransitionPresets } from '@react-navigation/stack';
import MeetingScreen from '../../screens/Meetings/MeetingScreen';

export const MEETING_ROUTES = [
  {
    name: 'Meeting',
    component: MeetingScreen,
    path: 'meeting/:channelId',
    options: TransitionPresets.ModalSlideFromBottomIOS,
  },
];
