import { useEffect, useReducer } from 'react';
import { getRegistrationState } from '../../utils/convention';

/** Returns the registration's `state` and `remainingSeconds`, and renders each second of a reservation. */
export function useRegistrationState(registration) {
  const [, render] = useReducer((count) => count + 1, 0);
  const remainingMs = (registration?.deadline ?? 0) - Date.now();
  const remainingSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const state = getRegistrationState(registration, remainingSeconds);

  useEffect(() => {
    if (state !== 'reserved') {
      return undefined;
    }
    const timer = setInterval(render, 1000);
    return () => clearInterval(timer);
  }, [state]);

  return { state, remainingSeconds };
}
