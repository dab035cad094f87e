import ScreenFrame from '../../components/Screens/ScreenFrame';

export const COMMUNITY_ROUTES = [
  { name: 'Home', component: ScreenFrame, path: '' },
  { name: 'More', component: ScreenFrame, path: 'more' },
];
