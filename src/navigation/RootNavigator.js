import { useEffect } from 'react';
import { Platform } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { PaperProvider } from 'react-native-paper';
import OverlayHost from '../components/Dialogs/OverlayHost';
import GlyphIcon from '../components/Display/GlyphIcon';
import ErrorBoundary from '../components/Screens/ErrorBoundary';
import AccountSync from '../components/Session/AccountSync';
import MemberSync from '../components/Session/MemberSync';
import { useSessionStore } from '../stores/session';
import { useSelectedTheme } from '../utils/themes';
import { translate } from '../utils/translation';
import { useReducedMotion } from '../utils/useReducedMotion';
import { useWideLayout } from '../utils/useWideLayout';
import { ACCESS } from './access';
import BottomTabsNavigator from './BottomTabsNavigator';
import { LINKING, takeDeferredState } from './linking';
import { navigationRef } from './navigationRef';
import NavigationShell from './NavigationShell';
import { STACK_ROUTES } from './routeTable';

const Stack = createStackNavigator();

const PAPER_SETTINGS = { icon: (props) => <GlyphIcon {...props} /> };
const DOCUMENT_TITLE = { formatter: () => translate('app.name') };
// Without any animation, iOS would lose the swipe that goes back.
const REDUCED_ANIMATION = Platform.select({ ios: 'fade', default: 'none' });

/** One stack, with the tabs as one screen. The session decides which screens exist. */
function RootNavigator() {
  const theme = useSelectedTheme();
  const isWide = useWideLayout();
  const isMotionReduced = useReducedMotion();
  const session = useSessionStore();
  const isMember = ACCESS.member(session);

  useEffect(() => {
    const deferredState = isMember && takeDeferredState();
    if (deferredState) {
      navigationRef.resetRoot(deferredState);
    }
  }, [isMember]);

  const routes = STACK_ROUTES.filter(({ access = ACCESS.member }) =>
    access(session)
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
    >
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <ErrorBoundary>
          {session.profile && <AccountSync key={session.token} />}
          {isMember && <MemberSync />}
          {/* The key unmounts an account's screens at once, so none renders without its viewer. */}
          <Stack.Navigator
            key={session.profile?.id}
            layout={({ children, state }) => (
              <NavigationShell state={state} hasRail={isWide && isMember}>
                {children}
              </NavigationShell>
            )}
            screenLayout={({ children }) => (
              <ErrorBoundary>{children}</ErrorBoundary>
            )}
            screenOptions={{
              headerShown: false,
              cardStyle: { flex: 1 },
              ...(isMotionReduced && { animation: REDUCED_ANIMATION }),
              ...(isWide && { animation: 'none' }),
            }}
          >
            {isMember && (
              <Stack.Screen name="Tabs" component={BottomTabsNavigator} />
            )}
            {routes.map(({ name, component, options, getId }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={options}
                getId={getId}
                navigationKey={session.profile?.status}
              />
            ))}
          </Stack.Navigator>
          <OverlayHost />
        </ErrorBoundary>
      </PaperProvider>
    </NavigationContainer>
  );
}

export default RootNavigator;
