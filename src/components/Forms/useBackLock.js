import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useNavigation } from '@react-navigation/native';

/** Disables the system's Back button and the back gesture while `isLocked`. Code can still navigate. */
export function useBackLock(isLocked) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true
    );
    return () => {
      subscription.remove();
      navigation.setOptions({ gestureEnabled: undefined });
    };
  }, [navigation, isLocked]);
}
