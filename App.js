import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { configureClient } from './src/api/client';
import { queryClient } from './src/api/queryClient';
import { startRevocationRetries } from './src/api/revocations';
import { ServicesContext } from './src/context/servicesContext';
import RootNavigator from './src/navigation/RootNavigator';
import { watchAccessibility } from './src/stores/accessibility';
import { watchColorScheme } from './src/stores/appearance';
import { watchNetwork } from './src/stores/connection';
import { restoreSession, useSessionStore } from './src/stores/session';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** The whole app. The entry point supplies `services`: the API address and the platform adapters. */
function App({ services }) {
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    configureClient(services);
    restoreSession();
    const stopFunctions = [
      watchNetwork(services.apiUrl),
      watchAccessibility(),
      watchColorScheme(services.appearance),
      startRevocationRetries(),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              {isRestored && <RootNavigator />}
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default App;
