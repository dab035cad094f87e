import ScreenFrame from '../../components/Screens/ScreenFrame';

export const PEOPLE_ROUTES = [
  { name: 'Chat', component: ScreenFrame, path: 'chat' },
  { name: 'Directory', component: ScreenFrame, path: 'directory' },
];
