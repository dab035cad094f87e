import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useAppearanceStore = create(
  persist(() => ({ colorScheme: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

/** `colorScheme` is 'system', 'light' or 'dark'. */
export function setColorScheme(colorScheme) {
  useAppearanceStore.setState({ colorScheme });
}

/** Passes the chosen scheme to the phone's `appearance` adapter, and returns the function that stops. */
export function watchColorScheme(appearance) {
  const applyState = ({ colorScheme }) =>
    appearance?.applyColorScheme(colorScheme);
  applyState(useAppearanceStore.getState());
  return useAppearanceStore.subscribe(applyState);
}
