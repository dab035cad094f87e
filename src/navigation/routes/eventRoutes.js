import ScreenFrame from '../../components/Screens/ScreenFrame';

export const EVENT_ROUTES = [
  { name: 'Events', component: ScreenFrame, path: 'events' },
];
