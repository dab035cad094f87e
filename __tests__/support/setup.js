import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { installNetwork, restoreNetwork } from './network';
// Loaded before `installNetwork`, so that it keeps the unswitched fetch.
import './testApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock')
);

// The preset reports version 1000.0.0, for which Modalize calls a removed API.
Platform.constants.reactNativeVersion = { major: 0, minor: 86, patch: 3 };

configure({ asyncUtilTimeout: 20_000 });
installNetwork();

// Garbage collection timers would keep the test process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});

// A real server answers between `act` scopes, so React's warning about that does not apply.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) {
    logError(message, ...values);
  }
};

afterEach(async () => {
  cleanup();
  restoreNetwork();
  await AsyncStorage.clear();
});
