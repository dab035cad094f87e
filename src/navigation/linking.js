import { getStateFromPath } from '@react-navigation/native';
import { useSessionStore } from '../stores/session';
import { ACCESS } from './access';
import { STACK_ROUTES, TAB_ROUTES } from './routeTable';

function buildScreenLinks(routes) {
  return Object.fromEntries(
    routes
      .filter(({ path }) => path !== undefined)
      .map(({ name, path, parse }) => [name, { path, parse }])
  );
}

// The state of a link that was opened before signing in.
let deferredState = null;

export function takeDeferredState() {
  const state = deferredState;
  deferredState = null;
  return state;
}

function resolveLink(path, config) {
  const state = getStateFromPath(path, config);
  const target = STACK_ROUTES.find(
    (route) => route.name === state?.routes.at(-1).name
  );
  const session = useSessionStore.getState();
  const canOpen = target?.access ?? ACCESS.member;
  if (canOpen(session)) {
    return state;
  }
  if (!session.profile && target) {
    deferredState = state;
  }
  return undefined;
}

// Laptop URLs start with /app/, so `rostrum://app/events` and `https://host/app/events` are one link.
export const LINKING = {
  prefixes: ['rostrum://'],
  getStateFromPath: resolveLink,
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: buildScreenLinks(TAB_ROUTES) },
      ...buildScreenLinks(STACK_ROUTES),
    },
  },
};
