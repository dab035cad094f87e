import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/servicesContext';

/** Disables the system's and the browser's Back, and the back gesture, while `isLocked`. Code can still navigate. */
export function useBackLock(isLocked) {
  const navigation = useNavigation();
  const { isBrowserNavigating } = useServices();
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true
    );
    const unsubscribe = navigation.addListener('beforeRemove', (event) => {
      if (isBrowserNavigating?.()) {
        event.preventDefault();
      }
    });
    return () => {
      unsubscribe();
      subscription.remove();
      navigation.setOptions({ gestureEnabled: undefined });
    };
  }, [navigation, isLocked, isBrowserNavigating]);
}
