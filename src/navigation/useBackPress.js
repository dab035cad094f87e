import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

/**
 * While `isEnabled` and the screen is focused, Android's Back button calls `onPress` instead of
 * closing the screen. So does Escape on the laptop.
 */
export function useBackPress(onPress, isEnabled = true) {
  const isListening = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isListening]);
}
