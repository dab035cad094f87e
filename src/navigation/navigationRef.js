import { createNavigationContainerRef } from '@react-navigation/native';
import { isTabName } from './tabs';

export const navigationRef = createNavigationContainerRef();

/** Opens a screen or tab by name from anywhere, also from outside React. */
export function openScreen(name, params) {
  if (isTabName(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}

/** Goes back, or to the start screen when a link opened the current one directly. */
export function closeScreen() {
  if (navigationRef.canGoBack()) {
    navigationRef.goBack();
  } else {
    navigationRef.resetRoot({
      routes: [{ name: navigationRef.getRootState().routeNames[0] }],
    });
  }
}
