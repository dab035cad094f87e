/** Subscriptions to server events. */
import { useEffect, useEffectEvent } from 'react';

/** Emitted locally each time the server has acknowledged the token. Events may have been missed. */
export const CONNECTED_EVENT = 'connected';

const handlersByType = new Map();

/** Calls `handler` for each event of `type`, and returns the unsubscribe function. */
export function subscribeToEvent(type, handler) {
  if (!handlersByType.has(type)) {
    handlersByType.set(type, new Set());
  }
  handlersByType.get(type).add(handler);
  return () => {
    handlersByType.get(type).delete(handler);
  };
}

export function emitEvent(event) {
  handlersByType.get(event.type)?.forEach((handler) => handler(event));
}

export function useSocketEvent(type, handler) {
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => subscribeToEvent(type, (event) => handleEvent(event)),
    [type]
  );
}
