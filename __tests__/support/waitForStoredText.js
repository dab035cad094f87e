import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Resolves once any value in device storage contains `text`. The query cache writes with a delay. */
export function waitForStoredText(text) {
  return waitFor(async () => {
    const values = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    expect(Object.values(values).join()).toContain(text);
  });
}
