import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../../context/servicesContext';

/** Calls `onFile` with an image that is pasted while this screen is in front. */
export function usePastedImage(onFile, isEnabled = true) {
  const { clipboard } = useServices();
  const isListening = useIsFocused() && isEnabled;
  const handleFile = useEffectEvent(onFile);
  useEffect(
    () =>
      isListening
        ? clipboard.subscribeToPastedImages((file) => handleFile(file))
        : undefined,
    [clipboard, isListening]
  );
}
