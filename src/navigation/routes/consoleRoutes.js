import ConsoleScreen from '../../screens/Console/ConsoleScreen';
import { ACCESS } from '../access';

export const CONSOLE_ROUTES = [
  {
    name: 'Console',
    component: ConsoleScreen,
    path: 'console/:tab?',
    access: ACCESS.leader,
  },
];
