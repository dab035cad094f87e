/**
 * Every screen, as `{name, component, path, parse, access, options, getId, showsChannelList, tabName}`.
 *
 * `path` serves both `rostrum://` links and laptop URLs. `access` defaults to an active member.
 * With `getId`, opening another item from its screen pushes a screen instead of replacing the params.
 * `tabName` is the tab that the rail selects for the screen, instead of the one it was opened from.
 * A route named after a tab becomes that tab. The first accessible route is the start screen.
 */
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { COMMUNITY_ROUTES } from './routes/communityRoutes';
import { CONSOLE_ROUTES } from './routes/consoleRoutes';
import { CONVENTION_ROUTES } from './routes/conventionRoutes';
import { CONVERSATION_ROUTES } from './routes/conversationRoutes';
import { EVENT_ROUTES } from './routes/eventRoutes';
import { MEDIA_ROUTES } from './routes/mediaRoutes';
import { MEETING_ROUTES } from './routes/meetingRoutes';
import { MEMBER_ROUTES } from './routes/memberRoutes';
import { isTabName } from './tabs';

function addTabName(tabName, routes) {
  return routes.map((route) => ({ tabName, ...route }));
}

const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...COMMUNITY_ROUTES,
  ...addTabName('More', CONSOLE_ROUTES),
  ...addTabName('Events', CONVENTION_ROUTES),
  ...CONVERSATION_ROUTES,
  ...addTabName('Events', EVENT_ROUTES),
  ...MEDIA_ROUTES,
  ...MEETING_ROUTES,
  ...MEMBER_ROUTES,
];

export const TAB_ROUTES = ROUTES.filter((route) => isTabName(route.name));
export const STACK_ROUTES = ROUTES.filter((route) => !isTabName(route.name));
