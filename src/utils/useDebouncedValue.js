import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 200;

export function useDebouncedValue(value, delayMs = SEARCH_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
